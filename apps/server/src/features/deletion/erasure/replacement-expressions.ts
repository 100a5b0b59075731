import { getJobTypeLabel, JOB_TYPES } from "@doorstep/domain/catalog";
import { GRID_CELLS_PER_DEGREE } from "@doorstep/domain/geo";
import { sql, type Expression } from "kysely";
import { buildGridIndex } from "../../../platform/database/expressions";

const JOB_TYPE_LABELS_JSON = JSON.stringify(
  Object.fromEntries(
    JOB_TYPES.map((jobType) => [jobType, getJobTypeLabel(jobType)]),
  ),
);

export function buildJobTypeLabel(
  jobType: Expression<unknown>,
): Expression<string> {
  return sql`${JOB_TYPE_LABELS_JSON}::jsonb ->> (${jobType})::text`;
}

/** Rounds as `snapToGrid` does. Insights compares only grid points, so its counts do not change. */
export function buildGridCoordinate(
  column: "addressLat" | "addressLng",
): Expression<number> {
  return sql`${buildGridIndex(column)}::float8 / ${GRID_CELLS_PER_DEGREE}`;
}
