import { getJobTypeLabel } from "@doorstep/domain/catalog";
import { DAY_MS, addMilliseconds } from "@doorstep/domain/time";
import { ICalCalendar } from "ical-generator";
import type { Context } from "../../platform/context";
import { createNotFoundError } from "../../platform/database/rows";
import { selectBookings } from "../schedule/bookings";

const HISTORY_MS = 60 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

/** Third-party calendar services store the result, so it holds no address, client name or free text. */
export async function renderCalendarFeed(
  { db, ports }: Context,
  token: string,
): Promise<string> {
  const viewer = await db
    .selectFrom("calendarFeeds")
    .innerJoin("users", "users.id", "calendarFeeds.userId")
    .innerJoin("businesses", "businesses.id", "users.businessId")
    .select(["users.id", "users.role", "businesses.id as businessId"])
    .where("calendarFeeds.token", "=", token)
    .where("users.disabledAt", "is", null)
    .executeTakeFirstOrThrow(createNotFoundError);

  const now = ports.clock.getNow();
  const bookings = await selectBookings(db, viewer)
    .select("reservations.revision")
    .where("reservations.userId", "=", viewer.id)
    .where("reservations.endAt", ">", addMilliseconds(now, -HISTORY_MS))
    .execute();

  const calendar = new ICalCalendar({
    name: "Doorstep jobs",
    prodId: { company: "Doorstep", product: "Calendar feed" },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const booking of bookings) {
    const url = `doorstep://jobs/${booking.jobId}`;
    calendar.createEvent({
      id: booking.id,
      sequence: booking.revision,
      stamp: now,
      start: booking.start,
      end: booking.end,
      summary: getJobTypeLabel(booking.jobType),
      // Not every calendar app displays the URL property.
      description: `Open in Doorstep: ${url}`,
      url,
    });
  }

  return calendar.toString();
}
