import { canChargeCard, type BillTotals } from "@doorstep/domain/billing";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { getBusinessRow } from "../businesses/businesses";
import { recordJobEvent } from "../jobs/job-events";
import { startAttempt } from "./attempts";
import { findCardToken } from "./cards";

type PaymentAmounts = Pick<BillTotals, "totalCents" | "taxCents">;

/** The counter's row stays locked until `tx` ends, so numbers have no gaps and no duplicates. */
async function allocateInvoiceNumber(
  tx: Transaction,
  businessId: string,
): Promise<number> {
  const counter = await tx.db
    .insertInto("invoiceCounters")
    .values({ businessId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict.column("businessId").doUpdateSet((eb) => ({
        lastNumber: eb("invoiceCounters.lastNumber", "+", 1),
      })),
    )
    .returning("lastNumber")
    .executeTakeFirstOrThrow();

  return counter.lastNumber;
}

/** Inserts a `requested` payment. After a withdrawal it keeps the invoice number and the count of failures. */
export async function createPayment(
  tx: Transaction,
  job: Row<"jobs">,
  { totalCents, taxCents }: PaymentAmounts,
): Promise<Row<"payments">> {
  const { currency } = await getBusinessRow(tx.db, job.businessId);
  const withdrawnPayment = await tx.db
    .selectFrom("payments")
    .select(["invoiceNumber", "failureCount", "cardToken"])
    .where("jobId", "=", job.id)
    .orderBy("failureCount", "desc")
    .executeTakeFirst();

  return tx.db
    .insertInto("payments")
    .values({
      ...(withdrawnPayment ?? {
        invoiceNumber: await allocateInvoiceNumber(tx, job.businessId),
      }),
      jobId: job.id,
      businessId: job.businessId,
      method: job.offerId === null ? "cash" : "card",
      amountCents: totalCents,
      taxCents,
      currency,
      requestedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Requests payment from the client, and charges their card at once if they have given one. */
export async function issuePaymentRequest(
  tx: Transaction,
  job: Row<"jobs">,
  amounts: PaymentAmounts,
  actorId: string | null,
): Promise<void> {
  const payment = await createPayment(tx, job, amounts);
  await recordJobEvent(tx, job.id, "payment_requested", actorId);

  const cardToken = await findCardToken(tx, job);
  if (cardToken && canChargeCard(payment, cardToken))
    await startAttempt(tx, payment, cardToken);
}
