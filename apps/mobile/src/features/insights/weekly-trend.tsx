import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { DAYS_PER_WEEK } from "../../platform/format/local-days";
import type { Schemas } from "../../platform/runtime";
import { FigureList, SelectedFigure } from "./charts/figures";
import { LegendItem } from "./charts/legend-item";
import { WeeklyChart } from "./charts/weekly-chart";
import { formatMetric, type WeeklyMetric } from "./use-metrics";
import { usePeriodFormat } from "./use-period-format";

/** Returns the previous period's value on the scale of one week: a rate as it is, and a sum as its weekly mean. */
function getBaseline(
  metric: WeeklyMetric,
  previous: Schemas["Performance"],
): { value: number; label: string } | null {
  const value = metric.getValue(previous);
  if (value === null) return null;

  const label = `Period before: ${metric.formatValue(value)}`;
  if (metric.mark === "line") return { value, label };

  const dayCount =
    differenceInCalendarDays(
      parseISO(previous.endDate),
      parseISO(previous.startDate),
    ) + 1;
  // Rounded to hundreds of cents, since a mean is no exact amount.
  const weeklyMean = 100 * Math.round((value * DAYS_PER_WEEK) / dayCount / 100);

  return {
    value: weeklyMean,
    label: `${label} (${metric.formatValue(weeklyMean)} a week)`,
  };
}

export function WeeklyTrend({
  metric,
  insights: { weeks, previous },
}: {
  metric: WeeklyMetric;
  insights: Schemas["Insights"];
}): ReactNode {
  const { formatMonthAndDay, formatDateRange } = usePeriodFormat();
  const values = weeks.map((week) => metric.getValue(week));
  const [selectedIndex, setSelectedIndex] = useState(
    values.map((value) => value !== null).lastIndexOf(true),
  );

  const baseline = getBaseline(metric, previous);
  const maxValue = Math.max(
    baseline?.value ?? 0,
    ...values.map((value) => value ?? 0),
  );
  if (metric.mark === "bars" && maxValue === 0) return null;

  const figures = weeks.map((week) => ({
    label: formatDateRange(week),
    value: formatMetric(metric, week),
  }));

  return (
    <>
      <SelectedFigure figure={figures[selectedIndex]} />
      <WeeklyChart
        label={`${metric.title} by week`}
        mark={metric.mark}
        values={values}
        weekLabels={weeks.map((week) => formatMonthAndDay(week.startDate))}
        ticks={metric.listTicks(maxValue)}
        formatTick={metric.formatValue}
        baseline={baseline?.value}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {baseline && <LegendItem marker="baseline" label={baseline.label} />}
      <FigureList figures={figures} />
    </>
  );
}
