import {
  getExactPointBoxes,
  getGridCircle,
  GRID_COLUMN_COUNT,
} from "@doorstep/domain/geo";
import {
  LOW_CONFIDENCE_THRESHOLD,
  type ServiceArea,
} from "@doorstep/domain/matching";
import type { Interval } from "@doorstep/domain/time";
import { range } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../platform/database/connection";
import { buildGridIndex, matchAny } from "../../platform/database/expressions";

/** Narrows to the one-degree tiles of the index `job_requests_by_tile` that `area` touches. */
function isInTilesOf(area: ServiceArea): RawBuilder<boolean> {
  const boxes = getExactPointBoxes(area.center, area.radiusKm);
  const latitudes = boxes.flatMap((box) =>
    range(Math.floor(box.south), Math.floor(box.north) + 1),
  );
  const longitudes = boxes.flatMap((box) =>
    range(Math.floor(box.west), Math.floor(box.east) + 1),
  );

  return sql`(floor(address_lat) = ${matchAny(latitudes)} and floor(address_lng) = ${matchAny(longitudes)})`;
}

/** Looks a request up in the area's grid circle, so that the result agrees with matching on every point. */
export function isWithinRadius(area: ServiceArea): RawBuilder<boolean> {
  const { firstRow, centerColumn, halfWidths } = getGridCircle(
    area.center,
    area.radiusKm,
  );
  const halfWidth = sql`(${halfWidths}::int[])[${buildGridIndex("addressLat")} - ${firstRow} + 1]`;
  const columnOffset = sql`abs(${buildGridIndex("addressLng")} - ${centerColumn})`;

  // The second offset is the way across the antimeridian.
  return sql`(least(${columnOffset}, ${GRID_COLUMN_COUNT} - ${columnOffset}) <= coalesce(${halfWidth}, -1))`;
}

/** Selects the requests posted in `period` inside the radius and trades of `area`. Callers aggregate them. */
export function selectAreaRequests(
  db: Database,
  area: ServiceArea,
  period: Interval,
) {
  return db
    .selectFrom("jobRequests")
    .where(isInTilesOf(area))
    .where("postedAt", ">=", new Date(period.startMs))
    .where("postedAt", "<", new Date(period.endMs))
    .where((eb) =>
      eb.or([
        eb("aiTrade", "=", matchAny(area.trades)),
        eb("selectedTrade", "=", matchAny(area.trades)).and(
          "aiConfidence",
          "<",
          LOW_CONFIDENCE_THRESHOLD,
        ),
      ]),
    )
    .where(isWithinRadius(area));
}

/** Like `selectAreaRequests`, counted in groups for which matching considers the same trades. */
export function countAreaRequestsByTrade(
  db: Database,
  area: ServiceArea,
  period: Interval,
) {
  return selectAreaRequests(db, area, period)
    .select((eb) => [
      "aiTrade",
      "selectedTrade",
      eb.fn.min("aiConfidence").as("aiConfidence"),
      eb.fn.countAll<number>().as("requestCount"),
    ])
    .groupBy((eb) => [
      "aiTrade",
      "selectedTrade",
      eb("aiConfidence", "<", LOW_CONFIDENCE_THRESHOLD),
    ]);
}
