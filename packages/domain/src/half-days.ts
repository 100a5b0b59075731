import type { WorkingRange } from "./working-hours";

export const DAY_PARTS = ["morning", "afternoon", "evening"] as const;
type DayPart = (typeof DAY_PARTS)[number];

const MINUTES_BY_DAY_PART = {
  morning: { startMinute: 8 * 60, endMinute: 12 * 60 },
  afternoon: { startMinute: 12 * 60, endMinute: 17 * 60 },
  evening: { startMinute: 17 * 60, endMinute: 21 * 60 },
};

export interface HalfDay extends WorkingRange {
  dayPart: DayPart;
}

/** The blocks of working time that can be suggested to a business, from Sunday morning on. */
export const HALF_DAYS: readonly HalfDay[] = [0, 1, 2, 3, 4, 5, 6].flatMap(
  (weekday) =>
    DAY_PARTS.map((dayPart) => ({
      weekday,
      dayPart,
      ...MINUTES_BY_DAY_PART[dayPart],
    })),
);
