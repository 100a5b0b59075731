import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import type { AttemptState } from "../../ports/payment-provider";
import { lockJob } from "../jobs/jobs";
import {
  markPaymentFailed,
  markPaymentRefunded,
  markPaymentSucceeded,
} from "./payment-outcomes";
import { findPaymentOfAttempt, updatePayment } from "./payments";

async function updatePendingAttempt(
  tx: Transaction,
  payment: Row<"payments">,
  state: AttemptState,
): Promise<void> {
  if (state.status === "pending") {
    // A report without a URL may be older than the one that had it, so it clears nothing.
    const { clientActionUrl } = state;
    if (clientActionUrl && clientActionUrl !== payment.clientActionUrl) {
      await updatePayment(tx, payment, { clientActionUrl });
      tx.publishEvent("payment.client_action_required", {
        jobId: payment.jobId,
      });
    }

    return;
  }

  await tx.db
    .updateTable("paymentAttempts")
    .set({
      status: state.status === "failed" ? "failed" : "succeeded",
      nextPollAt: null,
    })
    .where("id", "=", state.attemptId)
    .execute();
  await updatePayment(tx, payment, {
    providerPaymentId: state.providerPaymentId,
    clientActionUrl: null,
  });

  // A refund implies a success, whose own report may arrive later or never.
  if (state.status === "failed")
    await markPaymentFailed(tx, payment, state.failureReason);
  else await markPaymentSucceeded(tx, payment, "card", null);
}

/** Applies the provider's state of an attempt. A state only moves forward, so late and repeated reports change nothing. */
export async function settleAttempt(
  context: Context,
  state: AttemptState,
): Promise<void> {
  const unlockedPayment = await findPaymentOfAttempt(
    context.db,
    state.attemptId,
  );
  if (!unlockedPayment) return;

  await runTransaction(context, async (tx) => {
    await lockJob(tx, unlockedPayment.jobId);
    const payment = await findPaymentOfAttempt(tx.db, state.attemptId);
    if (!payment || payment.attemptStatus === "failed") return;

    if (payment.attemptStatus === "pending")
      await updatePendingAttempt(tx, payment, state);
    if (state.status === "refunded" && payment.status !== "refunded")
      await markPaymentRefunded(tx, payment, null);
  });
}
