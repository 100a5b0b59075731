import { getJobTypeLabel, getTradeLabel } from "@doorstep/domain/catalog";
import type { ReactNode } from "react";
import { formatCount } from "../../platform/format/count";
import type { Schemas } from "../../platform/runtime";
import { Column, Row } from "../../ui/layout";
import { ProportionBar } from "../../ui/proportion-bar";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";
import { LegendItem } from "./charts/legend-item";
import { InsightCard, NoData } from "./insight-card";

type JobTypeDemand = Schemas["Insights"]["topJobTypes"][number];

const TITLE = "Top job types";

/** Every trade has general work, so its label names the trade. */
function getDemandLabel({ trade, jobType }: JobTypeDemand): string {
  const label = getJobTypeLabel(jobType);

  return jobType === "general_work"
    ? `${label} (${getTradeLabel(trade)})`
    : label;
}

/** "12 requests, up 3" */
function describeDemand({
  requestCount,
  previousRequestCount,
}: JobTypeDemand): string {
  const count = formatCount(requestCount, "request");
  const change = requestCount - previousRequestCount;
  if (change === 0) return `${count}, no change`;

  return `${count}, ${change > 0 ? "up" : "down"} ${Math.abs(change).toLocaleString()}`;
}

export function TopJobTypesCard({
  topJobTypes,
}: {
  topJobTypes: JobTypeDemand[];
}): ReactNode {
  if (topJobTypes.length === 0)
    return (
      <InsightCard title={TITLE}>
        <NoData hint="Nobody nearby posted a job. Try a longer period." />
      </InsightCard>
    );

  const maxCount = Math.max(
    ...topJobTypes.flatMap((demand) => [
      demand.requestCount,
      demand.previousRequestCount,
    ]),
  );

  return (
    <InsightCard title={TITLE}>
      <Row wrap gap="md">
        <LegendItem marker="current" label="This period" />
        <LegendItem marker="previous" label="Period before" />
      </Row>
      <Column role="list">
        {topJobTypes.map((demand) => (
          <Column
            key={getDemandLabel(demand)}
            accessible
            role="listitem"
            gap="xs"
          >
            <Row
              wrap
              gap="none"
              justify="space-between"
              style={{ columnGap: SPACING.sm }}
            >
              <Text variant="label">{getDemandLabel(demand)}</Text>
              <Text variant="secondary">{describeDemand(demand)}</Text>
            </Row>
            <ProportionBar share={demand.requestCount / maxCount} />
            <ProportionBar
              share={demand.previousRequestCount / maxCount}
              color="controlBorder"
              height={4}
            />
          </Column>
        ))}
      </Column>
    </InsightCard>
  );
}
