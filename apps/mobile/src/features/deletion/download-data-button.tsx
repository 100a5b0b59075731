import { PERSONAL_DATA_FILENAME } from "@doorstep/contract/deletion";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useShareDownload } from "../../components/use-share-download";

export function DownloadDataButton(): ReactNode {
  const download = useShareDownload(
    { name: PERSONAL_DATA_FILENAME, mimeType: "application/json" },
    (http) => http.GET("/v1/me/data", { parseAs: "arrayBuffer" }),
  );

  return (
    <MutationButton
      label="Download my data"
      icon={FileDown}
      variant="secondary"
      mutation={download}
      onPress={download.mutate}
    />
  );
}
