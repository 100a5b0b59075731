import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CountBadge } from "./badge";
import type { Option } from "./chips";
import { Row } from "./layout";
import { Text } from "./text";
import { SPACING, useColors } from "./tokens";
import { Touchable } from "./touchable";

interface SegmentsProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. It scrolls sideways when large text makes it overflow. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const colors = useColors();

  return (
    <View style={{ borderBottomWidth: 1, borderColor: colors.divider }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <Row
          role="tablist"
          gap="none"
          style={[styles.grow, { paddingHorizontal: SPACING.sm }]}
        >
          {options.map((option) => {
            const isSelected = option.value === value;

            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[
                  styles.segment,
                  { borderColor: isSelected ? colors.primary : "transparent" },
                ]}
              >
                <Text variant="label" color={isSelected ? "primary" : "muted"}>
                  {option.label}
                </Text>
                <CountBadge count={option.count ?? 0} />
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
  },
});
