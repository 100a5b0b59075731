import { PAYMENT_METHOD_LABELS } from "@doorstep/domain/billing";
import type { ReactNode } from "react";
import { formatCount } from "../../platform/format/count";
import type { Schemas } from "../../platform/runtime";
import { Notice, type NoticeProps } from "../../ui/notice";

interface PaymentProps {
  job: Schemas["Job"];
  payment: Schemas["Payment"];
}

function describeRetries({
  job,
  payment: { retriesLeft },
}: PaymentProps): string {
  if (retriesLeft === 0)
    return `Support has been told. ${job.clientName} can still pay with a new card.`;

  return `${formatCount(retriesLeft, "retry", "retries")} left`;
}

function describePayment({ job, payment }: PaymentProps): NoticeProps {
  switch (payment.status) {
    case "requested":
      return { tone: "primary", title: `Waiting for ${job.clientName} to pay` };
    case "pending":
      return {
        tone: "primary",
        title: payment.needsClientAction
          ? `Waiting for ${job.clientName} to confirm with their bank`
          : `Charging ${job.clientName}'s card`,
        message: "You'll be told when it goes through.",
      };
    case "failed":
      return {
        tone: "danger",
        title: payment.failureReason ?? "The card couldn't be charged.",
        message: describeRetries({ job, payment }),
      };
    case "succeeded":
      return payment.refundRequestedAt
        ? { tone: "primary", title: "Refund in progress" }
        : {
            tone: "success",
            title: `Paid by ${PAYMENT_METHOD_LABELS[payment.method].toLowerCase()}`,
          };
    case "refunded":
      return { tone: "muted", title: "Refunded in full" };
  }
}

export function PaymentNotice(props: PaymentProps): ReactNode {
  return <Notice {...describePayment(props)} />;
}
