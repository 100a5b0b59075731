import { line } from "d3-shape";
import { clamp } from "es-toolkit/math";
import { Fragment, type ReactNode } from "react";
import { Circle, Line, Path, Rect } from "react-native-svg";
import { SPACING, useColors } from "../../../ui/tokens";
import {
  AXIS_HEIGHT,
  AxisLabel,
  ChartCanvas,
  estimateLabelWidth,
} from "./chart-canvas";
import { BASELINE_DASHES } from "./legend-item";

const PLOT_TOP = 10;
const PLOT_BOTTOM = 122;
const MAX_BAR_WIDTH = 36;

interface WeeklyChartProps {
  label: string;
  mark: "bars" | "line";
  /** One per week; null leaves a gap. */
  values: (number | null)[];
  weekLabels: string[];
  /** The value axis spans them. */
  ticks: readonly number[];
  formatTick: (tick: number) => string;
  /** Drawn as a dashed line across all weeks. */
  baseline: number | undefined;
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
}

interface Scale {
  left: number;
  right: number;
  weekWidth: number;
  /** The horizontal center of a week. */
  getX: (weekIndex: number) => number;
  getY: (value: number) => number;
}

type LayerProps = WeeklyChartProps & { scale: Scale };

function createScale(
  { ticks, formatTick, values }: WeeklyChartProps,
  width: number,
): Scale {
  const left = estimateLabelWidth(ticks.map(formatTick)) + SPACING.md;
  const weekWidth = (width - left) / values.length;
  const minTick = Math.min(...ticks);
  const tickSpan = Math.max(...ticks) - minTick;

  return {
    left,
    right: width,
    weekWidth,
    getX: (weekIndex) => left + (weekIndex + 0.5) * weekWidth,
    getY: (value) =>
      PLOT_BOTTOM - ((value - minTick) / tickSpan) * (PLOT_BOTTOM - PLOT_TOP),
  };
}

function SelectionBand({ scale, selectedIndex }: LayerProps): ReactNode {
  return (
    <Rect
      x={scale.left + selectedIndex * scale.weekWidth}
      width={scale.weekWidth}
      height={PLOT_BOTTOM}
      fill={useColors().tint.primary}
    />
  );
}

function ValueAxis({ scale, ticks, formatTick }: LayerProps): ReactNode {
  const colors = useColors();

  return ticks.map((tick) => {
    const y = scale.getY(tick);

    return (
      <Fragment key={tick}>
        <Line
          x1={scale.left}
          x2={scale.right}
          y1={y}
          y2={y}
          stroke={colors.divider}
        />
        <AxisLabel
          text={formatTick(tick)}
          x={scale.left - SPACING.sm}
          y={y}
          anchor="end"
        />
      </Fragment>
    );
  });
}

/** Labels as many evenly spaced weeks as fit. */
function WeekAxis({ scale, weekLabels }: LayerProps): ReactNode {
  const labelWidth = estimateLabelWidth(weekLabels);
  const weekStep = Math.ceil((labelWidth + SPACING.xs) / scale.weekWidth);

  return weekLabels.map((text, weekIndex) => {
    const x = scale.getX(weekIndex);
    if (weekIndex % weekStep !== 0 || x + labelWidth / 2 > scale.right)
      return null;

    return (
      <AxisLabel
        key={weekIndex}
        text={text}
        x={x}
        y={PLOT_BOTTOM + AXIS_HEIGHT - SPACING.sm}
        anchor="middle"
      />
    );
  });
}

function Bars({ scale, values }: LayerProps): ReactNode {
  const colors = useColors();
  const barWidth = Math.min(0.7 * scale.weekWidth, MAX_BAR_WIDTH);

  return values.map((value, weekIndex) => {
    const top = scale.getY(value ?? 0);

    return (
      <Rect
        key={weekIndex}
        x={scale.getX(weekIndex) - barWidth / 2}
        y={top}
        width={barWidth}
        height={PLOT_BOTTOM - top}
        rx={barWidth / 10}
        fill={colors.primary}
      />
    );
  });
}

function TrendLine({ scale, values }: LayerProps): ReactNode {
  const colors = useColors();
  const pointRadius = clamp(scale.weekWidth / 3, 2, 4.5);
  const buildPath = line<number | null>()
    .defined((value) => value !== null)
    .x((_, weekIndex) => scale.getX(weekIndex))
    .y((value) => scale.getY(value ?? 0));

  return (
    <>
      <Path
        d={buildPath(values) ?? ""}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {values.map(
        (value, weekIndex) =>
          value !== null && (
            <Circle
              key={weekIndex}
              cx={scale.getX(weekIndex)}
              cy={scale.getY(value)}
              r={pointRadius}
              fill={colors.primary}
            />
          ),
      )}
    </>
  );
}

function Baseline({ scale, baseline }: LayerProps): ReactNode {
  const colors = useColors();
  if (baseline === undefined) return null;

  const y = scale.getY(baseline);

  return (
    <Line
      x1={scale.left}
      x2={scale.right}
      y1={y}
      y2={y}
      stroke={colors.controlBorder}
      strokeWidth={2}
      strokeDasharray={BASELINE_DASHES}
    />
  );
}

export function WeeklyChart(chart: WeeklyChartProps): ReactNode {
  function selectWeek({ x, width }: { x: number; width: number }): void {
    const { left, weekWidth } = createScale(chart, width);
    chart.onSelect(
      clamp(Math.floor((x - left) / weekWidth), 0, chart.values.length - 1),
    );
  }

  return (
    <ChartCanvas
      label={chart.label}
      height={PLOT_BOTTOM + AXIS_HEIGHT}
      onTouch={selectWeek}
    >
      {(width) => {
        const layer = { ...chart, scale: createScale(chart, width) };

        return (
          <>
            <SelectionBand {...layer} />
            <ValueAxis {...layer} />
            <WeekAxis {...layer} />
            <Baseline {...layer} />
            {chart.mark === "bars" ? (
              <Bars {...layer} />
            ) : (
              <TrendLine {...layer} />
            )}
          </>
        );
      }}
    </ChartCanvas>
  );
}
