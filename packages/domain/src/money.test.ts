import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_AMOUNT_CENTS, multiplyCents, sumLineItems } from "./money";

const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const hundredths = fc.integer({ min: 1, max: 10_000_000 });

test("each line is rounded before the lines are summed", () => {
  const lineItem = { qty: 0.5, unitCents: 3333 };

  expect(multiplyCents(3333, 0.5)).toBe(1667);
  expect(sumLineItems([lineItem, lineItem, lineItem])).toBe(5001);
});

test("1.15 x 1550 rounds up, although the floating-point product is below the half", () => {
  expect(multiplyCents(1550, 1.15)).toBe(1783);
});

test("a line is within half a cent of the exact product", () => {
  fc.assert(
    fc.property(cents, hundredths, (unitCents, qtyHundredths) => {
      const rounded = BigInt(multiplyCents(unitCents, qtyHundredths / 100));
      const error = rounded * 100n - BigInt(unitCents) * BigInt(qtyHundredths);

      expect(error > -50n && error <= 50n).toBe(true);
    }),
  );
});

test("a discount line cancels the equal positive line", () => {
  fc.assert(
    fc.property(cents, hundredths, (unitCents, qtyHundredths) => {
      const qty = qtyHundredths / 100;

      expect(
        sumLineItems([
          { qty, unitCents },
          { qty, unitCents: -unitCents },
        ]),
      ).toBe(0);
    }),
  );
});
