import type { TradeSkills } from "@doorstep/domain/permissions";
import type { PersonCalendar } from "@doorstep/domain/slots";
import { MINUTE_MS, type Interval } from "@doorstep/domain/time";
import {
  DEFAULT_WORKING_RANGES,
  MAX_BUFFER_MINUTES,
} from "@doorstep/domain/working-hours";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";

export interface Person extends TradeSkills {
  id: string;
  businessId: string;
  displayName: string;
  calendar: PersonCalendar;
}

export interface PeopleQuery {
  businessIds: readonly string[];
  /** The calendars are complete for every slot that overlaps this interval. */
  window: Interval;
  /** The longest slot that will be tried; by default a 25-hour day. A shorter one loads fewer rows. */
  maxSlotMinutes?: number;
  /** A reservation that is being moved, and so does not block its own new slot. */
  ignoredReservationId?: string;
}

/** A slot can extend beyond the window by its own length plus the buffer. */
export function getLoadedPeriod({
  window,
  maxSlotMinutes = 25 * 60,
}: Omit<PeopleQuery, "businessIds">): { start: Date; end: Date } {
  const marginMs = (maxSlotMinutes + MAX_BUFFER_MINUTES) * MINUTE_MS;

  return {
    start: new Date(window.startMs - marginMs),
    end: new Date(window.endMs + marginMs),
  };
}

function selectIntervals(
  table: "reservations" | "time_off",
  query: PeopleQuery,
): RawBuilder<Interval[]> {
  const { start, end } = getLoadedPeriod(query);
  const { ignoredReservationId } = query;

  return sql`(
    select coalesce(json_agg(json_build_object(
      'startMs', round(date_part('epoch', start_at) * 1000),
      'endMs', round(date_part('epoch', end_at) * 1000)
    )), '[]')
    from ${sql.table(table)} as blocked
    where blocked.user_id = users.id
      and end_at > ${start}
      and start_at < ${end}
      ${ignoredReservationId ? sql`and blocked.id <> ${ignoredReservationId}` : sql``}
  )`;
}

/** Loads everyone in the businesses with their calendars in one query, owners first. */
export async function loadPeople(
  db: Database,
  query: PeopleQuery,
): Promise<Person[]> {
  const rows = await db
    .selectFrom("users")
    .innerJoin("businesses", "businesses.id", "users.businessId")
    .leftJoin("weeklyHours", "weeklyHours.userId", "users.id")
    .select([
      "users.id",
      "users.displayName",
      "users.role",
      "users.trades",
      "businesses.id as businessId",
      "businesses.timeZone",
      "weeklyHours.workingRanges",
      "weeklyHours.bufferMinutes",
      selectIntervals("reservations", query).as("reservations"),
      selectIntervals("time_off", query).as("timeOff"),
    ])
    .where("users.businessId", "=", matchAny(query.businessIds))
    .orderBy("users.role")
    .orderBy("users.displayName")
    .execute();

  return rows.map((row) => ({
    id: row.id,
    businessId: row.businessId,
    displayName: row.displayName,
    role: row.role,
    trades: row.trades,
    calendar: {
      timeZone: row.timeZone,
      workingRanges: row.workingRanges ?? DEFAULT_WORKING_RANGES,
      bufferMinutes: row.bufferMinutes ?? 0,
      reservations: row.reservations,
      timeOff: row.timeOff,
    },
  }));
}
