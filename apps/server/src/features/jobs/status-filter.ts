import type { JobStatus } from "@doorstep/domain/job-machine";
import { sql, type RawBuilder } from "kysely";

/** Writes `statuses` as literals. With parameters, a generic plan cannot use the partial indexes and scans a business's whole history. */
export function buildStatusFilter(
  statuses: readonly JobStatus[],
): RawBuilder<boolean> {
  return sql`jobs.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
}
