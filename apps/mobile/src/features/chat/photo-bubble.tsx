import type { Photo } from "@doorstep/contract/media";
import { clamp } from "es-toolkit/math";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PhotoViewer } from "../../components/photos/photo-viewer";
import { RemotePhoto } from "../../components/photos/remote-photo";
import { useRuntime } from "../../platform/runtime";
import { RADIUS, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import type { QueuedPhoto } from "./outbox-store";

export function PhotoBubble({ photo }: { photo: Photo }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Open photo"
        onPress={() => setIsOpen(true)}
        style={[
          styles.frame,
          { aspectRatio: clamp(photo.width / photo.height, 0.75, 2) },
        ]}
      >
        <RemotePhoto
          url={photo.url}
          label=""
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && (
        <PhotoViewer urls={[photo.url]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function QueuedPhotoBubble({
  photo,
}: {
  photo: QueuedPhoto;
}): ReactNode {
  const { files } = useRuntime().services;
  const backgroundColor = useColors().tint.muted;

  return (
    <Image
      source={files.getDisplayUri(photo.keptUri)}
      recyclingKey={photo.keptUri}
      accessible
      accessibilityLabel="Your photo"
      style={[styles.frame, { aspectRatio: 4 / 3, backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: 220, borderRadius: RADIUS.card, overflow: "hidden" },
});
