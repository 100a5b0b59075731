import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/button";
import { Column, Divider, Row } from "../../../ui/layout";
import { Text } from "../../../ui/text";
import { RADIUS, SPACING, useColors } from "../../../ui/tokens";

/** One data point of a chart, as text. */
export interface Figure {
  label: string;
  value: string;
}

function FigureRow({ label, value }: Figure): ReactNode {
  return (
    <Row accessible wrap gap="none" justify="space-between" style={styles.row}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

/** The touched data point. It stands above the chart, where the finger does not cover it. */
export function SelectedFigure({
  figure,
}: {
  figure: Figure | undefined;
}): ReactNode {
  const colors = useColors();
  if (!figure) return null;

  return (
    <View
      role="status"
      style={[styles.selected, { backgroundColor: colors.tint.primary }]}
    >
      <FigureRow {...figure} />
    </View>
  );
}

/** The alternative to reading and touching a chart. */
export function FigureList({ figures }: { figures: Figure[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Button
        label={isExpanded ? "Hide figures" : "Show figures"}
        variant="quiet"
        icon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column role="list" gap="sm">
          {figures.map((figure) => (
            <Column key={figure.label} role="listitem" gap="sm">
              <Divider />
              <FigureRow {...figure} />
            </Column>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  selected: { padding: SPACING.sm, borderRadius: RADIUS.small },
});
