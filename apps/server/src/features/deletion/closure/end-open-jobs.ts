import type { JobActionsByStatus } from "@doorstep/domain/deletion";
import { OPEN_JOB_STATUSES } from "@doorstep/domain/job-machine";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { DB } from "../../../platform/database/tables.generated";
import type { Transaction } from "../../../platform/database/transaction";
import { applyNoShowDeadline } from "../../jobs/no-show-deadline";
import { buildStatusFilter } from "../../jobs/status-filter";
import { transitionJob } from "../../jobs/transition-job";
import { pruneOccurrences } from "../../own-jobs/prune-occurrences";

/** Deletes a series' later occurrences. Leaves any other job unchanged if `actionsByStatus` has no action for its status. */
export async function endOpenJobs(
  tx: Transaction,
  filter: ExpressionOrFactory<DB, "jobs", SqlBool>,
  {
    actionsByStatus,
    actorId,
  }: { actionsByStatus: JobActionsByStatus; actorId: string },
): Promise<void> {
  const storedJobs = await tx.db
    .selectFrom("jobs")
    .selectAll()
    .where(filter)
    .where(buildStatusFilter(OPEN_JOB_STATUSES))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  for (const storedJob of await pruneOccurrences(tx, storedJobs)) {
    const job = await applyNoShowDeadline(tx, storedJob);
    const action = actionsByStatus[job.status];
    if (action) await transitionJob(tx, job, action, actorId);
  }
}
