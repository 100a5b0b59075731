import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useState, type ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { pickPhoto, type PhotoSource } from "./pick-photo";

const SOURCES = [
  {
    source: "camera",
    label: "Take a photo",
    icon: Camera,
    deniedReason: "Camera access is off",
  },
  {
    source: "library",
    label: "Choose from library",
    icon: Images,
    deniedReason: "Photo access is off",
  },
] as const;

interface PhotoPickerSheetProps {
  title: string;
  maxEdgePixels: number;
  /** Receives the URI of a resized temporary file. */
  onPick: (uri: string) => void;
  onClose: () => void;
}

export function PhotoPickerSheet({
  title,
  maxEdgePixels,
  onPick,
  onClose,
}: PhotoPickerSheetProps): ReactNode {
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);

  async function pickFromSource(source: PhotoSource): Promise<void> {
    setPendingSource(source);
    const result = await pickPhoto(source, maxEdgePixels);
    setPendingSource(null);
    setHasFailed(result.state === "failed");
    if (result.state === "denied") setDeniedSources([...deniedSources, source]);
    if (result.state !== "picked") return;

    onPick(result.uri);
    onClose();
  }

  // The user may come back with access granted, so the buttons must work again.
  function openSettings(): void {
    setDeniedSources([]);
    void Linking.openSettings();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {SOURCES.map(({ source, deniedReason, ...button }) => (
        <Button
          key={source}
          {...button}
          variant="secondary"
          blockedBy={deniedSources.includes(source) ? deniedReason : undefined}
          isBusy={pendingSource === source}
          onPress={() => {
            if (!pendingSource) void pickFromSource(source);
          }}
        />
      ))}
      {deniedSources.length > 0 && (
        <Notice
          tone="warning"
          title="Doorstep needs your permission"
          message="Allow access in your phone's settings to add a picture. Everything else works without it."
        >
          <Button
            label="Open phone settings"
            variant="quiet"
            onPress={openSettings}
          />
        </Notice>
      )}
      {hasFailed && (
        <Notice
          tone="danger"
          title="That picture couldn't be read. Try another one."
        />
      )}
    </Sheet>
  );
}
