import { ApiError } from "@doorstep/contract/api-error";
import type { Bill } from "@doorstep/contract/payments";
import { canChargeCard, isPaymentOpen } from "@doorstep/domain/billing";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { startAttempt } from "./attempts";
import { saveCardToken } from "./cards";
import { changeBill } from "./change-bill";

async function chargeCard(
  tx: Transaction,
  payment: Row<"payments">,
  cardToken: string,
): Promise<void> {
  if (!canChargeCard(payment, cardToken))
    throw new ApiError("new_card_required", { field: "cardToken" });

  await saveCardToken(tx, payment.jobId, cardToken);
  await startAttempt(tx, payment, cardToken);
}

/** Charges `cardToken` for a requested or failed payment. In any other status it starts nothing. */
export function payJob(
  context: Context,
  client: ClientActor,
  jobId: string,
  cardToken: string,
): Promise<Bill> {
  return changeBill(context, client, jobId, async (tx, _job, payment) => {
    if (!payment) throw new ApiError("payment_not_requested");

    if (isPaymentOpen(payment.status)) await chargeCard(tx, payment, cardToken);
  });
}

/** Sets the card for the job's next charge, which starts at once if a payment is open. */
export function setJobCard(
  context: Context,
  client: ClientActor,
  jobId: string,
  cardToken: string,
): Promise<Bill> {
  return changeBill(context, client, jobId, async (tx, job, payment) => {
    if (job.status === "paid" || job.status === "cancelled") return;

    if (payment && isPaymentOpen(payment.status))
      await chargeCard(tx, payment, cardToken);
    else await saveCardToken(tx, jobId, cardToken);
  });
}
