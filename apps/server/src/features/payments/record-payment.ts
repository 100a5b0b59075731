import { ApiError } from "@doorstep/contract/api-error";
import type { Bill, RecordPaymentInput } from "@doorstep/contract/payments";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { changeBill } from "./change-bill";
import { completeJob } from "./complete-job";
import { createPayment } from "./create-payment";
import { markPaymentSucceeded } from "./payment-outcomes";

/** Settles an own client's job, and completes it first if it is in progress. A repeated call changes nothing. */
export function recordPayment(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  { method, expectedTotalCents }: RecordPaymentInput,
): Promise<Bill> {
  return changeBill(
    context,
    actor,
    jobId,
    async (tx, job, requestedPayment) => {
      if (job.offerId !== null) throw new ApiError("payment_not_recordable");
      if (job.status === "paid") return;

      const totals = await completeJob(tx, job, actor.id, expectedTotalCents);
      const payment =
        requestedPayment ?? (await createPayment(tx, job, totals));

      await markPaymentSucceeded(tx, payment, method, actor.id);
    },
  );
}
