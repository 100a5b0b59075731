import { ApiError } from "@doorstep/contract/api-error";
import type { Bill } from "@doorstep/contract/payments";
import { isPaymentOpen } from "@doorstep/domain/billing";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { supersedeOutdatedApproval } from "./approvals";
import { changeBill } from "./change-bill";
import { findPayment, updatePayment } from "./payments";

const NOTHING_DUE_CENTS = 0;

async function markPaymentWithdrawn(
  tx: Transaction,
  payment: Row<"payments">,
  actorId: string | null,
): Promise<void> {
  await updatePayment(tx, payment, { withdrawnAt: tx.now });
  await recordJobEvent(tx, payment.jobId, "payment_withdrawn", actorId);
}

/** Withdraws a requested or failed payment, which unfreezes the line items. A repeated call changes nothing. */
export function withdrawPayment(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
): Promise<Bill> {
  return changeBill(context, actor, jobId, async (tx, _job, payment) => {
    if (!payment) return;
    if (!isPaymentOpen(payment.status))
      throw new ApiError("payment_not_withdrawable");

    await markPaymentWithdrawn(tx, payment, actor.id);
  });
}

/** Withdraws what marketplace clients are still asked to approve or pay. Without a payout account, every charge would fail. */
export async function withdrawUnpaidBills(
  tx: Transaction,
  businessId: string,
): Promise<void> {
  const unpaidJobs = await tx.db
    .selectFrom("jobs")
    .select("id")
    .where("businessId", "=", businessId)
    .where("status", "=", "completed")
    .where("offerId", "is not", null)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  for (const job of unpaidJobs) {
    await supersedeOutdatedApproval(tx, job.id, NOTHING_DUE_CENTS);

    const payment = await findPayment(tx.db, job.id);
    if (payment && isPaymentOpen(payment.status))
      await markPaymentWithdrawn(tx, payment, null);
  }
}
