import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/icon-button";
import { Row } from "../../ui/layout";
import { ScreenModal } from "../../ui/screen-modal";
import { Text } from "../../ui/text";
import { SPACING, useColors } from "../../ui/tokens";
import { RemotePhoto } from "./remote-photo";

interface PhotoViewerProps {
  urls: readonly string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos full screen. It is open while it is mounted. */
export function PhotoViewer({
  urls,
  initialIndex = 0,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { canvas } = useColors();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  const title = `Photo ${index + 1} of ${urls.length}`;

  return (
    <ScreenModal aria-label="Photos" onRequestClose={onClose}>
      <View
        style={{
          flex: 1,
          backgroundColor: canvas,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <Row style={{ padding: SPACING.xs }}>
          <IconButton label="Close" icon={X} onPress={onClose} />
          <Text variant="heading" role="heading" fill>
            {title}
          </Text>
        </Row>
        <ScrollView
          key={url}
          maximumZoomScale={4}
          contentContainerStyle={{ flex: 1 }}
        >
          {url ? (
            <RemotePhoto
              url={url}
              label={title}
              contentFit="contain"
              style={{ flex: 1, backgroundColor: canvas }}
            />
          ) : null}
        </ScrollView>
        {urls.length > 1 && (
          <Row justify="space-evenly" style={{ padding: SPACING.md }}>
            <IconButton
              label="Previous photo"
              icon={ChevronLeft}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              label="Next photo"
              icon={ChevronRight}
              isDisabled={index === urls.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </View>
    </ScreenModal>
  );
}
