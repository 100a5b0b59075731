import {
  minuteRangeSchema,
  weekdaySchema,
  type MinuteRange,
} from "@doorstep/contract/schedule";
import { MINUTES_PER_DAY } from "@doorstep/domain/time";
import {
  DEFAULT_WORKING_DAY,
  type WorkingRange,
} from "@doorstep/domain/working-hours";
import { z } from "zod";

const SUGGESTED_BREAK_MINUTES = 60;
const SUGGESTED_RANGE_MINUTES = 4 * 60;

export const dayHoursSchema = z.object({
  ranges: z.array(minuteRangeSchema),
  copyWeekdays: z.array(weekdaySchema),
});
export type DayHours = z.output<typeof dayHoursSchema>;

export function listDayRanges(
  availability: readonly WorkingRange[],
  weekday: number,
): MinuteRange[] {
  return availability
    .filter((range) => range.weekday === weekday)
    .map(({ startMinute, endMinute }) => ({ startMinute, endMinute }));
}

/** Replaces the ranges of `weekday` and of each of `copyWeekdays`. */
export function applyDayHours(
  availability: readonly WorkingRange[],
  weekday: number,
  { ranges, copyWeekdays }: DayHours,
): WorkingRange[] {
  const changedWeekdays = [weekday, ...copyWeekdays];

  return [
    ...availability.filter((range) => !changedWeekdays.includes(range.weekday)),
    ...changedWeekdays.flatMap((changedWeekday) =>
      ranges.map((range) => ({ ...range, weekday: changedWeekday })),
    ),
  ];
}

/** Returns the default day or, after existing `ranges`, a range that follows a break and ends by midnight. */
export function suggestNextRange(ranges: readonly MinuteRange[]): MinuteRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) return DEFAULT_WORKING_DAY;

  const startMinute = Math.min(
    lastRange.endMinute + SUGGESTED_BREAK_MINUTES,
    MINUTES_PER_DAY - 60,
  );

  return {
    startMinute,
    endMinute: Math.min(startMinute + SUGGESTED_RANGE_MINUTES, MINUTES_PER_DAY),
  };
}
