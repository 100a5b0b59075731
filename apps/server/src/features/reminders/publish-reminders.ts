import {
  getDueReminder,
  getNextReminderTime,
} from "@doorstep/domain/reminders";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { updateJob } from "../jobs/jobs";
import { updateReservation } from "../schedule/reservations";

type DueReservation = Row<"reservations"> & Pick<Row<"jobs">, "status">;

/** Locks each reservation together with its job. */
function lockDueReservations(tx: Transaction): Promise<DueReservation[]> {
  return tx.db
    .selectFrom("jobs")
    .innerJoin("reservations", "reservations.jobId", "jobs.id")
    .selectAll("reservations")
    .select("jobs.status")
    .where("nextReminderAt", "<=", tx.now)
    .orderBy("nextReminderAt")
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

async function publishReminder(
  tx: Transaction,
  reservation: DueReservation,
): Promise<void> {
  const { id, jobId, startAt, revision, isFirstVisit, status } = reservation;
  await updateReservation(tx, id, {
    nextReminderAt: getNextReminderTime(startAt, tx.now),
  });

  const hoursBefore = getDueReminder(startAt, tx.now);
  const hasVisitBegun = isFirstVisit && status !== "booked";
  if (!hoursBefore || hasVisitBegun) return;

  tx.publishEvent("reminder.due", { reservationId: id, revision, hoursBefore });
  if (isFirstVisit) await updateJob(tx, jobId, { reminderSent: true });
}

export function publishDueReminders(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const reservations = await lockDueReservations(tx);
    for (const reservation of reservations)
      await publishReminder(tx, reservation);

    return reservations.length;
  });
}
