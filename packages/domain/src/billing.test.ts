import { expect, test } from "vitest";
import { calculateTotals, getRetriesLeft } from "./billing";

test("tax is rounded half away from zero", () => {
  expect(calculateTotals([{ qty: 1, unitCents: 18000 }], 88750)).toEqual({
    subtotalCents: 18000,
    taxCents: 1598,
    totalCents: 19598,
  });
});

test("tax is rounded once and not per line", () => {
  const lineItem = { qty: 1, unitCents: 5 };

  expect(calculateTotals([lineItem, lineItem], 100_000).taxCents).toBe(1);
});

test("the fourth failure leaves no retry", () => {
  expect([0, 1, 2, 3, 4, 5].map(getRetriesLeft)).toEqual([3, 3, 2, 1, 0, 0]);
});
