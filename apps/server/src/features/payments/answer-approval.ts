import { ApiError } from "@doorstep/contract/api-error";
import type { ApprovalAnswer, Bill } from "@doorstep/contract/payments";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { createNotFoundError, type Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { grantApproval } from "./approvals";
import { changeBill } from "./change-bill";

async function declineApproval(
  tx: Transaction,
  approval: Row<"approvals">,
  clientId: string,
): Promise<void> {
  if (approval.autoApprovesAt && approval.autoApprovesAt <= tx.now)
    throw new ApiError("approval_closed");

  await tx.db
    .updateTable("approvals")
    .set({ status: "declined", answeredAt: tx.now })
    .where("id", "=", approval.id)
    .execute();
  await recordJobEvent(tx, approval.jobId, "approval_declined", clientId);
}

/** Approves or declines one exact total. Repeating the same answer changes nothing. */
export function answerApproval(
  context: Context,
  client: ClientActor,
  {
    jobId,
    approvalId,
    status,
  }: ApprovalAnswer & { jobId: string; approvalId: string },
): Promise<Bill> {
  return changeBill(context, client, jobId, async (tx, job) => {
    const approval = await tx.db
      .selectFrom("approvals")
      .selectAll()
      .where("id", "=", approvalId)
      .where("jobId", "=", jobId)
      .executeTakeFirstOrThrow(createNotFoundError);
    if (approval.status === status) return;
    if (approval.status !== "pending") throw new ApiError("approval_closed");

    if (status === "approved")
      await grantApproval(tx, job, approval, client.id);
    else await declineApproval(tx, approval, client.id);
  });
}
