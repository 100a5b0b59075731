import { addMilliseconds } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { getBusinessRow } from "../businesses/businesses";
import { findPaymentOfAttempt, updatePayment } from "./payments";
import { callProvider } from "./provider";
import { settleAttempt } from "./settle-attempt";

/** Under a minute, so that every run of the deadline processors finds the poll due. */
const POLL_DELAY_MS = 30_000;

export function getNextPollTime(now: Date): Date {
  return addMilliseconds(now, POLL_DELAY_MS);
}

/** Stores an attempt. The provider is called only after commit, so no charge can lack a record. */
export async function startAttempt(
  tx: Transaction,
  payment: Row<"payments">,
  cardToken: string,
): Promise<void> {
  await updatePayment(tx, payment, {
    status: "pending",
    cardToken,
    failureReason: null,
  });
  const attempt = await tx.db
    .insertInto("paymentAttempts")
    .values({
      paymentId: payment.id,
      createdAt: tx.now,
      nextPollAt: getNextPollTime(tx.now),
    })
    .returning("id")
    .executeTakeFirstOrThrow();

  tx.publishEvent("payment.attempt_created", { attemptId: attempt.id });
}

/** Fails an attempt whose card or payout account was deleted, unless the provider received it before. */
async function abandonAttempt(
  context: Context,
  attemptId: string,
): Promise<void> {
  const state = await callProvider(context, (provider) =>
    provider.getStatus(attemptId),
  );
  if (state === "no_reply") return;

  await settleAttempt(
    context,
    state ?? {
      attemptId,
      providerPaymentId: null,
      status: "failed",
      failureReason: "The card or the payout account is no longer on file.",
    },
  );
}

/** Sends a pending attempt to the provider. Its id is the idempotency key, so sending twice charges once. */
export async function sendAttempt(
  context: Context,
  attemptId: string,
): Promise<void> {
  const payment = await findPaymentOfAttempt(context.db, attemptId);
  if (payment?.attemptStatus !== "pending") return;

  const { amountCents, currency, cardToken } = payment;
  const { payoutAccountId: accountId } = await getBusinessRow(
    context.db,
    payment.businessId,
  );
  if (!cardToken || !accountId) return abandonAttempt(context, attemptId);

  const state = await callProvider(context, (provider) =>
    provider.createPayment({
      attemptId,
      accountId,
      amountCents,
      currency,
      cardToken,
    }),
  );
  if (state !== "no_reply") await settleAttempt(context, state);
}
