import Minus from "lucide-react-native/icons/minus";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import type { Schemas } from "../../platform/runtime";
import { StatusBadge } from "../../ui/badge";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { InsightCard, NoData } from "./insight-card";
import type { Metric } from "./use-metrics";

function ChangeBadge({
  metric,
  change,
}: {
  metric: Metric;
  change: number;
}): ReactNode {
  if (change === 0)
    return <StatusBadge icon={Minus} tone="muted" label="No change" />;

  const isIncrease = change > 0;
  const isImprovement = metric.isLowerBetter ? !isIncrease : isIncrease;

  return (
    <StatusBadge
      icon={isIncrease ? TrendingUp : TrendingDown}
      tone={isImprovement ? "success" : "warning"}
      label={`${isIncrease ? "Up" : "Down"} ${metric.formatChange(Math.abs(change))}`}
    />
  );
}

interface MetricCardProps {
  metric: Metric;
  insights: Schemas["Insights"];
  /** The chart, shown only while the current period has a value. */
  children: ReactNode;
}

export function MetricCard({
  metric,
  insights,
  children,
}: MetricCardProps): ReactNode {
  const value = metric.getValue(insights.current);
  const previousValue = metric.getValue(insights.previous);

  if (value === null)
    return (
      <InsightCard title={metric.title}>
        <NoData
          hint={
            previousValue === null
              ? metric.emptyHint
              : `Period before: ${metric.formatValue(previousValue)}`
          }
        />
      </InsightCard>
    );

  return (
    <InsightCard title={metric.title}>
      <Column gap="none">
        <Row wrap justify="space-between">
          <Text variant="amount">{metric.formatValue(value)}</Text>
          {previousValue !== null && (
            <ChangeBadge metric={metric} change={value - previousValue} />
          )}
        </Row>
        <Text variant="secondary">{metric.describe(insights.current)}</Text>
      </Column>
      {children}
    </InsightCard>
  );
}
