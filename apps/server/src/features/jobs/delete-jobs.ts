import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";

/** Deletes locked, booked jobs with their visits, line items and timeline. Nobody is notified. */
export async function deleteBookedJobs(
  tx: Transaction,
  businessId: string,
  jobIds: readonly string[],
): Promise<void> {
  await tx.db
    .deleteFrom("jobs")
    .where("id", "=", matchAny(jobIds))
    .where("status", "=", "booked")
    .execute();

  // The `job` topic cannot find the audience of a job that no longer exists.
  tx.announceChange({ topic: "business", id: businessId });
}
