import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "./tokens";

/** The door and step of the app icon. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M14 52V20a18 18 0 0 1 36 0v32z" fill={colors.primary} />
      <Circle cx={41} cy={33} r={3} fill={colors.canvas} />
      <Rect
        transform="translate(4 55)"
        width={56}
        height={8}
        rx={2}
        fill={colors.accent}
      />
    </Svg>
  );
}
