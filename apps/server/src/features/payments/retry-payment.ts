import { ApiError } from "@doorstep/contract/api-error";
import type { Bill } from "@doorstep/contract/payments";
import { getRetriesLeft } from "@doorstep/domain/billing";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { startAttempt } from "./attempts";
import { findCardToken } from "./cards";
import { changeBill } from "./change-bill";

/** Charges the client's card again. A repeated call starts nothing while an attempt is pending or has succeeded. */
export function retryPayment(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
): Promise<Bill> {
  return changeBill(context, actor, jobId, async (tx, job, payment) => {
    if (payment?.status === "pending" || payment?.status === "succeeded")
      return;

    const cardToken = await findCardToken(tx, job);
    if (
      payment?.status !== "failed" ||
      !cardToken ||
      getRetriesLeft(payment.failureCount) === 0
    ) {
      throw new ApiError("payment_not_retryable");
    }

    await startAttempt(tx, payment, cardToken);
  });
}
