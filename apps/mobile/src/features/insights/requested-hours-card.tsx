import { range } from "es-toolkit/math";
import { useState, type ReactNode } from "react";
import { formatCount } from "../../platform/format/count";
import { DAYS_PER_WEEK } from "../../platform/format/local-days";
import {
  useDateFormat,
  useFirstWeekday,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Row } from "../../ui/layout";
import { FigureList, SelectedFigure, type Figure } from "./charts/figures";
import { LegendItem } from "./charts/legend-item";
import {
  HOURS_PER_DAY,
  WeekHeatmap,
  type HourOfWeek,
} from "./charts/week-heatmap";
import { InsightCard, NoData } from "./insight-card";

type RequestedHours = Pick<
  Schemas["Insights"],
  "requestCountsByHour" | "workingRanges"
>;

function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function findBusiestHour(counts: number[][]): HourOfWeek {
  const weekday = findMaxIndex(
    counts.map((dayCounts) => Math.max(...dayCounts)),
  );

  return { weekday, hour: findMaxIndex(counts[weekday] ?? []) };
}

function isWorkingHour(
  { weekday, hour }: HourOfWeek,
  workingRanges: RequestedHours["workingRanges"],
): boolean {
  return workingRanges.some(
    (hours) =>
      hours.weekday === weekday &&
      hours.startMinute < (hour + 1) * 60 &&
      hour * 60 < hours.endMinute,
  );
}

function RequestedHoursChart({
  requestCountsByHour: counts,
  workingRanges,
}: RequestedHours): ReactNode {
  const { formatWeekday, formatHour } = useDateFormat();
  const firstWeekday = useFirstWeekday();
  const [selection, setSelection] = useState(() => findBusiestHour(counts));

  function describeRequests(hourOfWeek: HourOfWeek): string {
    const requests = formatCount(
      counts[hourOfWeek.weekday]?.[hourOfWeek.hour] ?? 0,
      "request",
    );

    return isWorkingHour(hourOfWeek, workingRanges)
      ? requests
      : `${requests}, you're off`;
  }

  function describeDay(dayCounts: number[], weekday: number): Figure {
    if (Math.max(...dayCounts) === 0)
      return { label: formatWeekday(weekday), value: "No requests" };

    const hour = findMaxIndex(dayCounts);

    return {
      label: `${formatWeekday(weekday)} peaks at ${formatHour(hour)}`,
      value: describeRequests({ weekday, hour }),
    };
  }

  return (
    <>
      <SelectedFigure
        figure={{
          label: `${formatWeekday(selection.weekday, "short")} ${formatHour(selection.hour)}`,
          value: describeRequests(selection),
        }}
      />
      <WeekHeatmap
        label="Requests by weekday and hour, with your working hours outlined"
        counts={counts}
        workingRanges={workingRanges}
        firstWeekday={firstWeekday}
        weekdayLabels={range(DAYS_PER_WEEK).map((weekday) =>
          formatWeekday(weekday, "short"),
        )}
        hourLabels={range(HOURS_PER_DAY).map(formatHour)}
        selection={selection}
        onSelect={setSelection}
      />
      <Row wrap gap="md">
        <LegendItem marker="current" label="Most requested" />
        <LegendItem marker="outline" label="Your hours" />
      </Row>
      <FigureList figures={counts.map(describeDay)} />
    </>
  );
}

export function RequestedHoursCard({
  insights,
}: {
  insights: RequestedHours;
}): ReactNode {
  const hasRequests = insights.requestCountsByHour
    .flat()
    .some((count) => count > 0);

  return (
    <InsightCard title="Times clients ask for">
      {hasRequests ? (
        <RequestedHoursChart {...insights} />
      ) : (
        <NoData hint="Shows once clients nearby post jobs." />
      )}
    </InsightCard>
  );
}
