import {
  DEFAULT_PERIOD_DAY_COUNT,
  type InsightsQuery,
} from "@doorstep/contract/insights";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { QueryView } from "../../components/query-view";
import { RefreshButton } from "../../components/refresh-button";
import { useRefresh } from "../../components/use-refresh";
import { useApi, type Schemas } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { Section } from "../../ui/section";
import { SPACING } from "../../ui/tokens";
import { TabScreen } from "../shell/tab-screen";
import { MissedWork } from "./missed-work";
import { PerformanceCards } from "./performance-cards";
import { PeriodPicker } from "./period-picker";
import { RequestedHoursCard } from "./requested-hours-card";
import { TopJobTypesCard } from "./top-job-types-card";
import { usePeriodFormat } from "./use-period-format";

function InsightsContent({
  insights,
}: {
  insights: Schemas["Insights"];
}): ReactNode {
  const { formatDateRange } = usePeriodFormat();

  return (
    <>
      <Section
        title={formatDateRange(insights.current)}
        hint={`Compared with ${formatDateRange(insights.previous)}`}
      >
        <PerformanceCards insights={insights} />
      </Section>
      <Section
        title="Your market"
        hint="All requests in your service area and trades"
      >
        <Column>
          <TopJobTypesCard topJobTypes={insights.topJobTypes} />
          <RequestedHoursCard insights={insights} />
        </Column>
      </Section>
      <Section title="Work you missed">
        <MissedWork missedWork={insights.missedWork} />
      </Section>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const [period, setPeriod] = useState<InsightsQuery>({
    dayCount: DEFAULT_PERIOD_DAY_COUNT,
  });
  const query = useApi().useQuery(
    "get",
    "/v1/insights",
    { params: { query: period } },
    // A tab stays mounted, so otherwise every write and live event would repeat this costly query.
    { enabled: useIsFocused() },
  );
  const { isRefreshing, refresh } = useRefresh();

  return (
    <TabScreen
      title="Insights"
      isScrollable={false}
      actions={<RefreshButton />}
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      <ScrollView
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }
        contentContainerStyle={styles.content}
      >
        <QueryView query={query}>
          {(insights) => (
            // The key resets each chart's selection when the period changes.
            <InsightsContent
              key={insights.current.startDate + insights.current.endDate}
              insights={insights}
            />
          )}
        </QueryView>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
