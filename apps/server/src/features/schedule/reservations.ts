/** Every write here requires the lock of the reservation's job. */
import { getFirstReminderTime } from "@doorstep/domain/reminders";
import type { NewRow, RowUpdate } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { ClaimedSlot } from "./claim-slot";

function buildBooking(
  slot: ClaimedSlot,
  now: Date,
): Omit<NewRow<"reservations">, "jobId"> {
  return {
    userId: slot.assigneeId,
    startAt: slot.slotStart,
    endAt: slot.slotEnd,
    nextReminderAt: getFirstReminderTime(slot.slotStart, now),
  };
}

/** Without `visit`, the reservation is the job's first visit and gets a new id. */
export async function reserveSlot(
  tx: Transaction,
  jobId: string,
  slot: ClaimedSlot,
  visit?: { id: string; isFirstVisit: boolean; revision?: number },
): Promise<void> {
  await tx.db
    .insertInto("reservations")
    .values({ ...buildBooking(slot, tx.now), ...visit, jobId })
    .execute();
}

/** Keeps the reservation's id, increments its revision and restarts its reminders. */
export async function moveReservation(
  tx: Transaction,
  reservationId: string,
  slot: ClaimedSlot,
): Promise<void> {
  await tx.db
    .updateTable("reservations")
    .set(buildBooking(slot, tx.now))
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .where("id", "=", reservationId)
    .execute();
}

/** Changes of time go through `moveReservation`. */
export async function updateReservation(
  tx: Transaction,
  reservationId: string,
  changes: Pick<RowUpdate<"reservations">, "userId" | "nextReminderAt">,
): Promise<void> {
  await tx.db
    .updateTable("reservations")
    .set(changes)
    .where("id", "=", reservationId)
    .execute();
}

/** Frees every slot of a job that did not take place. */
export async function deleteReservations(
  tx: Transaction,
  jobId: string,
): Promise<void> {
  await tx.db.deleteFrom("reservations").where("jobId", "=", jobId).execute();
}

/** Frees the time that a finished job has not used. Time already worked stays in the calendar. */
export async function truncateReservations(
  tx: Transaction,
  jobId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("reservations")
    .where("jobId", "=", jobId)
    .where("startAt", ">=", tx.now)
    .execute();
  await tx.db
    .updateTable("reservations")
    .set((eb) => ({ endAt: tx.now, revision: eb("revision", "+", 1) }))
    .where("jobId", "=", jobId)
    .where("endAt", ">", tx.now)
    .execute();
}
