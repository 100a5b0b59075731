import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { RADIUS, SPACING, useColors } from "./tokens";
import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** Removes padding and gaps, for content that reaches the edges. */
  isFlush?: boolean;
}

export function Card({ children, onPress, isFlush }: CardProps): ReactNode {
  const colors = useColors();
  const style: ViewStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    ...(isFlush
      ? { overflow: "hidden" }
      : { padding: SPACING.lg, gap: SPACING.md }),
  };

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}
