import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type Glyph } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, SPACING, useColors, type Tone } from "./tokens";

export interface Status {
  label: string;
  icon: Glyph;
  tone: Tone;
}

/** Shows a status as a word, an icon and a color together. It belongs in a Row. */
export function StatusBadge({ label, icon, tone }: Status): ReactNode {
  return (
    <Row
      gap="xs"
      style={[styles.status, { backgroundColor: useColors().tint[tone] }]}
    >
      <Icon glyph={icon} color={tone} size={16} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;

  return (
    <View style={[styles.count, { backgroundColor: colors.primary }]}>
      <Text
        variant="caption"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {count > 9 ? "9+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
});
