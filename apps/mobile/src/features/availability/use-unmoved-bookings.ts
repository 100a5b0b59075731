import { useQueries } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit/array";
import { getWeekStart } from "../../platform/format/local-days";
import { useFirstWeekday } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { buildWeekRequest } from "../calendar/use-calendar-week";

type Booking = Schemas["Booking"];

function isSameBooking(first: Booking, second: Booking): boolean {
  return (
    first.jobId === second.jobId &&
    first.userId === second.userId &&
    first.start === second.start
  );
}

/** Drops the `bookings` that were since moved, reassigned or cancelled. It keeps all until their weeks have loaded. */
export function useUnmovedBookings(bookings: Booking[]): Booking[] {
  const api = useApi();
  const firstWeekday = useFirstWeekday();
  const weekStarts = uniqBy(
    bookings.map(({ start }) => getWeekStart(new Date(start), firstWeekday)),
    (weekStart) => weekStart.getTime(),
  );
  const weekQueries = useQueries({
    queries: weekStarts.map((weekStart) =>
      api.queryOptions("get", "/v1/calendar", buildWeekRequest(weekStart)),
    ),
  });
  if (weekQueries.some(({ data }) => data === undefined)) return bookings;

  const currentBookings = weekQueries
    .flatMap(({ data }) => data?.people ?? [])
    .flatMap((person) => person.bookings);

  return bookings.filter((booking) =>
    currentBookings.some((current) => isSameBooking(current, booking)),
  );
}
