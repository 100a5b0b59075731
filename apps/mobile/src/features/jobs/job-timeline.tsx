import { JOB_EVENT_LABELS } from "@doorstep/domain/job-events";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Column, Row } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { SPACING, useColors } from "../../ui/tokens";

export function JobTimeline({
  timeline,
}: Pick<Schemas["JobDetail"], "timeline">): ReactNode {
  const colors = useColors();
  const { formatDayAndTime } = useDateFormat();

  return (
    <Section title="Timeline">
      <Card>
        <View role="list">
          {timeline.map((event, index) => {
            const isLatest = index === timeline.length - 1;

            return (
              <Row key={event.id} role="listitem" gap="md" align="stretch">
                <Column gap="xs" align="center">
                  <View
                    style={[
                      styles.dot,
                      {
                        backgroundColor: isLatest
                          ? colors.primary
                          : colors.controlBorder,
                      },
                    ]}
                  />
                  {!isLatest && (
                    <View
                      style={[styles.line, { backgroundColor: colors.divider }]}
                    />
                  )}
                </Column>
                <Column
                  gap="none"
                  fill
                  style={!isLatest && { paddingBottom: SPACING.md }}
                >
                  <Text variant={isLatest ? "strong" : "body"}>
                    {JOB_EVENT_LABELS[event.type]}
                  </Text>
                  <Text variant="secondary">
                    {formatDayAndTime(event.occurredAt)}
                  </Text>
                </Column>
              </Row>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: 5 },
  line: { flex: 1, width: 2 },
});
