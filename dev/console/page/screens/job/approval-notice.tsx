import type { ApprovalReason } from "@doorstep/domain/approvals";
import type { VNode } from "preact";
import { ActionButton } from "../../components/action-button";
import { api } from "../../platform/api";
import { formatAmount } from "../../platform/format";
import { useBill } from "./use-bill";

const REASON_TEXTS: Record<ApprovalReason, string> = {
  above_quote: "It's well above the quote.",
  below_quote: "It's well below the quote.",
  quote_not_seen: "You booked without seeing a price.",
};

export function ApprovalNotice({ jobId }: { jobId: string }): VNode | null {
  const bill = useBill(jobId).data;
  const approval = bill?.approvals[0];

  if (approval?.status === "declined" && !bill?.payment) {
    return (
      <p class="notice neutral" role="status">
        You declined {formatAmount(approval.totalCents)}, so nothing was
        charged. The business can send a new total.
      </p>
    );
  }
  if (approval?.status !== "pending") return null;

  const answerApproval = (status: "approved" | "declined"): Promise<unknown> =>
    api.POST("/v1/client/jobs/{id}/approvals/{approvalId}", {
      params: { path: { id: jobId, approvalId: approval.id } },
      body: { status },
    });

  return (
    <div class="notice warning stack tight">
      <p>
        <strong>Approve a total of {formatAmount(approval.totalCents)}?</strong>{" "}
        {REASON_TEXTS[approval.reason]}
      </p>
      <div class="row">
        <ActionButton
          label="Approve total"
          variant="primary"
          action={() => answerApproval("approved")}
        />
        <ActionButton
          label="Decline total"
          action={() => answerApproval("declined")}
        />
      </div>
    </div>
  );
}
