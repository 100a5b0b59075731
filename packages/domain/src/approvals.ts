/** The 50% rule. Every amount here is before tax. */
import type { CentsRange } from "./quotes";
import { HOUR_MS, addMilliseconds } from "./time";

export const AUTO_APPROVAL_HOURS = 48;

export const APPROVAL_REASONS = [
  "above_quote",
  "below_quote",
  "quote_not_seen",
] as const;
export type ApprovalReason = (typeof APPROVAL_REASONS)[number];

export interface BindingQuote extends CentsRange {
  /** False when the professional entered the range on accepting, so the client booked without it. */
  isFromOffer: boolean;
}

/** Returns the subtotals that need no approval: within 50% of the quote's maximum, or inside the quote. */
export function getPreapprovedRange(quote: CentsRange): CentsRange {
  return {
    minCents: Math.min(quote.minCents, Math.ceil(quote.maxCents / 2)),
    maxCents: quote.maxCents + Math.floor(quote.maxCents / 2),
  };
}

/** Returns why the client must approve `subtotalCents`, or null. An own client's job has no `quote`. */
export function getApprovalReason(
  subtotalCents: number,
  quote: BindingQuote | null,
): ApprovalReason | null {
  if (!quote) return null;
  if (!quote.isFromOffer) return "quote_not_seen";

  const { minCents, maxCents } = getPreapprovedRange(quote);
  if (subtotalCents > maxCents) return "above_quote";

  return subtotalCents < minCents ? "below_quote" : null;
}

/** Returns when an unanswered approval counts as granted, or null if it never does. */
export function getAutoApprovalTime(
  reason: ApprovalReason,
  requestedAt: Date,
): Date | null {
  return reason === "below_quote"
    ? addMilliseconds(requestedAt, AUTO_APPROVAL_HOURS * HOUR_MS)
    : null;
}
