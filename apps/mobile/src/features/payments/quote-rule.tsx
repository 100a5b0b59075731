import {
  AUTO_APPROVAL_HOURS,
  getPreapprovedRange,
  type ApprovalReason,
} from "@doorstep/domain/approvals";
import type { BillTotals } from "@doorstep/domain/billing";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useMoneyFormat } from "../../platform/format/use-format";
import { DetailLine } from "../../ui/detail-line";
import { Notice } from "../../ui/notice";
import { getApprovalNeed } from "./approval-need";
import type { BillProps } from "./use-bill";

/** Says what the 50% rule means for `totals`. */
export function QuoteRule({
  job,
  bill,
  totals,
}: BillProps & { totals: BillTotals }): ReactNode {
  const { formatMoney, formatMoneyRange } = useMoneyFormat();
  if (!bill.quote) return null;

  const { minCents, maxCents } = getPreapprovedRange(bill.quote);
  const taxSuffix = bill.taxRatePpm > 0 ? " before tax" : "";
  const reason = getApprovalNeed(bill, totals);
  const isEmptyBill = reason === "below_quote" && totals.subtotalCents <= 0;

  if (!reason || isEmptyBill) {
    return (
      <DetailLine
        icon={ShieldCheck}
        text={`${formatMoneyRange(minCents, maxCents)}${taxSuffix} needs no approval`}
      />
    );
  }

  const messages: Record<ApprovalReason, string> = {
    above_quote: `It's over ${formatMoney(maxCents)}${taxSuffix}, which is 50% above your quote.`,
    below_quote: `It's under ${formatMoney(minCents)}${taxSuffix}. With no answer in ${AUTO_APPROVAL_HOURS} hours, it counts as approved.`,
    quote_not_seen: "They booked without seeing your price.",
  };

  return (
    <Notice
      tone={reason === "above_quote" ? "warning" : "primary"}
      title={`${job.clientName} will need to approve the total`}
      message={messages[reason]}
    />
  );
}
