import { isPaymentOpen, type PaymentStatus } from "@doorstep/domain/billing";
import {
  getInvoiceFilename,
  getInvoiceKind,
} from "@doorstep/domain/invoice-names";
import type { VNode } from "preact";
import { buildIdParams, readBody, type Schemas } from "../../../../api-client";
import { ActionButton } from "../../components/action-button";
import { CardField } from "../../components/card-field";
import { Form, type FieldReader } from "../../components/form";
import { api, saveFile } from "../../platform/api";
import { formatAmount } from "../../platform/format";

const NOTICES: Record<PaymentStatus, { text: string; tone: string }> = {
  requested: { text: "Payment is due.", tone: "warning" },
  pending: { text: "Your payment is being processed.", tone: "info" },
  succeeded: { text: "Paid in full. Thank you!", tone: "success" },
  failed: { text: "The payment failed.", tone: "danger" },
  refunded: { text: "Refunded in full.", tone: "neutral" },
};

export function PaymentSection({
  payment,
}: {
  payment: Schemas["Payment"];
}): VNode {
  const { status, invoiceNumber } = payment;
  const params = buildIdParams(payment.jobId);

  function payBill(readField: FieldReader): Promise<unknown> {
    const body = { cardToken: readField("cardToken") };

    return api.POST("/v1/client/jobs/{id}/pay", { ...params, body });
  }

  async function downloadInvoice(filename: string): Promise<void> {
    const content = await readBody(
      api.GET("/v1/client/jobs/{id}/invoice", { ...params, parseAs: "blob" }),
    );
    saveFile(content, filename);
  }

  return (
    <>
      <p class={`notice ${NOTICES[status].tone}`} role="status">
        {payment.needsClientAction
          ? "Your bank wants you to confirm this payment."
          : NOTICES[status].text}{" "}
        {status === "failed" && payment.failureReason}
      </p>
      {isPaymentOpen(status) && (
        <Form
          submitLabel={`Pay ${formatAmount(payment.amountCents)}`}
          onSubmit={payBill}
        >
          <CardField />
        </Form>
      )}
      {invoiceNumber !== null && (
        <ActionButton
          label={`Download ${getInvoiceKind(status)}`}
          action={() =>
            downloadInvoice(getInvoiceFilename(status, invoiceNumber))
          }
        />
      )}
    </>
  );
}
