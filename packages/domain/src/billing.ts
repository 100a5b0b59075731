import type { JobStatus } from "./job-machine";
import {
  PARTS_PER_MILLION,
  scaleCents,
  sumLineItems,
  type LineAmount,
} from "./money";

export const PAYMENT_STATUSES = [
  "requested",
  "pending",
  "succeeded",
  "failed",
  "refunded",
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** How a business's own client pays. The professional records it, and no provider is involved. */
export const RECORDED_PAYMENT_METHODS = [
  "cash",
  "check",
  "bank_transfer",
] as const;
export type RecordedPaymentMethod = (typeof RECORDED_PAYMENT_METHODS)[number];

export const PAYMENT_METHODS = ["card", ...RECORDED_PAYMENT_METHODS] as const;

export const PAYMENT_METHOD_LABELS: Record<
  (typeof PAYMENT_METHODS)[number],
  string
> = {
  card: "Card",
  cash: "Cash",
  check: "Check",
  bank_transfer: "Bank transfer",
};

const MAX_PAYMENT_RETRIES = 3;

export interface BillTotals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** Tax is rounded once, on the subtotal. */
export function calculateTotals(
  lineItems: readonly LineAmount[],
  taxRatePpm: number,
): BillTotals {
  const subtotalCents = sumLineItems(lineItems);
  const taxCents = scaleCents(subtotalCents, taxRatePpm, PARTS_PER_MILLION);

  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** The first attempt is not a retry, so the fourth failure leaves none. */
export function getRetriesLeft(failureCount: number): number {
  return Math.max(
    0,
    Math.min(MAX_PAYMENT_RETRIES, MAX_PAYMENT_RETRIES + 1 - failureCount),
  );
}

/** True while no money has moved or is moving, so that the payment can be paid or withdrawn. */
export function isPaymentOpen(status: PaymentStatus): boolean {
  return status === "requested" || status === "failed";
}

/** Line items are frozen while a payment exists, and once the job has ended without one. */
export function isBillEditable(
  jobStatus: JobStatus,
  hasPayment: boolean,
): boolean {
  return !hasPayment && jobStatus !== "cancelled" && jobStatus !== "no_show";
}

/** Once no retry is left, only a card other than the last one tried is charged. */
export function canChargeCard(
  payment: { cardToken: string | null; failureCount: number },
  cardToken: string,
): boolean {
  return (
    cardToken !== payment.cardToken || getRetriesLeft(payment.failureCount) > 0
  );
}
