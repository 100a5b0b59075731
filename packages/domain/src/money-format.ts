import { PARTS_PER_MILLION } from "./money";

export interface MoneyLocale {
  /** ISO 4217 code. */
  currency: string;
  /** BCP 47 language tag. */
  locale: string;
}

// Constructing an Intl.NumberFormat costs far more than formatting with one.
const formatCache = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(
  { currency, locale }: MoneyLocale,
  fractionDigits?: number,
): Intl.NumberFormat {
  const key = [currency, locale, fractionDigits].join();
  const format =
    formatCache.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      ...(fractionDigits !== undefined && {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    });
  formatCache.set(key, format);

  return format;
}

// `resolvedOptions` is slow too, and an export asks for the scale of every amount.
const scaleCache = new Map<string, number>();

/** Returns the number of decimals of `currency`: 2 for USD, 0 for JPY. */
export function getCurrencyScale(currency: string): number {
  const scale =
    scaleCache.get(currency) ??
    getCurrencyFormat({ currency, locale: "en-US" }).resolvedOptions()
      .maximumFractionDigits ??
    2;
  scaleCache.set(currency, scale);

  return scale;
}

/** Formats with all of the currency's decimals, as on a bill: "$150.00". */
export function formatExactMoney(
  cents: number,
  moneyLocale: MoneyLocale,
): string {
  return getCurrencyFormat(moneyLocale).format(
    cents / 10 ** getCurrencyScale(moneyLocale.currency),
  );
}

/** Formats without decimals when the amount is whole: "$150", "$89.50". */
export function formatMoney(cents: number, moneyLocale: MoneyLocale): string {
  const amount = cents / 10 ** getCurrencyScale(moneyLocale.currency);

  return getCurrencyFormat(
    moneyLocale,
    Number.isInteger(amount) ? 0 : undefined,
  ).format(amount);
}

/** Formats as "$150–$200", or as one amount when both bounds are equal. */
export function formatMoneyRange(
  minCents: number,
  maxCents: number,
  moneyLocale: MoneyLocale,
): string {
  const minimum = formatMoney(minCents, moneyLocale);

  return minCents === maxCents
    ? minimum
    : `${minimum}–${formatMoney(maxCents, moneyLocale)}`;
}

/** Formats 88750 as "8.875%". */
export function formatTaxRate(taxRatePpm: number, locale: string): string {
  return (taxRatePpm / PARTS_PER_MILLION).toLocaleString(locale, {
    style: "percent",
    maximumFractionDigits: 4,
  });
}
