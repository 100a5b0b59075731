/** A visit is a row of `reservations` or, while it holds no slot, of `unreserved_visits`. Writes require the job's lock. */
import type { Expression } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { NewRow, Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { ClaimedSlot } from "./claim-slot";
import {
  moveReservation,
  reserveSlot,
  updateReservation,
} from "./reservations";

export interface Visit extends Row<"unreservedVisits"> {
  needsRescheduling: boolean;
}

const VISIT_COLUMNS = [
  "id",
  "jobId",
  "startAt",
  "endAt",
  "isFirstVisit",
  "revision",
] as const;

/** Selects reserved and unreserved visits, earliest first. Callers add filters. */
export function selectVisits(db: Database) {
  const reservedVisits = db
    .selectFrom("reservations")
    .select(VISIT_COLUMNS)
    .select((eb) => eb.lit<boolean>(false).as("needsRescheduling"));
  const unreservedVisits = db
    .selectFrom("unreservedVisits")
    .select(VISIT_COLUMNS)
    .select((eb) => eb.lit<boolean>(true).as("needsRescheduling"));

  return db
    .selectFrom(reservedVisits.unionAll(unreservedVisits).as("visits"))
    .selectAll()
    .orderBy("startAt");
}

export function selectFurtherVisits(
  db: Database,
  jobId: string | Expression<string>,
) {
  return selectVisits(db)
    .where("jobId", "=", jobId)
    .where("isFirstVisit", "=", false);
}

export async function deleteVisit(
  tx: Transaction,
  visit: Visit,
): Promise<void> {
  await tx.db
    .deleteFrom(visit.needsRescheduling ? "unreservedVisits" : "reservations")
    .where("id", "=", visit.id)
    .execute();
}

/** Gives `visit` the slot, whether or not it holds one now. It keeps its id. */
export async function moveVisit(
  tx: Transaction,
  visit: Visit,
  slot: ClaimedSlot,
): Promise<void> {
  if (!visit.needsRescheduling) return moveReservation(tx, visit.id, slot);

  await deleteVisit(tx, visit);
  await reserveSlot(tx, visit.jobId, slot, {
    id: visit.id,
    isFirstVisit: visit.isFirstVisit,
    revision: visit.revision + 1,
  });
}

/** Reserves the visit's present time for `assigneeId`, who must be locked and free at that time. */
export function transferVisit(
  tx: Transaction,
  visit: Visit,
  assigneeId: string,
): Promise<void> {
  return visit.needsRescheduling
    ? moveVisit(tx, visit, {
        assigneeId,
        slotStart: visit.startAt,
        slotEnd: visit.endAt,
      })
    : updateReservation(tx, visit.id, { userId: assigneeId });
}

export async function insertUnreservedVisit(
  tx: Transaction,
  visit: NewRow<"unreservedVisits">,
): Promise<void> {
  await tx.db.insertInto("unreservedVisits").values(visit).execute();
}

/** Frees the visit's slot and keeps the visit, so that it can be given a new time or person. */
export async function unreserveVisit(
  tx: Transaction,
  visit: Visit,
): Promise<void> {
  const { needsRescheduling, ...columns } = visit;
  if (needsRescheduling) return;

  await deleteVisit(tx, visit);
  await insertUnreservedVisit(tx, columns);
}
