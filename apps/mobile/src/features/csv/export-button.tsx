import { IMPORT_FIELDS, type ExportKind } from "@doorstep/contract/csv";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { useShareDownload } from "../../components/use-share-download";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { ErrorNotice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";

interface ExportButtonProps {
  kind: ExportKind;
  /** Defaults to true for a list that can be imported, whose screen header holds both actions. */
  isIconOnly?: boolean;
}

export function ExportButton({
  kind,
  isIconOnly = kind in IMPORT_FIELDS,
}: ExportButtonProps): ReactNode {
  const download = useShareDownload(
    { name: `${kind}.csv`, mimeType: "text/csv" },
    (http) => http.GET(`/v1/exports/${kind}`, { parseAs: "arrayBuffer" }),
  );

  // The sheet stays open during a retry, because iOS cannot present the share sheet while a Modal closes.
  const [error, setError] = useState<Error | null>(null);
  const closeSheet = (): void => setError(null);
  const button = {
    label: `Export ${kind}`,
    icon: Share,
    onPress: () =>
      download.mutate(undefined, { onError: setError, onSuccess: closeSheet }),
  };

  return (
    <>
      {isIconOnly ? (
        <IconButton {...button} isDisabled={download.isPending} />
      ) : (
        <Button {...button} variant="secondary" isBusy={download.isPending} />
      )}
      {error && (
        <Sheet title={`Couldn't export ${kind}`} onClose={closeSheet}>
          <ErrorNotice error={error} />
          <Button
            label="Try again"
            isBusy={download.isPending}
            onPress={button.onPress}
          />
        </Sheet>
      )}
    </>
  );
}
