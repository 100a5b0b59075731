import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { AssigneeOptions } from "@doorstep/contract/visits";
import { getResumedConfirmation } from "@doorstep/domain/confirmation";
import { isJobOpen, needsNewTime } from "@doorstep/domain/job-machine";
import {
  canTakeJob,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import { listConflictingVisits } from "@doorstep/domain/visit-conflicts";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { getJobRowFor, updateJob } from "../jobs/jobs";
import { createStatusError } from "../jobs/status-error";
import { transferVisit, type Visit } from "../schedule/visits";
import { changeAssignee } from "./change-assignee";
import { changeBooking } from "./change-booking";
import { listOpenVisits, loadPeopleForVisits } from "./open-visits";
import { updateReschedulingFlag } from "./rescheduling-flag";

async function listCandidates(
  db: Database,
  job: Row<"jobs">,
  visits: readonly Visit[],
  now: Date,
): Promise<AssigneeOptions["people"]> {
  const people = await loadPeopleForVisits(db, job.businessId, visits, now);
  const unreservedVisits = visits.filter((visit) => visit.needsRescheduling);

  return people
    .filter((person) => canTakeJob(person, job.trade, job.assigneeId))
    .map(({ id, displayName, calendar }) => {
      // The present assignee's calendar already holds the reserved visits.
      const addedVisits = id === job.assigneeId ? unreservedVisits : visits;
      const isFree = listConflictingVisits(calendar, addedVisits).length === 0;

      return { id, displayName, isFree };
    });
}

export async function getAssigneeOptions(
  { db, ports }: Context,
  actor: ProfessionalActor,
  jobId: string,
): Promise<AssigneeOptions> {
  const now = ports.clock.getNow();
  const job = await getJobRowFor(db, actor, jobId);
  const visits = await listOpenVisits(db, [job], now);

  return { people: await listCandidates(db, job, visits, now) };
}

/** Reserves `visits` of the locked `job` for the locked `assigneeId`, or throws the reason why they cannot take them. */
export async function transferVisits(
  tx: Transaction,
  job: Row<"jobs">,
  visits: readonly Visit[],
  assigneeId: string,
): Promise<void> {
  const candidates = await listCandidates(tx.db, job, visits, tx.now);
  const assignee = candidates.find(({ id }) => id === assigneeId);
  if (!assignee)
    throw new ApiError("assignee_lacks_trade", { field: "assigneeId" });
  if (!assignee.isFree)
    throw new ApiError("assignee_busy", { field: "assigneeId" });

  for (const visit of visits) await transferVisit(tx, visit, assigneeId);
}

/** Gives the job and its remaining visits to `assigneeId`. Reminders and the confirmation carry over. */
export function reassignJob(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  assigneeId: string,
): Promise<JobDetail> {
  return changeBooking(
    context,
    actor,
    { jobId, assigneeId },
    async (tx, job) => {
      if (!isJobOpen(job)) throw createStatusError(job.status);
      if (needsNewTime(job, tx.now)) throw new ApiError("job_time_passed");

      const visits = await listOpenVisits(tx.db, [job], tx.now);
      await transferVisits(tx, job, visits, assigneeId);
      await changeAssignee(tx, job, assigneeId, actor.id);
      await updateReschedulingFlag(tx, job);
      if (visits.some((visit) => visit.isFirstVisit && visit.needsRescheduling))
        await updateJob(tx, jobId, {
          confirmation: getResumedConfirmation(job, tx.now),
        });
    },
  );
}
