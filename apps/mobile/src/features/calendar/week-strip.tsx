import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../platform/format/count";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Row } from "../../ui/layout";
import { RADIUS, SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { HOUR_GUTTER_WIDTH } from "./grid-layout";
import { GridText } from "./grid-text";
import { filterByDay } from "./time-axis";
import type { CalendarState } from "./use-calendar-state";

interface DayButtonProps {
  state: CalendarState;
  day: Date;
  bookingCount: number;
}

function DayButton({ state, day, bookingCount }: DayButtonProps): ReactNode {
  const colors = useColors();
  const { formatDate, formatWeekday } = useDateFormat();
  const isSelected = state.view === "day" && isSameDay(day, state.day);
  const isToday = isSameDay(day, state.now);
  const unselectedColor = isToday ? "primary" : "text";
  const color = isSelected ? "onFill" : unselectedColor;
  const label = `${formatWeekday(day.getDay())}, ${formatDate(day)}`;

  return (
    <Touchable
      role="radio"
      aria-label={
        bookingCount > 0
          ? `${label}, ${formatCount(bookingCount, "booking")}`
          : label
      }
      aria-checked={isSelected}
      onPress={() => state.showDay(day)}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.tint.primary },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <GridText color={color}>{formatWeekday(day.getDay(), "short")}</GridText>
      <GridText variant="strong" color={color}>
        {day.getDate()}
      </GridText>
      <View
        style={[
          styles.dot,
          bookingCount > 0 && { backgroundColor: colors[color] },
        ]}
      />
    </Touchable>
  );
}

interface WeekStripProps {
  state: CalendarState;
  people: readonly Schemas["CalendarPerson"][];
}

/** Chooses the day in the day view, and heads the columns in the week view. */
export function WeekStrip({ state, people }: WeekStripProps): ReactNode {
  const bookings = people.flatMap((person) => person.bookings);

  return (
    <Row
      role="radiogroup"
      aria-label="Days of the week"
      gap="none"
      style={state.view === "week" ? styles.columnHeader : styles.dayPicker}
    >
      {state.weekDays.map((day) => (
        <DayButton
          key={day.getDay()}
          state={state}
          day={day}
          bookingCount={filterByDay(bookings, day).length}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columnHeader: { paddingLeft: HOUR_GUTTER_WIDTH, paddingBottom: SPACING.xs },
  dayPicker: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
});
