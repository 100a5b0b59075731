import type { JobType, Trade } from "./catalog";
import { multiplyCents, scaleCents, sumCents } from "./money";

export const PRICE_UNITS = ["job", "hour", "sqm"] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const DEFAULT_EST_HOURS = 1;

export interface CentsRange {
  minCents: number;
  maxCents: number;
}

export interface QuotablePriceItem extends CentsRange {
  trade: Trade;
  jobType: JobType;
  unit: PriceUnit;
  calloutFeeCents: number;
  active: boolean;
}

export interface RequiredWork {
  trade: Trade;
  jobTypes: readonly JobType[];
}

export interface JobSize {
  estHours: number;
  areaSqm: number | null;
}

/** For `area_needed`, the range is the rate per square meter and not a total. */
export type Quote =
  | ({ kind: "range" } & CentsRange)
  | ({ kind: "area_needed" } & CentsRange)
  | { kind: "none" };

/** Selects the active items for `work`, or the trade's general work items where it has none. */
export function selectMatchingItems<Item extends QuotablePriceItem>(
  items: readonly Item[],
  work: RequiredWork,
): Item[] {
  const tradeItems = items.filter(
    (item) =>
      item.active && item.trade === work.trade && item.jobType !== "other",
  );
  const exactItems = tradeItems.filter((item) =>
    work.jobTypes.includes(item.jobType),
  );

  return exactItems.length > 0
    ? exactItems
    : tradeItems.filter((item) => item.jobType === "general_work");
}

export function calculateQuote(
  items: readonly QuotablePriceItem[],
  { estHours, areaSqm }: JobSize,
): Quote {
  const areaItems = items.filter((item) => item.unit === "sqm");
  if (areaItems.length > 0 && areaSqm === null) {
    return {
      kind: "area_needed",
      minCents: sumCents(areaItems.map((item) => item.minCents)),
      maxCents: sumCents(areaItems.map((item) => item.maxCents)),
    };
  }

  const quantities = { job: 1, hour: estHours, sqm: areaSqm ?? 0 };
  const calloutFeeCents = getCalloutFeeCents(items);
  const sumBound = (bound: keyof CentsRange): number =>
    calloutFeeCents +
    sumCents(
      items.map((item) => multiplyCents(item[bound], quantities[item.unit])),
    );

  const maxCents = sumBound("maxCents");

  return maxCents > 0
    ? { kind: "range", minCents: sumBound("minCents"), maxCents }
    : { kind: "none" };
}

function getMedianCents(amounts: readonly number[]): number {
  const sortedAmounts = [...amounts].sort((first, second) => first - second);
  const middleAmounts = sortedAmounts.slice(
    Math.ceil(amounts.length / 2) - 1,
    Math.floor(amounts.length / 2) + 1,
  );

  return scaleCents(sumCents(middleAmounts), 1, middleAmounts.length);
}

export interface RangeSummary {
  /** Median minimum to median maximum. */
  typical: CentsRange;
  full: CentsRange;
}

/** Summarizes the ranges of several businesses. Returns null when `ranges` is empty. */
export function summarizeRanges(
  ranges: readonly CentsRange[],
): RangeSummary | null {
  if (ranges.length === 0) return null;

  const minimums = ranges.map((range) => range.minCents);
  const maximums = ranges.map((range) => range.maxCents);

  return {
    typical: {
      minCents: getMedianCents(minimums),
      maxCents: getMedianCents(maximums),
    },
    full: { minCents: Math.min(...minimums), maxCents: Math.max(...maximums) },
  };
}

/** A job has one callout fee: the highest among its items. */
export function getCalloutFeeCents(
  items: readonly { calloutFeeCents: number }[],
): number {
  return Math.max(0, ...items.map((item) => item.calloutFeeCents));
}
