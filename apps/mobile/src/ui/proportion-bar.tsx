import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "./tokens";

interface ProportionBarProps {
  /** From 0 to 1. */
  share: number;
  color?: "primary" | "controlBorder";
  height?: number;
}

/** A horizontal bar. It is decorative, so its value must also stand beside it as text. */
export function ProportionBar({
  share,
  color = "primary",
  height = 8,
}: ProportionBarProps): ReactNode {
  const colors = useColors();
  const shape = { height, rx: height / 2 };

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Rect {...shape} width="100%" fill={colors.tint.muted} />
        <Rect {...shape} width={`${100 * share}%`} fill={colors[color]} />
      </Svg>
    </View>
  );
}
