import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { MoveJobInput } from "@doorstep/contract/visits";
import {
  getInitialConfirmation,
  getResumedConfirmation,
} from "@doorstep/domain/confirmation";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { updateJob } from "../jobs/jobs";
import { createStatusError } from "../jobs/status-error";
import type { ClaimedSlot } from "../schedule/claim-slot";
import {
  moveVisit,
  selectFurtherVisits,
  transferVisit,
} from "../schedule/visits";
import { changeAssignee } from "./change-assignee";
import { changeBooking } from "./change-booking";
import { transferVisits } from "./reassign-job";
import { updateReschedulingFlag } from "./rescheduling-flag";
import { claimVisitSlot, getFirstVisit, hasSameTime } from "./visit-slots";

/** A change of length alone keeps the client's confirmation and notifies nobody. */
async function changeJobTime(
  tx: Transaction,
  job: Row<"jobs">,
  { slotStart, slotEnd }: ClaimedSlot,
  actorId: string,
): Promise<void> {
  if (slotStart.getTime() === job.slotStart.getTime()) {
    await updateJob(tx, job.id, {
      slotEnd,
      confirmation: getResumedConfirmation(job, tx.now),
    });

    return;
  }

  await updateJob(tx, job.id, {
    slotStart,
    slotEnd,
    reminderSent: false,
    confirmation: getInitialConfirmation({ ...job, slotStart }, tx.now),
  });
  await recordJobEvent(tx, job.id, "rescheduled", actorId);
}

/** Moves a booked job to a free slot, which may be another person's. A repeated call changes nothing. */
export function moveJob(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  input: MoveJobInput,
): Promise<JobDetail> {
  const target = { jobId, assigneeId: input.assigneeId };

  return changeBooking(context, actor, target, async (tx, job) => {
    if (job.status !== "booked") throw createStatusError(job.status);

    const furtherVisits = await selectFurtherVisits(tx.db, jobId).execute();
    if (furtherVisits.some(({ startAt }) => startAt < input.slotStart))
      throw new ApiError("job_after_visit", { field: "slotStart" });

    const visit = await getFirstVisit(tx.db, jobId);
    const slot = await claimVisitSlot(tx, job, visit, input);
    if (hasSameTime(visit, slot) && !visit.needsRescheduling) {
      await transferVisit(tx, visit, slot.assigneeId);
    } else {
      await moveVisit(tx, visit, slot);
      await changeJobTime(tx, job, slot, actor.id);
    }

    if (slot.assigneeId !== job.assigneeId)
      await transferVisits(tx, job, furtherVisits, slot.assigneeId);
    await changeAssignee(tx, job, slot.assigneeId, actor.id);
    await updateReschedulingFlag(tx, job);
  });
}
