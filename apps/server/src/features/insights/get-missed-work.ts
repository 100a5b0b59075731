import type { MissedWork } from "@doorstep/contract/insights";
import {
  MISSED_WORK_DAY_COUNT,
  MISSED_WORK_MARGIN_KM,
  summarizeMissedHours,
  type MissedRequestGroup,
} from "@doorstep/domain/missed-work";
import { DAY_MS, createInterval } from "@doorstep/domain/time";
import { sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { countAreaRequestsByTrade, isWithinRadius } from "./area-requests";
import type { BusinessSnapshot } from "./business-snapshot";

/**
 * A slot lasts at most a 25-hour day, so none that starts earlier overlaps the window.
 * Clamping the posting time there lets requests for the same window share a group.
 */
const EARLIEST_START = sql<Date>`greatest(posted_at, window_start - interval '25 hours')`;

/** Leaves out requests that were sent to another business by name, which no setting would have won. */
function countUnofferedRequests(
  db: Database,
  business: BusinessSnapshot,
  radiusKm: number,
) {
  const nowMs = business.now.getTime();
  const period = {
    startMs: nowMs - MISSED_WORK_DAY_COUNT * DAY_MS,
    endMs: nowMs + 1,
  };

  // A scalar subquery is one index lookup per request. NOT EXISTS was planned as a scan of all the business's offers.
  const offerId = sql`(select id from offers where job_request_id = job_requests.id and business_id = ${business.id})`;

  return countAreaRequestsByTrade(db, { ...business, radiusKm }, period)
    .where((eb) =>
      eb("targetBusinessId", "is", null).or(
        "targetBusinessId",
        "=",
        business.id,
      ),
    )
    .where(offerId, "is", null);
}

async function countBeyondRadius(
  db: Database,
  business: BusinessSnapshot,
): Promise<number> {
  const groups = await countUnofferedRequests(
    db,
    business,
    business.radiusKm + MISSED_WORK_MARGIN_KM,
  )
    .where((eb) => eb.not(isWithinRadius(business)))
    .execute();

  return sumBy(groups, (group) => group.requestCount);
}

async function listMissedWithinRadius(
  db: Database,
  business: BusinessSnapshot,
): Promise<MissedRequestGroup[]> {
  const groups = await countUnofferedRequests(db, business, business.radiusKm)
    .select([
      "windowStart",
      "windowEnd",
      "estHours",
      EARLIEST_START.as("earliestStart"),
    ])
    .groupBy(["windowStart", "windowEnd", "estHours", "earliestStart"])
    .execute();

  return groups.map(({ windowStart, windowEnd, earliestStart, ...group }) => ({
    ...group,
    window: createInterval(windowStart, windowEnd),
    earliestStartMs: earliestStart.getTime(),
  }));
}

export async function getMissedWork(
  db: Database,
  business: BusinessSnapshot,
): Promise<MissedWork> {
  return {
    dayCount: MISSED_WORK_DAY_COUNT,
    marginKm: MISSED_WORK_MARGIN_KM,
    beyondRadiusCount: await countBeyondRadius(db, business),
    ...summarizeMissedHours(
      await listMissedWithinRadius(db, business),
      business,
    ),
  };
}
