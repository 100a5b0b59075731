import { DAY_MS, type Interval } from "./time";
import { convertToInstant, getWeekday } from "./wall-clock";

/** A half-open range of local dates, each a count of days since 1970-01-01. */
export interface DayRange {
  startDayIndex: number;
  endDayIndex: number;
}

/** Returns the range of the same length that ends where `range` starts. */
export function getPreviousRange({
  startDayIndex,
  endDayIndex,
}: DayRange): DayRange {
  return {
    startDayIndex: startDayIndex - (endDayIndex - startDayIndex),
    endDayIndex: startDayIndex,
  };
}

/** Splits `range` at each Monday, so the first and last week can be partial. */
export function splitIntoWeeks(range: DayRange): DayRange[] {
  const weeks: DayRange[] = [];
  let { startDayIndex } = range;

  while (startDayIndex < range.endDayIndex) {
    const daysSinceMonday = (getWeekday(startDayIndex) + 6) % 7;
    const endDayIndex = Math.min(
      startDayIndex - daysSinceMonday + 7,
      range.endDayIndex,
    );
    weeks.push({ startDayIndex, endDayIndex });
    startDayIndex = endDayIndex;
  }

  return weeks;
}

export function convertToInterval(range: DayRange, timeZone: string): Interval {
  return {
    startMs: convertToInstant(range.startDayIndex * DAY_MS, timeZone),
    endMs: convertToInstant(range.endDayIndex * DAY_MS, timeZone),
  };
}

export function formatIsoDate(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the first and last date of `range` as YYYY-MM-DD. */
export function getRangeDates(range: DayRange): {
  startDate: string;
  endDate: string;
} {
  return {
    startDate: formatIsoDate(range.startDayIndex),
    endDate: formatIsoDate(range.endDayIndex - 1),
  };
}
