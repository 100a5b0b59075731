import type { JobEventType } from "@doorstep/domain/job-events";
import {
  getNextJobStatus,
  isJobOpen,
  type JobAction,
  type JobStatus,
} from "@doorstep/domain/job-machine";
import { getNoShowMark } from "@doorstep/domain/no-show-mark";
import type { Database } from "../../platform/database/connection";
import type { Row, RowUpdate } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import {
  deleteReservations,
  truncateReservations,
} from "../schedule/reservations";
import { deleteVisit, selectVisits } from "../schedule/visits";
import { recordJobEvent } from "./job-events";
import { updateJob } from "./jobs";
import { createStatusError } from "./status-error";

interface ActionEffects {
  eventType: JobEventType;
  changes?: RowUpdate<"jobs">;
  freeSlots?: (tx: Transaction, jobId: string) => Promise<void>;
}

const EFFECTS_BY_ACTION: Record<JobAction, ActionEffects> = {
  depart: { eventType: "departed" },
  start: { eventType: "started" },
  complete: { eventType: "completed", freeSlots: truncateReservations },
  settle: { eventType: "paid" },
  cancel: {
    eventType: "cancelled_by_pro",
    changes: { cancelledBy: "pro" },
    freeSlots: deleteReservations,
  },
  cancel_by_client: {
    eventType: "cancelled_by_client",
    changes: { cancelledBy: "client" },
    freeSlots: deleteReservations,
  },
  close_without_charge: {
    eventType: "closed_without_charge",
    changes: { cancelledBy: "pro" },
    freeSlots: truncateReservations,
  },
  time_out: { eventType: "no_show", freeSlots: deleteReservations },
  report_nobody_home: { eventType: "no_show", freeSlots: deleteReservations },
  correct_to_worked: {
    eventType: "corrected_to_worked",
    changes: { noShowMark: null },
  },
  correct_to_absent: {
    eventType: "corrected_to_absent",
    changes: { noShowMark: null, cancelledBy: "pro" },
  },
};

const STATUS_EVENT_TYPES = Object.values(EFFECTS_BY_ACTION).map(
  (effects) => effects.eventType,
);

/** True if the job's present status is the result of `action`. */
export async function isLatestAction(
  db: Database,
  jobId: string,
  action: JobAction,
): Promise<boolean> {
  const latestEvent = await db
    .selectFrom("jobEvents")
    .select("type")
    .where("jobId", "=", jobId)
    .where("type", "in", STATUS_EVENT_TYPES)
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();

  return latestEvent?.type === EFFECTS_BY_ACTION[action].eventType;
}

/** Deletes the unreserved visits that `status` makes obsolete. Returns true if a further visit still needs a new time. */
async function pruneUnreservedVisits(
  tx: Transaction,
  jobId: string,
  status: JobStatus,
): Promise<boolean> {
  const visits = await selectVisits(tx.db)
    .where("jobId", "=", jobId)
    .where("needsRescheduling", "=", true)
    .execute();
  const obsoleteVisits = visits.filter(
    (visit) => visit.isFirstVisit || !isJobOpen({ status }),
  );
  for (const visit of obsoleteVisits) await deleteVisit(tx, visit);

  return obsoleteVisits.length < visits.length;
}

/** The only writer of a job's status. `job` must be locked. */
export async function transitionJob(
  tx: Transaction,
  job: Row<"jobs">,
  action: JobAction,
  actorId: string | null,
): Promise<Row<"jobs">> {
  const status = getNextJobStatus(job, action, tx.now);
  if (!status) throw createStatusError(job.status);

  const { eventType, changes, freeSlots } = EFFECTS_BY_ACTION[action];
  await freeSlots?.(tx, job.id);
  const needsRescheduling =
    job.needsRescheduling && (await pruneUnreservedVisits(tx, job.id, status));
  await recordJobEvent(tx, job.id, eventType, actorId);

  return updateJob(tx, job.id, {
    ...changes,
    ...(status === "no_show" && {
      noShowAt: tx.now,
      noShowMark: getNoShowMark(job),
    }),
    needsRescheduling,
    status,
  });
}
