import { isPaymentOpen } from "@doorstep/domain/billing";
import {
  getInvoiceFilename,
  getInvoiceKind,
} from "@doorstep/domain/invoice-names";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useShareDownload } from "../../components/use-share-download";
import { useIsOwner } from "../../platform/account";
import { useMoneyFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { BillActionButton } from "./bill-action-button";

function ShareInvoiceButton({
  payment: { jobId, status },
  invoiceNumber,
}: {
  payment: Schemas["Payment"];
  invoiceNumber: number;
}): ReactNode {
  const sharing = useShareDownload(
    {
      name: getInvoiceFilename(status, invoiceNumber),
      mimeType: "application/pdf",
    },
    (http) =>
      http.GET("/v1/jobs/{id}/invoice", {
        params: { path: { id: jobId } },
        parseAs: "arrayBuffer",
      }),
  );

  return (
    <MutationButton
      label={`Share ${getInvoiceKind(status)}`}
      icon={Share}
      variant="secondary"
      mutation={sharing}
      onPress={sharing.mutate}
    />
  );
}

/** What can be done with a payment besides the job's next step. */
export function PaymentActions({
  job,
  payment,
}: {
  job: Schemas["Job"];
  payment: Schemas["Payment"];
}): ReactNode {
  const amount = useMoneyFormat().formatExactMoney(payment.amountCents);
  const canRefund =
    useIsOwner() &&
    payment.status === "succeeded" &&
    !payment.refundRequestedAt;

  return (
    <>
      {payment.invoiceNumber !== null && (
        <ShareInvoiceButton
          payment={payment}
          invoiceNumber={payment.invoiceNumber}
        />
      )}
      {isPaymentOpen(payment.status) && (
        <BillActionButton
          jobId={job.id}
          action="withdraw"
          label="Withdraw request"
          variant="danger"
          confirmation={{
            title: "Withdraw the payment request?",
            message:
              "You can then correct the line items and request payment again. The invoice keeps its number.",
            confirmLabel: "Yes, withdraw it",
          }}
        />
      )}
      {canRefund && (
        <BillActionButton
          jobId={job.id}
          action="refund"
          label="Refund"
          variant="danger"
          confirmation={{
            title: "Refund in full?",
            message:
              payment.method === "card"
                ? `${amount} goes back to ${job.clientName}'s card. This can't be undone.`
                : `This records the refund and can't be undone. Pay ${job.clientName} back yourself.`,
            confirmLabel: `Refund ${amount}`,
          }}
        />
      )}
    </>
  );
}
