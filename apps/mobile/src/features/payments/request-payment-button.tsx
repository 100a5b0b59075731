import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useMoneyFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { getApprovalNeed } from "./approval-need";
import { useSetBill, type BillProps } from "./use-bill";

export function getRequestLabel(job: Schemas["Job"]): string {
  return job.status === "completed"
    ? "Request payment"
    : "Complete and request payment";
}

function describeRequest({ job, bill }: BillProps): string {
  if (job.offerId === null)
    return `This issues the invoice. Record the payment when ${job.clientName} pays you.`;

  return getApprovalNeed(bill)
    ? `${job.clientName} gets the total in your chat, and is charged once it's approved.`
    : `${job.clientName}'s card is charged now. With no card on file, they're asked to pay.`;
}

export function RequestPaymentButton({ job, bill }: BillProps): ReactNode {
  const mutation = useApi().useMutation("post", "/v1/jobs/{id}/complete", {
    onSuccess: useSetBill(),
  });
  const total = useMoneyFormat().formatExactMoney(bill.totalCents);
  const zeroTotalReason =
    bill.lineItems.length === 0
      ? "Add a line item first"
      : "The total must be above zero";

  return (
    <MutationButton
      mutation={mutation}
      onPress={() =>
        mutation.mutate({
          params: {
            path: { id: job.id },
            query: { expectedTotalCents: bill.totalCents },
          },
        })
      }
      label={getRequestLabel(job)}
      blockedBy={bill.totalCents > 0 ? undefined : zeroTotalReason}
      confirmation={{
        title: "Request payment?",
        message: describeRequest({ job, bill }),
        confirmLabel: getApprovalNeed(bill)
          ? `Request approval of ${total}`
          : `Request ${total}`,
        isDestructive: false,
      }}
    />
  );
}
