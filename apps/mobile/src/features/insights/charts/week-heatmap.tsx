import type { WorkingRange } from "@doorstep/domain/working-hours";
import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { Circle, Rect } from "react-native-svg";
import { DAYS_PER_WEEK } from "../../../platform/format/local-days";
import { SPACING, useColors } from "../../../ui/tokens";
import {
  AXIS_HEIGHT,
  AxisLabel,
  ChartCanvas,
  estimateLabelWidth,
} from "./chart-canvas";

export const HOURS_PER_DAY = 24;

const HOUR_HEIGHT = 12;
const HOURS_PER_LABEL = 4;
const COLUMN_INSET = 2;

/** Keeps an hour with one request distinct from an hour with none. */
const MIN_OPACITY = 0.15;

export interface HourOfWeek {
  weekday: number;
  hour: number;
}

interface WeekHeatmapProps {
  label: string;
  /** Indexed by weekday and then by hour. */
  counts: number[][];
  /** Outlined on top of the counts. */
  workingRanges: WorkingRange[];
  /** The weekday of the first column. */
  firstWeekday: number;
  /** Indexed by weekday. */
  weekdayLabels: string[];
  /** Indexed by hour. */
  hourLabels: string[];
  selection: HourOfWeek;
  onSelect: (selection: HourOfWeek) => void;
}

interface Grid {
  left: number;
  columnWidth: number;
  /** The horizontal center of a weekday. */
  getX: (weekday: number) => number;
}

type LayerProps = WeekHeatmapProps & { grid: Grid };

function createGrid(
  { hourLabels, firstWeekday }: WeekHeatmapProps,
  width: number,
): Grid {
  const left = estimateLabelWidth(hourLabels);
  const columnWidth = (width - left) / DAYS_PER_WEEK;

  return {
    left,
    columnWidth,
    getX(weekday) {
      const columnIndex =
        (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;

      return left + (columnIndex + 0.5) * columnWidth;
    },
  };
}

function getY(hour: number): number {
  return AXIS_HEIGHT + hour * HOUR_HEIGHT;
}

function getColumnBounds(
  grid: Grid,
  weekday: number,
): { x: number; width: number } {
  const width = grid.columnWidth - 2 * COLUMN_INSET;

  return { x: grid.getX(weekday) - width / 2, width };
}

function Axes({ grid, weekdayLabels, hourLabels }: LayerProps): ReactNode {
  return (
    <>
      {weekdayLabels.map((text, weekday) => (
        <AxisLabel
          key={weekday}
          text={text}
          x={grid.getX(weekday)}
          y={SPACING.sm}
          anchor="middle"
        />
      ))}
      {hourLabels.map(
        (text, hour) =>
          hour % HOURS_PER_LABEL === 0 && (
            <AxisLabel
              key={hour}
              text={text}
              x={grid.left - SPACING.xs}
              y={getY(hour)}
              anchor="end"
            />
          ),
      )}
    </>
  );
}

function Cells({ grid, counts }: LayerProps): ReactNode {
  const colors = useColors();
  const maxCount = Math.max(...counts.flat());

  return counts.flatMap((dayCounts, weekday) =>
    dayCounts.map((count, hour) => (
      <Rect
        key={`${weekday}:${hour}`}
        {...getColumnBounds(grid, weekday)}
        y={getY(hour)}
        height={HOUR_HEIGHT - 1}
        fill={count === 0 ? colors.canvas : colors.primary}
        opacity={
          count === 0 ? 1 : MIN_OPACITY + ((1 - MIN_OPACITY) * count) / maxCount
        }
      />
    )),
  );
}

function Overlays({ grid, workingRanges, selection }: LayerProps): ReactNode {
  const colors = useColors();

  return (
    <>
      {workingRanges.map(({ weekday, startMinute, endMinute }) => (
        <Rect
          key={`${weekday}:${startMinute}`}
          {...getColumnBounds(grid, weekday)}
          y={getY(startMinute / 60)}
          height={((endMinute - startMinute) / 60) * HOUR_HEIGHT}
          rx={2}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
      ))}
      <Circle
        cx={grid.getX(selection.weekday)}
        cy={getY(selection.hour + 0.5)}
        r={4.5}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2}
      />
    </>
  );
}

export function WeekHeatmap(chart: WeekHeatmapProps): ReactNode {
  function selectHour({
    x,
    y,
    width,
  }: {
    x: number;
    y: number;
    width: number;
  }): void {
    const { left, columnWidth } = createGrid(chart, width);
    const columnIndex = clamp(
      Math.floor((x - left) / columnWidth),
      0,
      DAYS_PER_WEEK - 1,
    );
    chart.onSelect({
      weekday: (chart.firstWeekday + columnIndex) % DAYS_PER_WEEK,
      hour: clamp(
        Math.floor((y - AXIS_HEIGHT) / HOUR_HEIGHT),
        0,
        HOURS_PER_DAY - 1,
      ),
    });
  }

  return (
    <ChartCanvas
      label={chart.label}
      height={getY(HOURS_PER_DAY) + SPACING.xs}
      onTouch={selectHour}
    >
      {(width) => {
        const layer = { ...chart, grid: createGrid(chart, width) };

        return (
          <>
            <Axes {...layer} />
            <Cells {...layer} />
            <Overlays {...layer} />
          </>
        );
      }}
    </ChartCanvas>
  );
}
