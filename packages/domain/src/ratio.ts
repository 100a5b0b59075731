/** A rate or an average, with the two sums that it comes from. */
export interface Ratio {
  numerator: number;
  denominator: number;
  /** Null when `denominator` is 0. */
  value: number | null;
}

export function createRatio(numerator: number, denominator: number): Ratio {
  return {
    numerator,
    denominator,
    value: denominator === 0 ? null : numerator / denominator,
  };
}
