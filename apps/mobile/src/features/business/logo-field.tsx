import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import Store from "lucide-react-native/icons/store";
import { useState, type ReactNode } from "react";
import { Avatar } from "../../components/avatar";
import { PhotoPickerSheet } from "../../components/photos/photo-picker-sheet";
import { uploadPhoto } from "../../components/photos/upload-photo";
import { useRuntime, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Field } from "../../ui/field";
import { DoorIcon } from "../../ui/icon";
import { Row } from "../../ui/layout";

const LOGO_EDGE_PIXELS = 512;

interface LogoState {
  url: string | null;
  /** Takes the URI of a picked file. */
  upload: UseMutationResult<Schemas["Photo"], Error, string>;
  remove: () => void;
}

/** Uploads a picked logo at once. `onChange` receives the photo id to save with the form. */
export function useLogo(
  initialUrl: string | null,
  onChange: (photoId: string | null) => void,
): LogoState {
  const runtime = useRuntime();
  const [url, setUrl] = useState(initialUrl);

  function setPhoto(photo: Schemas["Photo"] | null): void {
    setUrl(photo?.url ?? null);
    onChange(photo?.id ?? null);
  }

  const upload = useMutation({
    mutationFn: (uri: string) => uploadPhoto(runtime, uri),
    onSuccess: setPhoto,
  });

  return { url, upload, remove: () => setPhoto(null) };
}

export function LogoField({
  businessName,
  logo,
}: {
  businessName: string;
  logo: LogoState;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field label="Logo" error={logo.upload.error?.message}>
      <Row gap="md" wrap>
        {logo.url || businessName ? (
          <Avatar name={businessName} photoUrl={logo.url} size={60} />
        ) : (
          <DoorIcon glyph={Store} width={50} />
        )}
        <Button
          label={logo.url ? "Change logo" : "Add logo"}
          variant="secondary"
          isBusy={logo.upload.isPending}
          onPress={() => setIsPicking(true)}
        />
        {logo.url !== null && (
          <Button label="Remove" variant="quiet" onPress={logo.remove} />
        )}
      </Row>
      {isPicking && (
        <PhotoPickerSheet
          title="Logo"
          maxEdgePixels={LOGO_EDGE_PIXELS}
          onPick={logo.upload.mutate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
