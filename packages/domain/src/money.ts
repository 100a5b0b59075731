/** Upper bound of a unit price and of a bill's total, in minor units. */
export const MAX_AMOUNT_CENTS = 99_999_999;

export const MAX_QUANTITY = 100_000;

/** The denominator of a tax rate. */
export const PARTS_PER_MILLION = 1_000_000;

export interface LineAmount {
  qty: number;
  unitCents: number;
}

/** Returns `cents * numerator / denominator`, rounded half away from zero. All three are integers. */
export function scaleCents(
  cents: number,
  numerator: number,
  denominator: number,
): number {
  const product = BigInt(cents) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const roundingTerm = product < 0n ? -divisor : divisor;

  return Number((2n * product + roundingTerm) / (2n * divisor));
}

/** Multiplies `unitCents` by a `quantity` of at most two decimals. */
export function multiplyCents(unitCents: number, quantity: number): number {
  return scaleCents(unitCents, Math.round(quantity * 100), 100);
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Rounds each line before summing, so the total equals the sum of the displayed lines. */
export function sumLineItems(lineItems: readonly LineAmount[]): number {
  return sumCents(
    lineItems.map((item) => multiplyCents(item.unitCents, item.qty)),
  );
}

export function hasAtMostTwoDecimals(quantity: number): boolean {
  return Math.round(quantity * 100) / 100 === quantity;
}
