/** Server only: named zones are unreliable on Hermes. */

export interface ZonedLocale {
  locale: string;
  timeZone: string;
}

/** "Mon, Jan 11, 10:00 AM EST". The zone is named because the reader's device may be in another. */
export function formatVisitTime(
  start: Date,
  { locale, timeZone }: ZonedLocale,
): string {
  return start.toLocaleString(locale, {
    timeZone,
    weekday: "short",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
}
