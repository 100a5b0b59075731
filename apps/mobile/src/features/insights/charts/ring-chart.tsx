import { arc } from "d3-shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../../ui/tokens";

const RADIUS = 48;

interface RingProps {
  share: number | null;
  innerRadius: number;
  outerRadius: number;
  color: string;
}

function Ring({ share, color, ...radii }: RingProps): ReactNode {
  const colors = useColors();
  if (share === null) return null;

  const buildPath = (turnShare: number): string =>
    arc()({ ...radii, startAngle: 0, endAngle: 2 * Math.PI * turnShare }) ?? "";

  return (
    <>
      <Path d={buildPath(1)} fill={colors.tint.muted} />
      <Path d={buildPath(share)} fill={color} />
    </>
  );
}

/** Two shares as concentric rings. It is decorative, so its legend must give the values. */
export function RingChart({
  share,
  previousShare,
}: {
  share: number | null;
  previousShare: number | null;
}): ReactNode {
  const colors = useColors();
  const size = 2 * RADIUS;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`${-RADIUS} ${-RADIUS} ${size} ${size}`}
      >
        <Ring
          share={share}
          innerRadius={34}
          outerRadius={RADIUS}
          color={colors.primary}
        />
        <Ring
          share={previousShare}
          innerRadius={24}
          outerRadius={30}
          color={colors.controlBorder}
        />
      </Svg>
    </View>
  );
}
