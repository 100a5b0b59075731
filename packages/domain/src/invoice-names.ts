import type { PaymentStatus } from "./billing";

export function formatInvoiceNumber(invoiceNumber: number): string {
  return String(invoiceNumber).padStart(4, "0");
}

/** A bill is an invoice until it is paid, and a receipt from then on. */
export function getInvoiceKind(status: PaymentStatus): "invoice" | "receipt" {
  return status === "succeeded" || status === "refunded"
    ? "receipt"
    : "invoice";
}

export function getInvoiceFilename(
  status: PaymentStatus,
  invoiceNumber: number,
): string {
  return `${getInvoiceKind(status)}-${formatInvoiceNumber(invoiceNumber)}.pdf`;
}
