import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import {
  canManagePerson,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { lockUsers } from "../accounts/users";
import type { JobChange } from "../jobs/change-job";
import { getJobDetail } from "../jobs/get-job-detail";
import { getJobRowFor } from "../jobs/jobs";
import { lockCurrentJobFor } from "../jobs/no-show-deadline";

/** Throws `access_denied` when a member names anyone but themselves. */
export function assertCanAssign(
  actor: ProfessionalActor,
  assigneeId: string,
): void {
  if (!canManagePerson(actor, { id: assigneeId, businessId: actor.businessId }))
    throw new ApiError("access_denied");
}

/**
 * Like `changeJob`, for a change that reserves time for `target.assigneeId`, by default the job's
 * assignee. That person is locked before the job, as the lock order requires.
 */
export function changeBooking(
  context: Context,
  actor: ProfessionalActor,
  target: { jobId: string; assigneeId?: string },
  applyChange: JobChange,
): Promise<JobDetail> {
  return runTransaction(context, async (tx) => {
    const unlockedJob = await getJobRowFor(tx.db, actor, target.jobId);
    const assigneeId = target.assigneeId ?? unlockedJob.assigneeId;
    assertCanAssign(actor, assigneeId);

    await lockUsers(tx, [assigneeId]);
    const job = await lockCurrentJobFor(tx, actor, target.jobId);
    if (!target.assigneeId && job.assigneeId !== assigneeId)
      throw new ApiError("job_reassigned");

    await applyChange(tx, job);

    return getJobDetail(tx.db, actor, job.id);
  });
}
