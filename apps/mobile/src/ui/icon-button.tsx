import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "./badge";
import { Icon, type Glyph } from "./icon";
import type { TextColor } from "./text";
import { DISABLED_OPACITY } from "./tokens";
import { Touchable } from "./touchable";

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: Glyph;
  onPress: () => void;
  color?: TextColor;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = "text",
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} color={color} size={24} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: "absolute", top: 2, right: 2 },
});
