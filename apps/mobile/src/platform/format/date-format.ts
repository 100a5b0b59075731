import { MINUTES_PER_DAY, MINUTE_MS } from "@doorstep/domain/time";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { getInstantAtMinute, shiftDay } from "./local-days";

/** A Date, an ISO string from the API, or epoch milliseconds. */
export type Instant = Date | string | number;

/** Formats in the device's time zone. */
export interface DateFormat {
  /** "9:00 AM" */
  formatTime: (instant: Instant) => string;
  /** "9:00–11:00 AM" */
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** "Jan 11", with the year if it is not the current one. */
  formatDate: (instant: Instant) => string;
  /** "Monday, January 11, 2027" */
  formatFullDate: (instant: Instant) => string;
  /** "January 2027" */
  formatMonth: (instant: Instant) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Mon, Jan 11" */
  formatDay: (instant: Instant) => string;
  /** "Tomorrow 9:00 AM" */
  formatDayAndTime: (instant: Instant) => string;
  /** "Tomorrow 9:00–11:00 AM", or both days when the period spans several. */
  formatPeriod: (start: Instant, end: Instant) => string;
  /** "3 h" or "20 min" */
  formatTimeUntil: (instant: Instant) => string;
  /** 570 gives "9:30 AM", and 1440 gives "Midnight". */
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** 9 gives "9 AM", and 24 gives "Midnight". */
  formatHour: (hour: number) => string;
  /** 1 gives "Monday" or "Mon". */
  formatWeekday: (weekday: number, width?: "long" | "short") => string;
}

/** A Sunday without a clock change, for formatting weekdays and times that have no date. */
function getReferenceSunday(): Date {
  return new Date(2023, 0, 8);
}

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const intlFormatCache = new Map<string, Intl.DateTimeFormat>();

export function formatWithIntl(
  instant: Instant,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const date = new Date(instant);

  // A format keeps the zone that it was created in, so the key includes the current offset.
  const key = JSON.stringify([locale, options, date.getTimezoneOffset()]);
  const format =
    intlFormatCache.get(key) ?? new Intl.DateTimeFormat(locale, options);
  intlFormatCache.set(key, format);

  return format.format(date);
}

/** "1 h 30 min" */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;

  const hours = `${Math.floor(minutes / 60)} h`;

  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export function createDateFormat({
  locale,
  uses24HourClock,
  now,
}: {
  locale: string;
  uses24HourClock: boolean | null;
  now: Date;
}): DateFormat {
  const hourCycle = uses24HourClock ? "h23" : "h12";
  const timeOptions = {
    hour: "numeric",
    minute: "2-digit",
    ...(uses24HourClock !== null && ({ hourCycle } as const)),
  } as const;

  function formatTime(instant: Instant): string {
    return formatWithIntl(instant, locale, timeOptions);
  }

  function formatTimeWithZone(instant: Instant): string {
    return formatWithIntl(instant, locale, {
      ...timeOptions,
      timeZoneName: "short",
    });
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    const spansClockChange =
      new Date(start).getTimezoneOffset() !== new Date(end).getTimezoneOffset();
    if (spansClockChange)
      return `${formatTimeWithZone(start)}–${formatTimeWithZone(end)}`;

    // Hermes has no formatRange, so a day period that both times share is removed by hand.
    const endText = formatTime(end);
    const dayPeriod = /\D*$/.exec(endText)?.[0] ?? "";
    const startText = isSameDay(start, end)
      ? formatTime(start).replace(dayPeriod, "")
      : formatTime(start);

    return `${startText}–${endText}`;
  }

  function formatCalendarDate(
    instant: Instant,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const isOtherYear = new Date(instant).getFullYear() !== now.getFullYear();

    return formatWithIntl(instant, locale, {
      ...options,
      month: "short",
      day: "numeric",
      ...(isOtherYear && { year: "numeric" }),
    });
  }

  function formatDay(instant: Instant): string {
    return (
      RELATIVE_DAY_LABELS[differenceInCalendarDays(instant, now)] ??
      formatCalendarDate(instant, { weekday: "short" })
    );
  }

  function prefixDay(instant: Instant, timeText: string): string {
    const day = formatDay(instant);

    return /\d/.test(day) ? `${day}, ${timeText}` : `${day} ${timeText}`;
  }

  function formatDayAndTime(instant: Instant): string {
    return prefixDay(instant, formatTime(instant));
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return minuteOfDay === MINUTES_PER_DAY
      ? "Midnight"
      : formatTime(getInstantAtMinute(getReferenceSunday(), minuteOfDay));
  }

  return {
    formatTime,
    formatTimeRange,
    formatDate: (instant) => formatCalendarDate(instant, {}),
    formatFullDate: (instant) =>
      formatWithIntl(instant, locale, {
        weekday: "long",
        month: "long",
        day: "numeric",
        year: "numeric",
      }),
    formatMonth: (instant) =>
      formatWithIntl(instant, locale, { month: "long", year: "numeric" }),
    formatDay,
    formatDayAndTime,
    formatPeriod(start, end) {
      // The end is exclusive, so a period that ends at midnight lies within one day.
      const isWithinOneDay = isSameDay(start, new Date(end).getTime() - 1);

      return isWithinOneDay
        ? prefixDay(start, formatTimeRange(start, end))
        : `${formatDayAndTime(start)} – ${formatDayAndTime(end)}`;
    },
    formatTimeUntil(instant) {
      const minutes = Math.max(
        1,
        Math.round((new Date(instant).getTime() - now.getTime()) / MINUTE_MS),
      );

      return formatDuration(minutes < 60 ? minutes : minutes - (minutes % 60));
    },
    formatMinuteOfDay,
    // A 24-hour time keeps its minutes, since a bare "09" does not read as a time.
    formatHour: (hour) => formatMinuteOfDay(hour * 60).replace(/:00(?=\s)/, ""),
    formatWeekday: (weekday, width = "long") =>
      formatWithIntl(shiftDay(getReferenceSunday(), weekday), locale, {
        weekday: width,
      }),
  };
}
