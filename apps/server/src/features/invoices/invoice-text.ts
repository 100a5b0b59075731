import type { LineItem } from "@doorstep/contract/payments";
import { PAYMENT_METHOD_LABELS } from "@doorstep/domain/billing";
import {
  formatInvoiceNumber,
  getInvoiceKind,
} from "@doorstep/domain/invoice-names";
import { multiplyCents } from "@doorstep/domain/money";
import { formatExactMoney, formatTaxRate } from "@doorstep/domain/money-format";
import { compact, upperFirst } from "es-toolkit";
import type { Row } from "../../platform/database/rows";

interface LabeledValue {
  label: string;
  value: string;
}

export interface InvoiceLine {
  label: string;
  qty: string;
  unitPrice: string;
  amount: string;
}

/** Everything that an invoice says, formatted for print. */
export interface InvoiceText {
  title: string;
  number: string;
  businessName: string;
  businessPlace: string;
  clientName: string;
  clientAddress: string;
  jobTitle: string;
  details: LabeledValue[];
  lines: InvoiceLine[];
  subtotals: LabeledValue[];
  total: LabeledValue;
  note: string;
}

interface InvoiceSource {
  business: Row<"businesses">;
  job: Row<"jobs">;
  payment: Row<"payments">;
  invoiceNumber: number;
  lineItems: LineItem[];
  locale: string;
}

function listDetails({
  business,
  job,
  payment,
  locale,
}: InvoiceSource): LabeledValue[] {
  const dateFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: "long",
    timeZone: business.timeZone,
  });
  const { requestedAt, paidAt, refundedAt, method } = payment;

  return compact([
    { label: "Job date", value: dateFormat.format(job.slotStart) },
    { label: "Issued", value: dateFormat.format(requestedAt) },
    paidAt && { label: "Paid", value: dateFormat.format(paidAt) },
    paidAt && { label: "Paid by", value: PAYMENT_METHOD_LABELS[method] },
    refundedAt && { label: "Refunded", value: dateFormat.format(refundedAt) },
  ]);
}

function getClosingText({ job, payment }: InvoiceSource): {
  totalLabel: string;
  note: string;
} {
  if (payment.refundedAt)
    return {
      totalLabel: "Total refunded",
      note: "This payment was refunded in full.",
    };
  if (payment.paidAt)
    return {
      totalLabel: "Total paid",
      note: "Paid in full. Thank you for your business.",
    };

  return {
    totalLabel: "Total due",
    note:
      job.offerId === null
        ? "Payable by cash, check or bank transfer. Thank you for your business."
        : "Payable by card through Doorstep. Thank you for your business.",
  };
}

export function buildInvoiceText(source: InvoiceSource): InvoiceText {
  const { business, job, payment, lineItems, locale } = source;
  const { amountCents, taxCents, currency } = payment;
  const { totalLabel, note } = getClosingText(source);
  const formatAmount = (cents: number): string =>
    formatExactMoney(cents, { currency, locale });
  const taxBreakdown = [
    { label: "Subtotal", value: formatAmount(amountCents - taxCents) },
    {
      label: `Tax (${formatTaxRate(job.taxRatePpm, locale)})`,
      value: formatAmount(taxCents),
    },
  ];

  return {
    title: upperFirst(getInvoiceKind(payment.status)),
    number: `No. ${formatInvoiceNumber(source.invoiceNumber)}`,
    businessName: business.name,
    businessPlace: business.placeName ?? "",
    clientName: job.clientName,
    clientAddress: job.addressText,
    jobTitle: job.title,
    details: listDetails(source),
    lines: lineItems.map(({ label, qty, unitCents }) => ({
      label,
      qty: qty.toLocaleString(locale),
      unitPrice: formatAmount(unitCents),
      amount: formatAmount(multiplyCents(unitCents, qty)),
    })),
    subtotals: job.taxRatePpm > 0 ? taxBreakdown : [],
    total: { label: totalLabel, value: formatAmount(amountCents) },
    note,
  };
}
