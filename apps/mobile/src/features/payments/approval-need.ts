import {
  getApprovalReason,
  type ApprovalReason,
} from "@doorstep/domain/approvals";
import type { BillTotals } from "@doorstep/domain/billing";
import type { Schemas } from "../../platform/runtime";

/** Returns why the client would have to approve `totals`, or null if they need not or already have. */
export function getApprovalNeed(
  bill: Schemas["Bill"],
  { subtotalCents, totalCents }: BillTotals = bill,
): ApprovalReason | null {
  const isApproved = bill.approvals.some(
    (approval) =>
      approval.status === "approved" && approval.totalCents === totalCents,
  );

  return isApproved ? null : getApprovalReason(subtotalCents, bill.quote);
}
