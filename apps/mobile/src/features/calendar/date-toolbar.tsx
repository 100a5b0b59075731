import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { DatePickerSheet } from "../../components/date-picker-sheet";
import { DAYS_PER_WEEK, shiftDay } from "../../platform/format/local-days";
import { useDateFormat } from "../../platform/format/use-format";
import { IconButton } from "../../ui/icon-button";
import { Row } from "../../ui/layout";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { DropdownButton } from "./dropdown-button";
import { GridText } from "./grid-text";
import type { CalendarState } from "./use-calendar-state";

export function DateToolbar({ state }: { state: CalendarState }): ReactNode {
  const { view, day, weekStart } = state;
  const { formatDate, formatDay } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // No-break spaces let the label wrap only between the two dates.
  const weekLabel = [weekStart, shiftDay(weekStart, DAYS_PER_WEEK - 1)]
    .map((date) => formatDate(date).replace(/ /g, "\u00A0"))
    .join(" – ");

  return (
    <Row gap="none" justify="space-between">
      <DropdownButton
        action="go to a date"
        value={view === "week" ? weekLabel : formatDay(day)}
        onPress={() => setIsPickerOpen(true)}
      />
      <Row gap="none">
        {!state.includesToday && (
          <Touchable
            onPress={() => state.setDay(null)}
            style={{ justifyContent: "center", paddingHorizontal: SPACING.sm }}
          >
            <GridText variant="strong" color="primary">
              Today
            </GridText>
          </Touchable>
        )}
        <IconButton
          label={`Previous ${view}`}
          icon={ChevronLeft}
          color="primary"
          onPress={() => state.shiftPeriod(-1)}
        />
        <IconButton
          label={`Next ${view}`}
          icon={ChevronRight}
          color="primary"
          onPress={() => state.shiftPeriod(1)}
        />
      </Row>
      {isPickerOpen && (
        <DatePickerSheet
          title="Go to a date"
          day={day}
          onSelect={state.setDay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
