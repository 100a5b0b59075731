import {
  DAYS_PER_WEEK,
  getWeekStart,
  shiftDay,
} from "../../platform/format/local-days";
import { useFirstWeekday } from "../../platform/format/use-format";
import { useNow } from "../../platform/server-time";
import { useCalendarWeek } from "../calendar/use-calendar-week";

/** Keeps this week and the next in the cache, so that Calendar opens offline. */
export function usePrefetchCalendar() {
  const weekStart = getWeekStart(useNow(), useFirstWeekday());

  return {
    thisWeek: useCalendarWeek(weekStart),
    nextWeek: useCalendarWeek(shiftDay(weekStart, DAYS_PER_WEEK)),
  };
}
