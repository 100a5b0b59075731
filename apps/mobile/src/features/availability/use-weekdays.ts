import { range } from "es-toolkit/math";
import { DAYS_PER_WEEK } from "../../platform/format/local-days";
import { useFirstWeekday } from "../../platform/format/use-format";

/** Returns the weekdays in the device's order, with 0 for Sunday. */
export function useWeekdays(): number[] {
  const firstWeekday = useFirstWeekday();

  return range(DAYS_PER_WEEK).map(
    (index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}
