import {
  NO_SHOW_CORRECTION_WINDOW_MS,
  OPEN_JOB_STATUSES,
  isJobOpen,
} from "@doorstep/domain/job-machine";
import { addMilliseconds } from "@doorstep/domain/time";
import { listConflictingVisits } from "@doorstep/domain/visit-conflicts";
import { partition } from "es-toolkit";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { updateJob } from "../jobs/jobs";
import { applyNoShowDeadline } from "../jobs/no-show-deadline";
import { buildStatusFilter } from "../jobs/status-filter";
import { transferVisit, unreserveVisit, type Visit } from "../schedule/visits";
import { changeAssignee } from "./change-assignee";
import { listOpenVisits, loadPeopleForVisits } from "./open-visits";

interface Handover {
  fromUserId: string;
  ownerId: string;
  actorId: string | null;
}

/** Locks the jobs that are open, and the no-shows that a correction can still reopen. */
async function lockUnfinishedJobs(
  tx: Transaction,
  assigneeId: string,
): Promise<Row<"jobs">[]> {
  const correctableSince = addMilliseconds(
    tx.now,
    -NO_SHOW_CORRECTION_WINDOW_MS,
  );
  const storedJobs = await tx.db
    .selectFrom("jobs")
    .selectAll()
    .where("assigneeId", "=", assigneeId)
    .where((eb) =>
      eb.or([
        buildStatusFilter(OPEN_JOB_STATUSES),
        eb("status", "=", "no_show").and("noShowAt", ">", correctableSince),
      ]),
    )
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  const jobs = [];
  for (const job of storedJobs) jobs.push(await applyNoShowDeadline(tx, job));

  return jobs;
}

async function flagConflict(
  tx: Transaction,
  job: Row<"jobs">,
  visit: Visit,
): Promise<void> {
  // A job in progress cannot be moved, so its interrupted first visit becomes a further visit, which can.
  const isFirstVisit = visit.isFirstVisit && job.status !== "in_progress";

  await unreserveVisit(tx, { ...visit, isFirstVisit });
  await updateJob(tx, job.id, { needsRescheduling: true });
}

/**
 * Assigns the unfinished jobs of `fromUserId` to `ownerId`. The caller must have locked both users.
 * A visit that conflicts with the owner's calendar loses its slot, and its job gets `needsRescheduling`.
 */
export async function handOverJobs(
  tx: Transaction,
  { fromUserId, ownerId, actorId }: Handover,
): Promise<void> {
  const [jobs, noShows] = partition(
    await lockUnfinishedJobs(tx, fromUserId),
    isJobOpen,
  );
  // No timeline entry, which would tell the client that someone else is coming.
  for (const { id } of noShows)
    await updateJob(tx, id, { assigneeId: ownerId });

  const businessId = jobs[0]?.businessId;
  if (!businessId) return;

  const openVisits = await listOpenVisits(tx.db, jobs, tx.now);
  const visits = openVisits.filter((visit) => !visit.needsRescheduling);
  const people = await loadPeopleForVisits(tx.db, businessId, visits, tx.now);
  const owner = people.find((person) => person.id === ownerId);
  if (!owner)
    throw new Error(`User ${ownerId} is not in business ${businessId}`);

  const conflictingVisits = new Set(
    listConflictingVisits(owner.calendar, visits),
  );
  for (const job of jobs) {
    await changeAssignee(tx, job, ownerId, actorId);

    for (const visit of visits.filter(({ jobId }) => jobId === job.id)) {
      if (conflictingVisits.has(visit)) await flagConflict(tx, job, visit);
      else await transferVisit(tx, visit, ownerId);
    }
  }
}
