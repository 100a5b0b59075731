import type { VisitInput } from "@doorstep/contract/visits";
import { MINUTE_MS } from "@doorstep/domain/time";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { claimSlot, type ClaimedSlot } from "../schedule/claim-slot";
import {
  selectFurtherVisits,
  selectVisits,
  type Visit,
} from "../schedule/visits";

/** A booked job always has its first visit, reserved or not. */
export function getFirstVisit(db: Database, jobId: string): Promise<Visit> {
  return selectVisits(db)
    .where("jobId", "=", jobId)
    .where("isFirstVisit", "=", true)
    .executeTakeFirstOrThrow();
}

export function findFurtherVisit(
  db: Database,
  jobId: string,
  visitId: string,
): Promise<Visit | undefined> {
  return selectFurtherVisits(db, jobId)
    .where("id", "=", visitId)
    .executeTakeFirst();
}

/** Returns the length of `visit` or, for a visit that does not exist yet, of the job's slot. */
export function getVisitMinutes(
  job: Row<"jobs">,
  visit: Visit | undefined,
): number {
  const { startAt, endAt } = visit ?? {
    startAt: job.slotStart,
    endAt: job.slotEnd,
  };

  return (endAt.getTime() - startAt.getTime()) / MINUTE_MS;
}

export function hasSameStart(visit: Visit, slot: ClaimedSlot): boolean {
  return visit.startAt.getTime() === slot.slotStart.getTime();
}

export function hasSameTime(visit: Visit, slot: ClaimedSlot): boolean {
  return (
    hasSameStart(visit, slot) &&
    visit.endAt.getTime() === slot.slotEnd.getTime()
  );
}

/** Claims a slot for `visit`, whose present time does not block it. */
export function claimVisitSlot(
  tx: Transaction,
  job: Row<"jobs">,
  visit: Visit | undefined,
  input: VisitInput & { assigneeId?: string },
): Promise<ClaimedSlot> {
  return claimSlot(tx, {
    businessId: job.businessId,
    trade: job.trade,
    presentAssigneeId: job.assigneeId,
    assigneeId: input.assigneeId ?? job.assigneeId,
    slotStart: input.slotStart,
    durationMinutes: input.durationMinutes ?? getVisitMinutes(job, visit),
    ignoredReservationId: visit?.id,
  });
}
