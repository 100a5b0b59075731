/** The changes that end a charge or a refund. The payment's job must be locked. */
import { getRetriesLeft } from "@doorstep/domain/billing";
import type { Row } from "../../platform/database/rows";
import type { PaymentMethod } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { lockJob } from "../jobs/jobs";
import { transitionJob } from "../jobs/transition-job";
import { flagSupport } from "../support/support-flags";
import { updatePayment } from "./payments";

export async function markPaymentSucceeded(
  tx: Transaction,
  payment: Row<"payments">,
  method: PaymentMethod,
  actorId: string | null,
): Promise<void> {
  await updatePayment(tx, payment, {
    status: "succeeded",
    method,
    paidAt: tx.now,
  });
  // The job's withdrawn payments hold tokens too.
  await tx.db
    .updateTable("payments")
    .set({ cardToken: null })
    .where("jobId", "=", payment.jobId)
    .execute();

  await transitionJob(tx, await lockJob(tx, payment.jobId), "settle", actorId);
}

export async function markPaymentFailed(
  tx: Transaction,
  payment: Row<"payments">,
  failureReason: string,
): Promise<void> {
  const failureCount = payment.failureCount + 1;
  await updatePayment(tx, payment, {
    status: "failed",
    failureCount,
    failureReason,
  });
  await recordJobEvent(tx, payment.jobId, "payment_failed", null);

  if (getRetriesLeft(failureCount) === 0)
    await flagSupport(tx, payment.jobId, "payment_failed");
}

export async function markPaymentRefunded(
  tx: Transaction,
  payment: Row<"payments">,
  actorId: string | null,
): Promise<void> {
  await updatePayment(tx, payment, { status: "refunded", refundedAt: tx.now });
  await tx.db
    .updateTable("paymentAttempts")
    .set({ nextPollAt: null })
    .where("paymentId", "=", payment.id)
    .execute();

  await recordJobEvent(tx, payment.jobId, "refunded", actorId);
}
