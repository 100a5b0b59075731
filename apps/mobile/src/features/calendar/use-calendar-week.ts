import { DAYS_PER_WEEK, shiftDay } from "../../platform/format/local-days";
import { useApi } from "../../platform/runtime";

/** Day and week views both read whole weeks, so they share one cache entry. */
export function buildWeekRequest(weekStart: Date): {
  params: { query: { start: string; end: string } };
} {
  const query = {
    start: weekStart.toISOString(),
    end: shiftDay(weekStart, DAYS_PER_WEEK).toISOString(),
  };

  return { params: { query } };
}

export function useCalendarWeek(weekStart: Date) {
  return useApi().useQuery("get", "/v1/calendar", buildWeekRequest(weekStart));
}
