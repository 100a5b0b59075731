import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useIsConnected } from "../platform/connection";
import { useSession } from "../platform/session";
import { Icon } from "../ui/icon";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";
import { SPACING, useColors } from "../ui/tokens";
import { useLiveRegionFallback } from "../ui/use-announcement";

export function ConnectionBanner(): ReactNode {
  const colors = useColors();
  const isConnected = useIsConnected();
  const session = useSession();
  const isShown = session !== null && !isConnected;
  useLiveRegionFallback(isShown ? "Reconnecting" : undefined);
  if (!isShown) return null;

  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      wrap
      style={{ backgroundColor: colors.tint.warning, padding: SPACING.sm }}
    >
      <Icon glyph={WifiOff} color="warning" size={18} />
      <Text variant="label" color="warning">
        Reconnecting
      </Text>
      <Text variant="secondary" color="warning">
        Showing what's saved
      </Text>
    </Row>
  );
}
