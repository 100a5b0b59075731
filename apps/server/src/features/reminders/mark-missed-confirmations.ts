import { CONFIRMATION_WARNING_LEAD_MS } from "@doorstep/domain/confirmation";
import { addMilliseconds } from "@doorstep/domain/time";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { updateJob } from "../jobs/jobs";
import { HAS_RESERVED_SLOT } from "../jobs/reserved-slot";

/** Omits jobs without a reservation, whose clients get no reminder, and jobs whose slot has begun. */
function lockUnconfirmedJobs(tx: Transaction): Promise<{ id: string }[]> {
  return tx.db
    .selectFrom("jobs")
    .select("id")
    .where("status", "=", sql.lit("booked"))
    .where("confirmation", "=", sql.lit("pending"))
    .where(HAS_RESERVED_SLOT)
    .where("slotStart", ">", tx.now)
    .where(
      "slotStart",
      "<=",
      addMilliseconds(tx.now, CONFIRMATION_WARNING_LEAD_MS),
    )
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

/** Records `confirmation_missed`, which warns the professional. The job stays booked. */
export function markMissedConfirmations(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const jobs = await lockUnconfirmedJobs(tx);
    for (const job of jobs) {
      await updateJob(tx, job.id, { confirmation: "missed" });
      await recordJobEvent(tx, job.id, "confirmation_missed", null);
    }

    return jobs.length;
  });
}
