import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../ui/icon";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { useLiveRegionFallback } from "../../ui/use-announcement";
import { GridText } from "./grid-text";

interface DropdownButtonProps {
  /** What the button chooses. It is announced after `value`. */
  action: string;
  value: string;
  onPress: () => void;
}

export function DropdownButton({
  action,
  value,
  onPress,
}: DropdownButtonProps): ReactNode {
  useLiveRegionFallback(value);

  return (
    <Touchable
      aria-label={`${value}, ${action}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <GridText variant="strong" numberOfLines={2} aria-live="polite">
        {value}
      </GridText>
      <Icon glyph={ChevronDown} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
});
