import type { Bill, LineItem, Payment } from "@doorstep/contract/payments";
import type { BindingQuote } from "@doorstep/domain/approvals";
import {
  calculateTotals,
  getRetriesLeft,
  isBillEditable,
} from "@doorstep/domain/billing";
import type { Actor } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getBusinessRow } from "../businesses/businesses";
import { getJobRowFor } from "../jobs/jobs";
import { findPayment } from "./payments";

export function listLineItems(
  db: Database,
  jobId: string,
): Promise<LineItem[]> {
  return db
    .selectFrom("lineItems")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("position")
    .execute();
}

/** Returns null for an own client's job, to which the 50% rule does not apply. */
export function getBindingQuote(job: Row<"jobs">): BindingQuote | null {
  if (job.offerId === null) return null;

  return {
    minCents: job.quoteMinCents,
    maxCents: job.quoteMaxCents,
    isFromOffer: job.isQuoteFromOffer,
  };
}

function buildPaymentView(actor: Actor, payment: Row<"payments">): Payment {
  return {
    ...payment,
    retriesLeft: getRetriesLeft(payment.failureCount),
    needsClientAction: payment.clientActionUrl !== null,
    clientActionUrl: actor.kind === "client" ? payment.clientActionUrl : null,
  };
}

export async function getBill(
  db: Database,
  actor: Actor,
  jobId: string,
): Promise<Bill> {
  const job = await getJobRowFor(db, actor, jobId);
  const { currency } = await getBusinessRow(db, job.businessId);
  const lineItems = await listLineItems(db, jobId);
  const approvals = await db
    .selectFrom("approvals")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("jobEventId", "desc")
    .execute();
  const payment = await findPayment(db, jobId);

  return {
    jobId,
    lineItems,
    currency,
    taxRatePpm: job.taxRatePpm,
    ...calculateTotals(lineItems, job.taxRatePpm),
    quote: getBindingQuote(job),
    isEditable: isBillEditable(job.status, payment !== undefined),
    approvals,
    payment: payment ? buildPaymentView(actor, payment) : null,
  };
}
