import { getInitialConfirmation } from "@doorstep/domain/confirmation";
import type { NewRow } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { ClaimedSlot } from "../schedule/claim-slot";
import { reserveSlot } from "../schedule/reservations";
import { insertUnreservedVisit } from "../schedule/visits";
import { recordJobEvent } from "./job-events";

export type JobDetails = Omit<
  NewRow<"jobs">,
  keyof ClaimedSlot | "status" | "confirmation" | "createdAt"
>;

/** Books a job into `slot` and returns its id. With `needsRescheduling`, the job reserves no time. */
export async function createJob(
  tx: Transaction,
  details: JobDetails,
  slot: ClaimedSlot,
  actorId: string | null,
): Promise<string> {
  const confirmation = getInitialConfirmation({ ...details, ...slot }, tx.now);
  const job = await tx.db
    .insertInto("jobs")
    .values({ ...details, ...slot, confirmation, createdAt: tx.now })
    .returning("id")
    .executeTakeFirstOrThrow();

  if (details.needsRescheduling) {
    await insertUnreservedVisit(tx, {
      jobId: job.id,
      startAt: slot.slotStart,
      endAt: slot.slotEnd,
    });
  } else {
    await reserveSlot(tx, job.id, slot);
  }
  await recordJobEvent(tx, job.id, "booked", actorId);

  return job.id;
}
