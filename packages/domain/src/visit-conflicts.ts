import {
  isWithinWorkingHours,
  listBlockedIntervals,
  type PersonCalendar,
} from "./slots";
import { createInterval, hasOverlap, type Interval } from "./time";

/** Unlike a new slot, a booked time may have begun and need not align with this person's slot steps. */
function isTimeFree(calendar: PersonCalendar, time: Interval): boolean {
  return (
    isWithinWorkingHours(calendar, time) &&
    !listBlockedIntervals(calendar).some((blocked) => hasOverlap(blocked, time))
  );
}

/** Adds `visits` to a copy of `calendar` in order, and returns those that do not fit. */
export function listConflictingVisits<
  Visit extends { startAt: Date; endAt: Date },
>(calendar: PersonCalendar, visits: readonly Visit[]): Visit[] {
  const reservations = [...calendar.reservations];
  const conflictingVisits: Visit[] = [];

  for (const visit of visits) {
    const time = createInterval(visit.startAt, visit.endAt);
    if (isTimeFree({ ...calendar, reservations }, time))
      reservations.push(time);
    else conflictingVisits.push(visit);
  }

  return conflictingVisits;
}
