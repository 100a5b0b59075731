import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { updateJob } from "../jobs/jobs";
import { selectVisits } from "../schedule/visits";

/** Clears `needsRescheduling` on the locked `job` once all its visits hold a slot. */
export async function updateReschedulingFlag(
  tx: Transaction,
  job: Row<"jobs">,
): Promise<void> {
  if (!job.needsRescheduling) return;

  const unreservedVisit = await selectVisits(tx.db)
    .where("jobId", "=", job.id)
    .where("needsRescheduling", "=", true)
    .executeTakeFirst();
  if (!unreservedVisit)
    await updateJob(tx, job.id, { needsRescheduling: false });
}
