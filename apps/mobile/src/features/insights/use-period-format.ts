import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { formatWithIntl } from "../../platform/format/date-format";
import { useDateFormat, useLocale } from "../../platform/format/use-format";

const MONTH_AND_DAY = { month: "short", day: "numeric" } as const;
const FULL_DATE = { ...MONTH_AND_DAY, year: "numeric" } as const;

interface PeriodFormat {
  /** "2027-01-04" gives "Jan 4". */
  formatMonthAndDay: (isoDate: string) => string;
  /** "Jan 4 – Jan 10", "Nov 10 – Dec 9, 2026" or "Dec 10, 2026 – Jan 8, 2027" */
  formatDateRange: (range: { startDate: string; endDate: string }) => string;
}

/** Formats dates of the business's zone. `parseISO` reads a date as local midnight, so no zone shifts it. */
export function usePeriodFormat(): PeriodFormat {
  const locale = useLocale();
  const { formatDate } = useDateFormat();
  const formatMonthAndDay = (isoDate: string): string =>
    formatWithIntl(parseISO(isoDate), locale, MONTH_AND_DAY);

  return {
    formatMonthAndDay,
    formatDateRange({ startDate, endDate }) {
      const firstDay = parseISO(startDate);
      const lastDay = parseISO(endDate);
      if (startDate === endDate) return formatDate(lastDay);
      if (isSameYear(firstDay, lastDay))
        return `${formatMonthAndDay(startDate)} – ${formatDate(lastDay)}`;

      return [firstDay, lastDay]
        .map((day) => formatWithIntl(day, locale, FULL_DATE))
        .join(" – ");
    },
  };
}
