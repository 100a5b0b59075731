import { PHOTO_EDGE_PIXELS } from "@doorstep/contract/media";
import { useMutation } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { PhotoPickerSheet } from "../../components/photos/photo-picker-sheet";
import { uploadPhoto } from "../../components/photos/upload-photo";
import { useBusiness, useUpdateBusiness } from "../../platform/account";
import { useRuntime } from "../../platform/runtime";

export function ChooseCoverButton(): ReactNode {
  const runtime = useRuntime();
  const { coverUrl } = useBusiness();
  const [isPicking, setIsPicking] = useState(false);
  const updateBusiness = useUpdateBusiness();
  const saveCover = useMutation({
    async mutationFn(uri: string) {
      const photo = await uploadPhoto(runtime, uri);
      await updateBusiness.mutateAsync({ body: { coverPhotoId: photo.id } });
    },
  });

  return (
    <>
      <MutationButton
        label={coverUrl ? "Change cover photo" : "Add cover photo"}
        variant="secondary"
        icon={ImagePlus}
        mutation={saveCover}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PhotoPickerSheet
          title="Cover photo"
          maxEdgePixels={PHOTO_EDGE_PIXELS.full}
          onPick={(uri) => saveCover.mutate(uri)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function RemoveCoverButton(): ReactNode {
  const updateBusiness = useUpdateBusiness();

  return (
    <MutationButton
      label="Remove cover photo"
      variant="danger"
      mutation={updateBusiness}
      confirmation={{
        title: "Remove the cover photo?",
        message: "Your page shows your brand color in its place.",
        confirmLabel: "Yes, remove it",
      }}
      onPress={() => updateBusiness.mutate({ body: { coverPhotoId: null } })}
    />
  );
}
