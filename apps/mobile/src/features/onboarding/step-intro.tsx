import { range } from "es-toolkit/math";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, useColors } from "../../ui/tokens";

interface StepIntroProps {
  stepIndex: number;
  stepCount: number;
  message: string;
}

/** The progress bar is decorative: the header's subtitle names the step. */
export function StepIntro({
  stepIndex,
  stepCount,
  message,
}: StepIntroProps): ReactNode {
  const { primary, divider } = useColors();

  return (
    <Column gap="lg">
      <Row gap="xs" aria-hidden>
        {range(stepCount).map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? primary : divider },
            ]}
          />
        ))}
      </Row>
      <Text color="muted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round },
});
