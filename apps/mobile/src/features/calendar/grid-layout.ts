import { clamp } from "es-toolkit/math";
import { useWindowDimensions } from "react-native";
import type { Schemas } from "../../platform/runtime";
import { CONTENT_COLUMN, SPACING } from "../../ui/tokens";
import {
  createTimeAxis,
  getAxisMinute,
  type Period,
  type TimeAxis,
} from "./time-axis";

export const HOUR_GUTTER_WIDTH = 48;

/** Column widths are fixed, so grid text cannot grow as far as other text. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** A shorter booking is drawn at this length, which fits one line of text. */
export const MIN_BLOCK_MINUTES = 24;

const HOUR_HEIGHT = 60;
const MIN_NARROW_COLUMN_WIDTH = 80;
const MIN_WIDE_COLUMN_WIDTH = 190;

/** A compact column fits one word, a narrow one a wrapped job title, and a wide one a title on one line. */
type ColumnSize = "compact" | "narrow" | "wide";

export const PADDING_BY_COLUMN_SIZE: Record<ColumnSize, number> = {
  compact: 3,
  narrow: SPACING.xs,
  wide: SPACING.sm,
};

/** One person's calendar on one day. */
export interface GridColumn {
  key: string;
  /** The accessible name. */
  label: string;
  day: Date;
  person: Schemas["CalendarPerson"];
}

export interface GridLayout {
  axis: TimeAxis;
  minuteHeight: number;
  columnSize: ColumnSize;
}

export interface Frame {
  position: "absolute";
  left: number;
  right: number;
  top: number;
  height: number;
}

function getColumnSize(columnWidth: number): ColumnSize {
  if (columnWidth >= MIN_WIDE_COLUMN_WIDTH) return "wide";

  return columnWidth >= MIN_NARROW_COLUMN_WIDTH ? "narrow" : "compact";
}

export function useGridLayout(columns: readonly GridColumn[]): GridLayout {
  const dimensions = useWindowDimensions();
  const fontScale = clamp(dimensions.fontScale, 1, MAX_GRID_FONT_SCALE);
  const gridWidth =
    Math.min(dimensions.width, CONTENT_COLUMN.maxWidth) - HOUR_GUTTER_WIDTH;

  return {
    axis: createTimeAxis(columns.map((column) => column.day)),
    minuteHeight: (HOUR_HEIGHT * fontScale) / 60,
    columnSize: getColumnSize(gridWidth / columns.length / fontScale),
  };
}

/** Returns the style that positions `period` in the column of `day`. */
export function getFrame(
  { axis, minuteHeight }: GridLayout,
  day: Date,
  period: Period,
): Frame {
  const top = getAxisMinute(axis, day, period.start) * minuteHeight;
  const bottom = getAxisMinute(axis, day, period.end) * minuteHeight;

  return { position: "absolute", left: 0, right: 0, top, height: bottom - top };
}
