import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOwner } from "../../platform/account";
import { useDateFormat } from "../../platform/format/use-format";
import { useColors } from "../../ui/tokens";
import { BufferBlock, TimeOffBlock, listBufferPeriods } from "./blocked-time";
import { BookingBlock } from "./booking-block";
import { getFrame, type GridColumn, type GridLayout } from "./grid-layout";
import { NewJobCells } from "./new-job-cells";
import { filterByDay, listAxisHours } from "./time-axis";

interface DayColumnProps {
  column: GridColumn;
  layout: GridLayout;
  now: Date;
}

function HourLines({ layout }: { layout: GridLayout }): ReactNode {
  const colors = useColors();

  return listAxisHours(layout.axis).map(({ axisMinute }) => (
    <View
      key={axisMinute}
      style={[
        styles.hourLine,
        {
          top: axisMinute * layout.minuteHeight,
          backgroundColor: colors.divider,
        },
      ]}
    />
  ));
}

function NowLine({ column, layout, now }: DayColumnProps): ReactNode {
  const colors = useColors();
  const { formatTime } = useDateFormat();

  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatTime(now)}`}
      style={[
        getFrame(layout, column.day, { start: now, end: now }),
        styles.nowLine,
        { backgroundColor: colors.danger },
      ]}
    />
  );
}

/** Draws its layers from back to front. Non-working hours are the canvas showing through. */
export function DayColumn(props: DayColumnProps): ReactNode {
  const { column, layout, now } = props;
  const { day, person } = column;
  const colors = useColors();
  const isOwner = useIsOwner();

  return (
    <View
      role="group"
      aria-label={column.label}
      style={[styles.column, { borderColor: colors.divider }]}
    >
      {filterByDay(person.workingPeriods, day).map((period) => (
        <View
          key={period.start}
          style={[
            getFrame(layout, day, period),
            { backgroundColor: colors.surface },
          ]}
        />
      ))}
      <HourLines layout={layout} />
      {isOwner && <NewJobCells {...props} />}
      {filterByDay(listBufferPeriods(person), day).map((period) => (
        <BufferBlock
          key={period.start.valueOf()}
          frame={getFrame(layout, day, period)}
          layout={layout}
          bufferMinutes={person.bufferMinutes}
        />
      ))}
      {filterByDay(person.timeOff, day).map((timeOff) => (
        <TimeOffBlock
          key={timeOff.id}
          frame={getFrame(layout, day, timeOff)}
          layout={layout}
          timeOff={timeOff}
        />
      ))}
      {filterByDay(person.bookings, day).map((booking) => (
        <BookingBlock
          key={booking.id}
          frame={getFrame(layout, day, booking)}
          layout={layout}
          booking={booking}
        />
      ))}
      {isSameDay(day, now) && <NowLine {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1 },
  hourLine: { position: "absolute", left: 0, right: 0, height: 1 },
  nowLine: { height: 2, marginTop: -1, pointerEvents: "none" },
});
