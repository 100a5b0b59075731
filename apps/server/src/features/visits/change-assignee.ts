import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { updateJob } from "../jobs/jobs";

/** Assigns the locked `job` to `assigneeId`, unless it is already theirs. The caller transfers its visits. */
export async function changeAssignee(
  tx: Transaction,
  job: Row<"jobs">,
  assigneeId: string,
  actorId: string | null,
): Promise<void> {
  if (assigneeId === job.assigneeId) return;

  await updateJob(tx, job.id, { assigneeId });
  await recordJobEvent(tx, job.id, "reassigned", actorId);
  if (job.assigneeId !== actorId)
    tx.publishEvent("job.unassigned", {
      jobId: job.id,
      formerAssigneeId: job.assigneeId,
      slotStart: job.slotStart.toISOString(),
    });

  // The job's own change no longer reaches the former assignee.
  tx.announceChange({ topic: "account", id: job.assigneeId });
}
