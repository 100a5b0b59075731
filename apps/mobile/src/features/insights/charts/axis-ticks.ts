/** Multiples of a power of ten whose halves are round too. */
const ROUND_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];

/** Returns three round ticks, from 0 to at least `maxValue`, which must be positive. */
export function listAxisTicks(maxValue: number): number[] {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const axisMax =
    magnitude *
    (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= maxValue) ??
      10);

  return [0, axisMax / 2, axisMax];
}
