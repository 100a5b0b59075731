import { isEqual } from "date-fns/isEqual";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import type { DateFormat } from "../../platform/format/date-format";
import { getLastDay } from "../../platform/format/local-days";

/** ISO strings, with an exclusive end. */
export interface TimeOffPeriod {
  start: string;
  end: string;
}

export function isAllDay({ start, end }: TimeOffPeriod): boolean {
  return [start, end].every((instant) => isEqual(instant, startOfDay(instant)));
}

/** "Mon, Jan 11, all day", "Mon, Jan 11 – Fri, Jan 15" or "Mon, Jan 11, 9:00–11:00 AM" */
export function formatTimeOffPeriod(
  period: TimeOffPeriod,
  { formatDay, formatPeriod }: DateFormat,
): string {
  if (!isAllDay(period)) return formatPeriod(period.start, period.end);

  const lastDay = getLastDay(period.end);

  return isSameDay(period.start, lastDay)
    ? `${formatDay(lastDay)}, all day`
    : `${formatDay(period.start)} – ${formatDay(lastDay)}`;
}
