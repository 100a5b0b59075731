import { ApiError } from "@doorstep/contract/api-error";
import type { Bill } from "@doorstep/contract/payments";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { DAY_MS, addMilliseconds } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { flagSupport } from "../support/support-flags";
import { getNextPollTime } from "./attempts";
import { changeBill } from "./change-bill";
import { markPaymentRefunded } from "./payment-outcomes";
import { updatePayment } from "./payments";
import { callProvider } from "./provider";
import { settleAttempt } from "./settle-attempt";

const REFUND_ESCALATION_DELAY_MS = DAY_MS;

/** Refunds in full. A card payment stays `succeeded` until the provider confirms. A repeated call changes nothing. */
export function refundPayment(
  context: Context,
  owner: ProfessionalActor,
  jobId: string,
): Promise<Bill> {
  return changeBill(context, owner, jobId, async (tx, _job, payment) => {
    if (payment?.status === "refunded" || payment?.refundRequestedAt) return;
    if (payment?.status !== "succeeded")
      throw new ApiError("payment_not_refundable");

    await updatePayment(tx, payment, { refundRequestedAt: tx.now });
    if (payment.method !== "card")
      return markPaymentRefunded(tx, payment, owner.id);

    await tx.db
      .updateTable("paymentAttempts")
      .set({ nextPollAt: getNextPollTime(tx.now) })
      .where("paymentId", "=", payment.id)
      .where("status", "=", "succeeded")
      .execute();
    tx.publishEvent("payment.refund_requested", { paymentId: payment.id });
  });
}

/** Sends a requested refund to the provider, and flags support once it is overdue. */
export async function sendRefund(
  context: Context,
  paymentId: string,
): Promise<void> {
  const refund = await context.db
    .selectFrom("payments")
    .innerJoin("paymentAttempts", "paymentAttempts.paymentId", "payments.id")
    .select(["paymentAttempts.id as attemptId", "jobId", "refundRequestedAt"])
    .where("payments.id", "=", paymentId)
    .where("payments.status", "=", "succeeded")
    .where("paymentAttempts.status", "=", "succeeded")
    .executeTakeFirst();
  if (!refund?.refundRequestedAt) return;

  const state = await callProvider(context, (provider) =>
    provider.refundPayment(refund.attemptId),
  );
  if (state !== "no_reply" && state.status === "refunded")
    return settleAttempt(context, state);

  const escalationTime = addMilliseconds(
    refund.refundRequestedAt,
    REFUND_ESCALATION_DELAY_MS,
  );
  if (escalationTime <= context.ports.clock.getNow())
    await runTransaction(context, (tx) =>
      flagSupport(tx, refund.jobId, "refund_unconfirmed"),
    );
}
