import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../ui/layout";
import { RADIUS } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { PhotoViewer } from "./photo-viewer";
import { RemotePhoto } from "./remote-photo";

/** Shows the first photo large and the rest as thumbnails. Each opens full screen. */
export function PhotoGallery({ urls }: { urls: readonly string[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;

  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`Open photo ${index + 1} of ${urls.length}`}
          onPress={() => setOpenIndex(index)}
          style={index === 0 ? styles.large : styles.thumbnail}
        >
          <RemotePhoto
            url={url}
            label=""
            size={index === 0 ? "full" : "thumbnail"}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          urls={urls}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  large: {
    width: "100%",
    aspectRatio: 16 / 10,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
});
