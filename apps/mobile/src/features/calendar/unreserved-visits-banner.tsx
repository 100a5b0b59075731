import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { VisitListSheet } from "../../components/visit-list-sheet";
import type { Schemas } from "../../platform/runtime";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";

const TITLE = "Needs a new time or person";

/** These visits hold no slot, so the banner shows on every date. */
export function UnreservedVisitsBanner({
  visits,
}: {
  visits: readonly Schemas["UnreservedVisit"][];
}): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  if (visits.length === 0) return null;

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.banner, { backgroundColor: colors.tint.warning }]}
      >
        <Icon glyph={TriangleAlert} color="warning" />
        <Text variant="label" color="warning" fill>
          {TITLE} ({visits.length})
        </Text>
        <Icon glyph={ChevronRight} color="warning" />
      </Touchable>
      {isOpen && (
        <VisitListSheet
          title={TITLE}
          message="These clash with the calendar and hold no slot. Open one to move or reassign it."
          visits={visits}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
});
