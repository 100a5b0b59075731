import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Row } from "../../../ui/layout";
import { Text } from "../../../ui/text";
import { useColors } from "../../../ui/tokens";

export const BASELINE_DASHES = [4, 3];

const SWATCH = { x: 1, y: 1, width: 16, height: 12, rx: 2 };

interface LegendItemProps {
  marker: "current" | "previous" | "baseline" | "outline";
  label: string;
}

export function LegendItem({ marker, label }: LegendItemProps): ReactNode {
  const colors = useColors();
  const markers = {
    current: <Rect {...SWATCH} fill={colors.primary} />,
    previous: <Rect {...SWATCH} fill={colors.controlBorder} />,
    outline: (
      <Rect {...SWATCH} fill="none" stroke={colors.text} strokeWidth={2} />
    ),
    baseline: (
      <Line
        x1={0}
        x2={18}
        y1={7}
        y2={7}
        stroke={colors.controlBorder}
        strokeWidth={2}
        strokeDasharray={BASELINE_DASHES}
      />
    ),
  };

  return (
    <Row>
      <View aria-hidden>
        <Svg width={18} height={14}>
          {markers[marker]}
        </Svg>
      </View>
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}
