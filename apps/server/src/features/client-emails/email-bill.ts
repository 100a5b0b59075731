import type { JobEventType } from "@doorstep/domain/job-events";
import type { Context } from "../../platform/context";
import type { PaymentStatus } from "../../platform/database/tables.generated";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { renderInvoice } from "../invoices/render-invoice";
import { findJobOverview } from "../jobs/job-overview";
import { findPayment } from "../payments/payments";
import { buildBillContent } from "./email-content";
import { sendClientEmail } from "./send-client-email";

type BillKind = "invoice" | "receipt";

const BILL_KIND_BY_EVENT: Partial<Record<JobEventType, BillKind>> = {
  payment_requested: "invoice",
  payment_failed: "invoice",
  paid: "receipt",
};

/** A pending charge has no entry, so a card that is charged at once leads to the receipt alone. */
const BILL_KIND_BY_STATUS: Partial<Record<PaymentStatus, BillKind>> = {
  requested: "invoice",
  failed: "invoice",
  succeeded: "receipt",
};

/** E-mails the invoice and the receipt, each once per payment and only while it is current. */
export async function emailBill(
  context: Context,
  { jobId, type, eventId }: DomainEvent<"job.event_recorded">,
): Promise<void> {
  const billKind = BILL_KIND_BY_EVENT[type];
  const payment = billKind && (await findPayment(context.db, jobId));
  if (!payment || BILL_KIND_BY_STATUS[payment.status] !== billKind) return;

  const job = await findJobOverview(context.db, jobId);
  const pdf = await renderInvoice(context, jobId);
  if (!job || !pdf) return;

  const content = buildBillContent(job, payment, pdf, context.settings.locale);

  await sendClientEmail(context, job, content, {
    deduplicationKey: `${billKind}:${payment.id}`,
    eventId,
  });
}
