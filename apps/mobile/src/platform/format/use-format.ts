import type { DecimalSeparator } from "@doorstep/domain/decimal-text";
import {
  formatExactMoney,
  formatMoney,
  formatMoneyRange,
} from "@doorstep/domain/money-format";
import { Weekday, useCalendars, useLocales } from "expo-localization";
import { useBusiness } from "../account";
import { useNow } from "../server-time";
import { createDateFormat, type DateFormat } from "./date-format";

const KM_PER_MILE = 1.609344;

export function useLocale(): string {
  return useLocales()[0].languageTag;
}

export function useDateFormat(): DateFormat {
  return createDateFormat({
    locale: useLocale(),
    uses24HourClock: useCalendars()[0].uses24hourClock,
    now: useNow(),
  });
}

/** Returns the device's first day of the week, with 0 for Sunday. */
export function useFirstWeekday(): number {
  return (useCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}

export interface MoneyFormat {
  /** "$150" or "$89.50" */
  formatMoney: (cents: number) => string;
  /** "$150.00" */
  formatExactMoney: (cents: number) => string;
  /** "$150–$200" */
  formatMoneyRange: (minCents: number, maxCents: number) => string;
}

/** Formats the business's currency in the device's locale. */
export function useMoneyFormat(): MoneyFormat {
  const moneyLocale = { currency: useBusiness().currency, locale: useLocale() };

  return {
    formatMoney: (cents) => formatMoney(cents, moneyLocale),
    formatExactMoney: (cents) => formatExactMoney(cents, moneyLocale),
    formatMoneyRange: (minCents, maxCents) =>
      formatMoneyRange(minCents, maxCents, moneyLocale),
  };
}

interface NumberFormat {
  decimalSeparator: DecimalSeparator;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** 0.82 gives "82%". */
  formatPercent: (ratio: number) => string;
  /** "12 km", or "7 mi" where the device uses miles. */
  formatDistance: (distanceKm: number) => string;
}

export function useNumberFormat(): NumberFormat {
  const [{ languageTag, decimalSeparator, measurementSystem, regionCode }] =
    useLocales();
  const usesMiles = measurementSystem
    ? measurementSystem !== "metric"
    : regionCode === "US" || regionCode === "GB";

  return {
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    formatNumber: (value, options) =>
      value.toLocaleString(languageTag, options),
    formatPercent: (ratio) =>
      ratio.toLocaleString(languageTag, { style: "percent" }),
    formatDistance(distanceKm) {
      const distance = Math.round(
        usesMiles ? distanceKm / KM_PER_MILE : distanceKm,
      );

      return `${distance === 0 ? "under 1" : distance} ${usesMiles ? "mi" : "km"}`;
    },
  };
}
