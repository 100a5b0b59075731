import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { VisitInput } from "@doorstep/contract/visits";
import { isJobOpen } from "@doorstep/domain/job-machine";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { createNotFoundError } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { changeJob } from "../jobs/change-job";
import { recordJobEvent } from "../jobs/job-events";
import { createStatusError } from "../jobs/status-error";
import type { ClaimedSlot } from "../schedule/claim-slot";
import { reserveSlot } from "../schedule/reservations";
import {
  deleteVisit,
  moveVisit,
  selectFurtherVisits,
  selectVisits,
  transferVisit,
} from "../schedule/visits";
import { changeBooking } from "./change-booking";
import { updateReschedulingFlag } from "./rescheduling-flag";
import {
  claimVisitSlot,
  findFurtherVisit,
  hasSameStart,
  hasSameTime,
} from "./visit-slots";

const MAX_FURTHER_VISITS = 100;

interface VisitKey {
  jobId: string;
  visitId: string;
}

async function addFurtherVisit(
  tx: Transaction,
  { jobId, visitId }: VisitKey,
  slot: ClaimedSlot,
): Promise<void> {
  // The caller chooses the id, so it may belong to a first visit or to another job.
  const unrelatedVisit = await selectVisits(tx.db)
    .where("id", "=", visitId)
    .executeTakeFirst();
  if (unrelatedVisit) throw createNotFoundError();

  const visits = await selectFurtherVisits(tx.db, jobId).execute();
  if (visits.length >= MAX_FURTHER_VISITS)
    throw new ApiError("too_many_visits");

  await reserveSlot(tx, jobId, slot, { id: visitId, isFirstVisit: false });
}

/** Adds a further visit to an open job, or moves it if it exists. A repeated call changes nothing. */
export function saveFurtherVisit(
  context: Context,
  actor: ProfessionalActor,
  key: VisitKey,
  input: VisitInput,
): Promise<JobDetail> {
  return changeBooking(context, actor, key, async (tx, job) => {
    if (!isJobOpen(job)) throw createStatusError(job.status);
    if (job.status !== "in_progress" && input.slotStart < job.slotStart)
      throw new ApiError("visit_before_job", { field: "slotStart" });

    const visit = await findFurtherVisit(tx.db, job.id, key.visitId);
    const slot = await claimVisitSlot(tx, job, visit, input);
    if (!visit) {
      await addFurtherVisit(tx, key, slot);
      await recordJobEvent(tx, job.id, "visit_added", actor.id);
    } else if (hasSameTime(visit, slot)) {
      await transferVisit(tx, visit, slot.assigneeId);
    } else {
      await moveVisit(tx, visit, slot);
      if (!hasSameStart(visit, slot))
        await recordJobEvent(tx, job.id, "visit_moved", actor.id);
    }

    await updateReschedulingFlag(tx, job);
    tx.announceChange({ topic: "job", id: job.id });
  });
}

/** Removing a visit that no longer exists succeeds and changes nothing. */
export function removeFurtherVisit(
  context: Context,
  actor: ProfessionalActor,
  { jobId, visitId }: VisitKey,
): Promise<JobDetail> {
  return changeJob(context, actor, jobId, async (tx, job) => {
    if (!isJobOpen(job)) throw createStatusError(job.status);

    const visit = await findFurtherVisit(tx.db, jobId, visitId);
    if (!visit) return;

    await deleteVisit(tx, visit);
    await recordJobEvent(tx, jobId, "visit_removed", actor.id);
    await updateReschedulingFlag(tx, job);
  });
}
