import { isSameDay } from "date-fns/isSameDay";
import { useRef, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useRefresh } from "../../components/use-refresh";
import { useDateFormat } from "../../platform/format/use-format";
import { SPACING, TYPOGRAPHY } from "../../ui/tokens";
import { DayColumn } from "./day-column";
import {
  HOUR_GUTTER_WIDTH,
  useGridLayout,
  type GridColumn,
  type GridLayout,
} from "./grid-layout";
import { GridText } from "./grid-text";
import {
  filterByDay,
  getAxisMinute,
  listAxisHours,
  type TimeAxis,
} from "./time-axis";

const EMPTY_GRID_START_MINUTE = 8 * 60;
const VISIBLE_PAST_MINUTES = 3 * 60;

/** Returns the axis minute that the grid opens on: the start of work or, later in today's view, the recent past. */
function getInitialMinute(
  axis: TimeAxis,
  columns: readonly GridColumn[],
  now: Date,
): number {
  const startMinutes = columns.flatMap(({ day, person }) =>
    filterByDay([...person.workingPeriods, ...person.bookings], day).map(
      ({ start }) => getAxisMinute(axis, day, start),
    ),
  );
  const firstMinute =
    startMinutes.length > 0
      ? Math.min(...startMinutes)
      : EMPTY_GRID_START_MINUTE;

  return columns.every(({ day }) => isSameDay(day, now))
    ? Math.max(
        firstMinute,
        getAxisMinute(axis, axis.day, now) - VISIBLE_PAST_MINUTES,
      )
    : firstMinute;
}

function HourLabels({ layout }: { layout: GridLayout }): ReactNode {
  const { formatHour } = useDateFormat();

  return (
    <View aria-hidden style={{ width: HOUR_GUTTER_WIDTH }}>
      {listAxisHours(layout.axis).map(({ axisMinute, hour }) => (
        <GridText
          key={axisMinute}
          color="muted"
          maxFontSizeMultiplier={1.1}
          style={[styles.hourLabel, { top: axisMinute * layout.minuteHeight }]}
        >
          {formatHour(hour)}
        </GridText>
      ))}
    </View>
  );
}

export function TimeGrid({
  columns,
  now,
}: {
  columns: readonly GridColumn[];
  now: Date;
}): ReactNode {
  const layout = useGridLayout(columns);
  const { axis, minuteHeight } = layout;
  const scrollViewRef = useRef<ScrollView>(null);
  const { isRefreshing, refresh } = useRefresh();

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
      }
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({
          y: getInitialMinute(axis, columns, now) * minuteHeight,
          animated: false,
        })
      }
    >
      <View
        style={[styles.columns, { height: axis.lengthMinutes * minuteHeight }]}
      >
        <HourLabels layout={layout} />
        {columns.map((column) => (
          <DayColumn
            key={column.key}
            column={column}
            layout={layout}
            now={now}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  columns: { flexDirection: "row" },
  hourLabel: {
    position: "absolute",
    right: SPACING.xs,
    marginTop: -TYPOGRAPHY.caption.lineHeight / 2,
  },
});
