import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  getWeekStart,
  listMonthWeeks,
  listWeekDays,
  shiftDay,
  shiftMonth,
} from "../platform/format/local-days";
import { useDateFormat, useFirstWeekday } from "../platform/format/use-format";
import { useNow } from "../platform/server-time";
import { IconButton } from "../ui/icon-button";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useColors,
} from "../ui/tokens";
import { Touchable } from "../ui/touchable";
import { useLiveRegionFallback } from "../ui/use-announcement";

/** The largest scale at which a weekday's name fits its column at 320 points. */
const MAX_WEEKDAY_FONT_SCALE = 1.3;

interface DayCellProps {
  day: Date;
  label: string;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayCell({
  day,
  label,
  isToday,
  isSelected,
  isDisabled,
  onPress,
}: DayCellProps): ReactNode {
  const colors = useColors();
  const unselectedColor = isToday ? "primary" : "text";

  return (
    <Touchable
      role="radio"
      aria-label={isToday ? `Today, ${label}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.tint.primary },
        isSelected && { backgroundColor: colors.primary },
        isDisabled && styles.disabled,
      ]}
    >
      <Text variant="strong" color={isSelected ? "onFill" : unselectedColor}>
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

/** Hidden from screen readers, because each day's label names its weekday. */
function WeekdayHeader({ weekStart }: { weekStart: Date }): ReactNode {
  const { formatWeekday } = useDateFormat();

  return (
    <Row aria-hidden gap="none">
      {listWeekDays(weekStart).map((day) => (
        <Text
          key={day.getDay()}
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
          fill
        >
          {formatWeekday(day.getDay(), "short")}
        </Text>
      ))}
    </Row>
  );
}

export interface MonthGridProps {
  /** The selected day, whose month is shown first. */
  day: Date;
  /** The first day that can be selected. */
  minDay?: Date;
  /** The last day that can be selected. */
  maxDay?: Date;
  onSelect: (day: Date) => void;
}

export function MonthGrid({
  day: selectedDay,
  minDay,
  maxDay,
  onSelect,
}: MonthGridProps): ReactNode {
  const now = useNow();
  const firstWeekday = useFirstWeekday();
  const { formatFullDate, formatMonth } = useDateFormat();
  const [monthStart, setMonthStart] = useState(startOfMonth(selectedDay));
  const monthLabel = formatMonth(monthStart);
  useLiveRegionFallback(monthLabel);

  const isBeforeMin = (day: Date): boolean =>
    minDay !== undefined && day < minDay;
  const isAfterMax = (day: Date): boolean =>
    maxDay !== undefined && day > maxDay;

  return (
    <Column gap="sm" style={styles.grid}>
      <Row gap="none">
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          color="primary"
          isDisabled={isBeforeMin(shiftDay(monthStart, -1))}
          onPress={() => setMonthStart(shiftMonth(monthStart, -1))}
        />
        <Text variant="strong" align="center" aria-live="polite" fill>
          {monthLabel}
        </Text>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          color="primary"
          isDisabled={isAfterMax(shiftMonth(monthStart, 1))}
          onPress={() => setMonthStart(shiftMonth(monthStart, 1))}
        />
      </Row>
      <WeekdayHeader weekStart={getWeekStart(monthStart, firstWeekday)} />
      <View role="radiogroup" aria-label={monthLabel}>
        {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {week.map((day) =>
              isSameMonth(day, monthStart) ? (
                <DayCell
                  key={day.getTime()}
                  day={day}
                  label={formatFullDate(day)}
                  isToday={isSameDay(day, now)}
                  isSelected={isSameDay(day, selectedDay)}
                  isDisabled={isBeforeMin(day) || isAfterMax(day)}
                  onPress={() => onSelect(day)}
                />
              ) : (
                <View key={day.getTime()} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's padding, so that each column is 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -SPACING.md },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
