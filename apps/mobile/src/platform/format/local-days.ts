/** Calendar arithmetic in the device's time zone. A `day` is the first instant of a local date. */
import { MINUTES_PER_DAY } from "@doorstep/domain/time";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { range } from "es-toolkit/math";

export const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** Unlike `addDays`, it returns the start of a day even where a clock change skips midnight. */
export function shiftDay(day: Date, dayCount: number): Date {
  return startOfDay(addDays(day, dayCount));
}

/** `firstWeekday` is 0 for Sunday. */
export function getWeekStart(instant: Date, firstWeekday: number): Date {
  const daysIntoWeek =
    (instant.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  return shiftDay(instant, -daysIntoWeek);
}

export function listWeekDays(weekStart: Date): Date[] {
  return range(DAYS_PER_WEEK).map((index) => shiftDay(weekStart, index));
}

/** Returns the first day of the month that lies `monthCount` months after that of `day`. */
export function shiftMonth(day: Date, monthCount: number): Date {
  return startOfMonth(addMonths(day, monthCount));
}

/** Returns the days of six weeks from the week of `monthStart`, so that every month's grid has the same height. */
export function listMonthWeeks(
  monthStart: Date,
  firstWeekday: number,
): Date[][] {
  const firstWeekStart = getWeekStart(monthStart, firstWeekday);

  return range(MAX_WEEKS_PER_MONTH).map((index) =>
    listWeekDays(shiftDay(firstWeekStart, index * DAYS_PER_WEEK)),
  );
}

/** Returns the day of a period's last instant. `end` is exclusive. */
export function getLastDay(end: Date | string): Date {
  return startOfDay(new Date(end).getTime() - 1);
}

/** Returns the instant at which the clock reads `minuteOfDay` on `day`. Minute 1440 is the end of `day`. */
export function getInstantAtMinute(day: Date, minuteOfDay: number): Date {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minuteOfDay,
  );
}

/** The inverse of `getInstantAtMinute`, clamped to 0 before `day` and to 1440 after it. */
export function getMinuteOfDay(day: Date, instant: Date): number {
  if (instant < day) return 0;
  if (instant >= shiftDay(day, 1)) return MINUTES_PER_DAY;

  return instant.getHours() * 60 + instant.getMinutes();
}
