import { uniq } from "es-toolkit";
import { matchAny } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

/** Deletes locked, booked jobs with their visits, line items and timeline. Nobody is notified. */
export async function deleteBookedJobs(
  tx: Transaction,
  jobs: readonly Row<"jobs">[],
): Promise<void> {
  await tx.db
    .deleteFrom("jobs")
    .where("id", "=", matchAny(jobs.map((job) => job.id)))
    .where("status", "=", "booked")
    .execute();

  // The `job` topic cannot find the audience of a job that no longer exists.
  for (const businessId of uniq(jobs.map((job) => job.businessId)))
    tx.announceChange({ topic: "business", id: businessId });
}
