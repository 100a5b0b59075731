import {
  getAutoApprovalTime,
  type ApprovalReason,
} from "@doorstep/domain/approvals";
import type { BillTotals } from "@doorstep/domain/billing";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { recordJobEvent } from "../jobs/job-events";
import { issuePaymentRequest } from "./create-payment";

/** Finds the pending or granted approval of exactly `totalCents`. */
export function findApprovalOfTotal(
  tx: Transaction,
  jobId: string,
  totalCents: number,
): Promise<Row<"approvals"> | undefined> {
  return tx.db
    .selectFrom("approvals")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("totalCents", "=", totalCents)
    .where("status", "in", ["pending", "approved"])
    .executeTakeFirst();
}

export async function requestApproval(
  tx: Transaction,
  jobId: string,
  { totalCents, taxCents, reason }: BillTotals & { reason: ApprovalReason },
  actorId: string,
): Promise<void> {
  const jobEventId = await recordJobEvent(
    tx,
    jobId,
    "approval_requested",
    actorId,
  );

  await tx.db
    .insertInto("approvals")
    .values({
      jobId,
      jobEventId,
      reason,
      totalCents,
      taxCents,
      autoApprovesAt: getAutoApprovalTime(reason, tx.now),
    })
    .execute();
}

/** Grants a pending approval and requests its total. `clientId` is null when its deadline granted it. */
export async function grantApproval(
  tx: Transaction,
  job: Row<"jobs">,
  approval: Row<"approvals">,
  clientId: string | null,
): Promise<void> {
  await tx.db
    .updateTable("approvals")
    .set({ status: "approved", answeredAt: clientId ? tx.now : null })
    .where("id", "=", approval.id)
    .execute();
  await recordJobEvent(tx, job.id, "approval_granted", clientId);

  await issuePaymentRequest(tx, job, approval, null);
}

/** Closes the job's pending approval unless it is for `totalCents`. */
export async function supersedeOutdatedApproval(
  tx: Transaction,
  jobId: string,
  totalCents: number,
): Promise<void> {
  await tx.db
    .updateTable("approvals")
    .set({ status: "superseded" })
    .where("jobId", "=", jobId)
    .where("status", "=", "pending")
    .where("totalCents", "<>", totalCents)
    .execute();
}
