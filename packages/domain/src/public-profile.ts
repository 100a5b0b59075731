import { listRequestableJobTypes, type JobType, type Trade } from "./catalog";
import {
  DEFAULT_EST_HOURS,
  calculateQuote,
  type CentsRange,
  type QuotablePriceItem,
} from "./quotes";

export const PRICE_BASES = ["job", "first_hour", "sqm"] as const;
type PriceBasis = (typeof PRICE_BASES)[number];

export const PRICE_BASIS_LABELS: Record<PriceBasis, string> = {
  job: "per job",
  first_hour: "for the first hour",
  sqm: "per m²",
};

const MIN_QUOTE_RECORD_BILL_COUNT = 5;

/** The record covers the latest bills only, so it reflects current practice and has a fixed cost. */
export const MAX_QUOTE_RECORD_BILL_COUNT = 100;

interface PriceRange extends CentsRange {
  trade: Trade;
  jobType: JobType;
  basis: PriceBasis;
}

function getPriceBasis(items: readonly QuotablePriceItem[]): PriceBasis {
  if (items.some((item) => item.unit === "sqm")) return "sqm";

  return items.some((item) => item.unit === "hour") ? "first_hour" : "job";
}

/** Lists the range that a client would be quoted for each priced job type of `trades`, in catalog order. */
export function listPriceRanges(
  items: readonly QuotablePriceItem[],
  trades: readonly Trade[],
): PriceRange[] {
  return trades.flatMap((trade) =>
    listRequestableJobTypes(trade).flatMap((jobType) => {
      const jobTypeItems = items.filter(
        (item) =>
          item.active && item.trade === trade && item.jobType === jobType,
      );
      const quote = calculateQuote(jobTypeItems, {
        estHours: DEFAULT_EST_HOURS,
        areaSqm: null,
      });
      if (quote.kind === "none") return [];

      const { minCents, maxCents } = quote;

      return {
        trade,
        jobType,
        basis: getPriceBasis(jobTypeItems),
        minCents,
        maxCents,
      };
    }),
  );
}

interface QuotedBill {
  /** Includes `taxCents`. */
  amountCents: number;
  taxCents: number;
  quoteMaxCents: number;
}

export interface QuoteRecord {
  billCount: number;
  withinQuoteShare: number;
}

/** A bill is within its quote when its total before tax is at most the quote's maximum. Null below five bills. */
export function summarizeQuoteRecord(
  bills: readonly QuotedBill[],
): QuoteRecord | null {
  if (bills.length < MIN_QUOTE_RECORD_BILL_COUNT) return null;

  const billsWithinQuote = bills.filter(
    (bill) => bill.amountCents - bill.taxCents <= bill.quoteMaxCents,
  );

  return {
    billCount: bills.length,
    withinQuoteShare: billsWithinQuote.length / bills.length,
  };
}
