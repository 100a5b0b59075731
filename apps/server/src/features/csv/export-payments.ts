import { PAYMENT_METHOD_LABELS } from "@doorstep/domain/billing";
import { formatIsoDate } from "@doorstep/domain/day-range";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { getLocalDayIndex } from "@doorstep/domain/wall-clock";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getBusinessRow } from "../businesses/businesses";
import { formatAmountCell, writeCsv } from "./write-csv";

const STATUS_LABELS: Record<Row<"payments">["status"], string> = {
  requested: "Unpaid",
  pending: "Processing",
  succeeded: "Paid",
  failed: "Failed",
  refunded: "Refunded",
};

/** Formats as "2027-01-11", which spreadsheets read as a date in every locale. */
function formatDateCell(instant: Date | null, timeZone: string): string | null {
  return (
    instant && formatIsoDate(getLocalDayIndex(instant.getTime(), timeZone))
  );
}

export async function exportPayments(
  db: Database,
  actor: ProfessionalActor,
): Promise<string> {
  const { timeZone } = await getBusinessRow(db, actor.businessId);
  const payments = await db
    .selectFrom("payments")
    .innerJoin("jobs", "jobs.id", "payments.jobId")
    .selectAll("payments")
    .select(["jobs.clientName", "jobs.title"])
    .where("payments.businessId", "=", actor.businessId)
    .where("payments.withdrawnAt", "is", null)
    .orderBy("payments.requestedAt")
    .orderBy("payments.invoiceNumber")
    .execute();

  return writeCsv(payments, {
    "Invoice number": (payment) => payment.invoiceNumber,
    Client: (payment) => payment.clientName,
    Job: (payment) => payment.title,
    Status: (payment) => STATUS_LABELS[payment.status],
    Method: ({ paidAt, method }) =>
      paidAt ? PAYMENT_METHOD_LABELS[method] : null,
    "Date requested": (payment) =>
      formatDateCell(payment.requestedAt, timeZone),
    "Date paid": (payment) => formatDateCell(payment.paidAt, timeZone),
    "Date refunded": (payment) => formatDateCell(payment.refundedAt, timeZone),
    Subtotal: ({ amountCents, taxCents, currency }) =>
      formatAmountCell(amountCents - taxCents, currency),
    Tax: ({ taxCents, currency }) => formatAmountCell(taxCents, currency),
    Total: ({ amountCents, currency }) =>
      formatAmountCell(amountCents, currency),
    Received: ({ paidAt, amountCents, currency }) =>
      formatAmountCell(paidAt ? amountCents : 0, currency),
    Refund: ({ status, amountCents, currency }) =>
      formatAmountCell(status === "refunded" ? -amountCents : 0, currency),
    Currency: (payment) => payment.currency,
    "Provider reference": (payment) => payment.providerPaymentId,
  });
}
