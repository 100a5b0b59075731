import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Text as SvgText } from "react-native-svg";
import { TYPOGRAPHY, useColors } from "../../../ui/tokens";

/** The height of a row of axis labels. */
export const AXIS_HEIGHT = 22;

/** SVG text cannot be measured before it is drawn. No digit of the caption style is wider than this. */
const CHARACTER_WIDTH = 7.5;

export function estimateLabelWidth(labels: readonly string[]): number {
  return CHARACTER_WIDTH * Math.max(...labels.map((label) => label.length));
}

interface AxisLabelProps {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor: "start" | "middle" | "end";
}

export function AxisLabel({ text, x, y, anchor }: AxisLabelProps): ReactNode {
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;

  return (
    <SvgText
      x={x}
      y={y + fontSize / 3}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useColors().muted}
    >
      {text}
    </SvgText>
  );
}

interface ChartCanvasProps {
  label: string;
  height: number;
  /** Called when a touch starts or moves on the chart. */
  onTouch: (touch: { x: number; y: number; width: number }) => void;
  /** Draws the chart for the measured width. */
  children: (width: number) => ReactNode;
}

export function ChartCanvas({
  label,
  height,
  onTouch,
  children,
}: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY, width });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </View>
      )}
    </View>
  );
}

// A touch's location is relative to the view that it hits, which must be the canvas and not a shape.
const styles = StyleSheet.create({ drawing: { pointerEvents: "none" } });
