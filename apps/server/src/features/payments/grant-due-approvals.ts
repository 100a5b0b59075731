import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { processInBatches } from "../../platform/database/batches";
import { lockJob } from "../jobs/jobs";
import { grantApproval } from "./approvals";

/** Grants approvals whose deadline has passed, one per transaction, so that each holds one invoice counter. */
export function grantDueApprovals(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const dueApprovals = tx.db
      .selectFrom("approvals")
      .selectAll()
      .where("status", "=", sql.lit("pending"))
      .where("autoApprovesAt", "<=", tx.now);
    const candidate = await dueApprovals.limit(1).executeTakeFirst();
    if (!candidate) return 0;

    // It is read again under the lock, because the client or another process may have closed it.
    const job = await lockJob(tx, candidate.jobId);
    const approval = await dueApprovals
      .where("id", "=", candidate.id)
      .executeTakeFirst();
    if (approval) await grantApproval(tx, job, approval, null);

    return 1;
  });
}
