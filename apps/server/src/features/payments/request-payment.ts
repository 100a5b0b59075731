import type { Bill } from "@doorstep/contract/payments";
import { getApprovalReason } from "@doorstep/domain/approvals";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { findApprovalOfTotal, requestApproval } from "./approvals";
import { changeBill } from "./change-bill";
import { completeJob } from "./complete-job";
import { issuePaymentRequest } from "./create-payment";
import { getBindingQuote } from "./get-bill";

/** Completes the job and requests its total, or first its approval. A repeated call changes nothing. */
export function requestPayment(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  expectedTotalCents: number | undefined,
): Promise<Bill> {
  return changeBill(context, actor, jobId, async (tx, job, payment) => {
    if (payment) return;

    const totals = await completeJob(tx, job, actor.id, expectedTotalCents);
    const reason = getApprovalReason(
      totals.subtotalCents,
      getBindingQuote(job),
    );
    const approval = await findApprovalOfTotal(tx, jobId, totals.totalCents);

    if (!reason || approval?.status === "approved") {
      await issuePaymentRequest(tx, job, totals, actor.id);
    } else if (!approval) {
      await requestApproval(tx, jobId, { ...totals, reason }, actor.id);
    }
  });
}
