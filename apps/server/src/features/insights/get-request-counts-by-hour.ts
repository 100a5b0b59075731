import {
  HOURS_PER_WEEK,
  countRequestsByHour,
} from "@doorstep/domain/market-demand";
import { DAY_MS, HOUR_MS, type Interval } from "@doorstep/domain/time";
import { convertToWallTime } from "@doorstep/domain/wall-clock";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../platform/database/connection";
import { selectAreaRequests } from "./area-requests";
import type { BusinessSnapshot } from "./business-snapshot";

/** A window starts at most 366 days after posting and lasts at most 31. */
const WINDOW_MARGIN_MS = 400 * DAY_MS;

/** `offsetsMs[N]` is the zone's UTC offset from `starts[N]` on. */
interface OffsetTable {
  starts: Date[];
  offsetsMs: number[];
}

/** The query takes offsets and not the zone's name, because PostgreSQL lacks some names that Intl accepts. */
function buildOffsetTable(timeZone: string, period: Interval): OffsetTable {
  const table: OffsetTable = { starts: [], offsetsMs: [] };
  const endMs = period.endMs + WINDOW_MARGIN_MS;

  for (
    let instantMs = period.startMs - WINDOW_MARGIN_MS;
    instantMs < endMs;
    instantMs += HOUR_MS
  ) {
    const offsetMs = convertToWallTime(instantMs, timeZone) - instantMs;
    if (offsetMs === table.offsetsMs.at(-1)) continue;

    table.starts.push(new Date(instantMs));
    table.offsetsMs.push(offsetMs);
  }

  return table;
}

/** Converts `column` to fractional local hours since 1970-01-01T00:00. */
function convertToLocalHours(
  column: "windowStart" | "windowEnd",
  table: OffsetTable,
): RawBuilder<number> {
  const instant = sql.ref(column);
  const offsetMs = sql`(${table.offsetsMs}::int[])[width_bucket(${instant}, ${table.starts}::timestamptz[])]`;

  return sql`(date_part('epoch', ${instant}) * 1000 + ${offsetMs}) / ${HOUR_MS}`;
}

/** Counts the windows of the period's requests by weekday and hour of the business's zone. */
export async function getRequestCountsByHour(
  db: Database,
  business: BusinessSnapshot,
  period: Interval,
): Promise<number[][]> {
  const offsetTable = buildOffsetTable(business.timeZone, period);
  const startHour = sql`floor(${convertToLocalHours("windowStart", offsetTable)})::int`;
  const endHour = sql`ceil(${convertToLocalHours("windowEnd", offsetTable)})::int`;

  const windowGroups = await selectAreaRequests(db, business, period)
    .select((eb) => [
      sql<number>`${startHour} % ${HOURS_PER_WEEK}`.as("startHourIndex"),
      sql<number>`least(${endHour} - ${startHour}, ${HOURS_PER_WEEK})`.as(
        "hourCount",
      ),
      eb.fn.countAll<number>().as("requestCount"),
    ])
    .groupBy(["startHourIndex", "hourCount"])
    .execute();

  return countRequestsByHour(windowGroups);
}
