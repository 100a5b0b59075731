import fc from "fast-check";
import { expect, test } from "vitest";
import { getApprovalReason } from "./approvals";

const QUOTE = { minCents: 15000, maxCents: 20000, isFromOffer: true };

test.each([
  [9999, "below_quote"],
  [10000, null],
  [30000, null],
  [30001, "above_quote"],
])("a subtotal of %i on a quote of 15000-20000 gives %s", (cents, reason) => {
  expect(getApprovalReason(cents, QUOTE)).toBe(reason);
});

test("a range entered on accepting needs approval even inside it", () => {
  expect(getApprovalReason(18000, { ...QUOTE, isFromOffer: false })).toBe(
    "quote_not_seen",
  );
});

test("no approval is needed exactly inside the quote or within 50% of its maximum", () => {
  const cents = fc.integer({ min: 1, max: 60 });

  fc.assert(
    fc.property(cents, cents, cents, (subtotalCents, first, second) => {
      const minCents = Math.min(first, second);
      const maxCents = Math.max(first, second);
      const isInsideQuote =
        subtotalCents >= minCents && subtotalCents <= maxCents;
      const isWithinHalf = 2 * Math.abs(subtotalCents - maxCents) <= maxCents;
      const reason = getApprovalReason(subtotalCents, {
        minCents,
        maxCents,
        isFromOffer: true,
      });

      expect(reason === null).toBe(isInsideQuote || isWithinHalf);
    }),
    { numRuns: 2000 },
  );
});
