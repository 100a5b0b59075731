import type { ReactNode } from "react";
import type { Schemas } from "../../platform/runtime";
import { Column, Row } from "../../ui/layout";
import { LegendItem } from "./charts/legend-item";
import { RingChart } from "./charts/ring-chart";
import { MetricCard } from "./metric-card";
import {
  formatMetric,
  useRepeatClientMetric,
  useWeeklyMetrics,
} from "./use-metrics";
import { WeeklyTrend } from "./weekly-trend";

interface InsightsProps {
  insights: Schemas["Insights"];
}

function RepeatClientCard({ insights }: InsightsProps): ReactNode {
  const metric = useRepeatClientMetric();
  const { current, previous } = insights;

  return (
    <MetricCard metric={metric} insights={insights}>
      <Row gap="lg">
        <RingChart
          share={metric.getValue(current)}
          previousShare={metric.getValue(previous)}
        />
        <Column gap="sm" fill>
          <LegendItem
            marker="current"
            label={`This period: ${formatMetric(metric, current)}`}
          />
          <LegendItem
            marker="previous"
            label={`Period before: ${formatMetric(metric, previous)}`}
          />
        </Column>
      </Row>
    </MetricCard>
  );
}

export function PerformanceCards({ insights }: InsightsProps): ReactNode {
  const weeklyMetrics = useWeeklyMetrics();

  return (
    <Column>
      {weeklyMetrics.map((metric) => (
        <MetricCard key={metric.title} metric={metric} insights={insights}>
          <WeeklyTrend metric={metric} insights={insights} />
        </MetricCard>
      ))}
      <RepeatClientCard insights={insights} />
    </Column>
  );
}
