import {
  MAX_STARS,
  STAR_VALUES,
  formatRatingAverage,
} from "@doorstep/domain/ratings";
import { round } from "es-toolkit/math";
import { formatCount } from "../../platform/format/count";
import {
  useLocale,
  useMoneyFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { listAxisTicks } from "./charts/axis-ticks";

/** How one figure is read from a period and shown. */
export interface Metric<Period = Schemas["PeriodPerformance"]> {
  title: string;
  /** Rounded as it is shown, so that a shown change is the difference of the shown values. */
  getValue: (period: Period) => number | null;
  formatValue: (value: number) => string;
  /** Receives the absolute difference between two values. */
  formatChange: (change: number) => string;
  /** What the value counts. */
  describe: (period: Period) => string;
  /** Replaces the description while there is no value. */
  emptyHint?: string;
  isLowerBetter?: boolean;
}

export interface WeeklyMetric extends Metric<Schemas["Performance"]> {
  mark: "bars" | "line";
  listTicks: (maxValue: number) => readonly number[];
}

export const NO_DATA_TEXT = "No data yet";

/** Keeps the middle tick of a rate's axis at a whole percentage. */
const MIN_RATE_AXIS_MAX = 0.1;

function roundRatio(
  { value }: Schemas["Ratio"],
  decimalCount: number,
): number | null {
  return value === null ? null : round(value, decimalCount);
}

function describeRatio(
  { numerator, denominator }: Schemas["Ratio"],
  noun: string,
): string {
  return `${numerator.toLocaleString()} of ${formatCount(denominator, noun)}`;
}

export function formatMetric<Period>(
  metric: Metric<Period>,
  period: Period,
): string {
  const value = metric.getValue(period);

  return value === null ? NO_DATA_TEXT : metric.formatValue(value);
}

function useRateFormat(): Pick<Metric, "formatValue" | "formatChange"> {
  return {
    formatValue: useNumberFormat().formatPercent,
    formatChange: (change) => formatCount(Math.round(100 * change), "point"),
  };
}

export function useWeeklyMetrics(): WeeklyMetric[] {
  const locale = useLocale();
  const rateFormat = useRateFormat();
  const { formatMoney } = useMoneyFormat();
  const formatRating = (value: number): string =>
    formatRatingAverage(value, locale);

  return [
    {
      title: "Earnings",
      getValue: (period) => period.earningsCents,
      formatValue: formatMoney,
      formatChange: formatMoney,
      describe: () => "All payments, less refunds and tax",
      mark: "bars",
      listTicks: listAxisTicks,
    },
    {
      title: "Acceptance rate",
      getValue: (period) => roundRatio(period.acceptanceRate, 2),
      ...rateFormat,
      describe: (period) =>
        `${describeRatio(period.acceptanceRate, "offer")}. Declining never costs you offers.`,
      emptyHint: "Shows once you've answered an offer.",
      mark: "line",
      listTicks: () => listAxisTicks(1),
    },
    {
      title: "No-show rate",
      getValue: (period) => roundRatio(period.noShowRate, 2),
      ...rateFormat,
      describe: (period) => describeRatio(period.noShowRate, "job"),
      emptyHint: "Shows once you've finished a job.",
      isLowerBetter: true,
      mark: "line",
      listTicks: (maxValue) =>
        listAxisTicks(Math.max(maxValue, MIN_RATE_AXIS_MAX)),
    },
    {
      title: "Average rating",
      getValue: (period) => roundRatio(period.averageRating, 1),
      formatValue: formatRating,
      formatChange: formatRating,
      describe: (period) =>
        `Out of ${MAX_STARS} stars, from ${formatCount(period.averageRating.denominator, "review")}`,
      emptyHint: "Rate your clients to see their reviews sooner.",
      mark: "line",
      listTicks: () => STAR_VALUES,
    },
  ];
}

export function useRepeatClientMetric(): Metric {
  return {
    title: "Repeat-client share",
    getValue: (period) => roundRatio(period.repeatClientShare, 2),
    ...useRateFormat(),
    describe: (period) =>
      `${describeRatio(period.repeatClientShare, "paying client")} paid for two or more jobs`,
    emptyHint: "Shows once a client has paid you.",
  };
}
