import { MINUTE_MS } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { RADIUS, SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { openAvailability } from "../availability/open-availability";
import { formatTimeOffPeriod } from "../availability/time-off-period";
import {
  MIN_BLOCK_MINUTES,
  PADDING_BY_COLUMN_SIZE,
  type Frame,
  type GridLayout,
} from "./grid-layout";
import { GridText } from "./grid-text";
import type { Period } from "./time-axis";

/** A shorter buffer has no room for its label. */
const MIN_LABELED_BUFFER_MINUTES = 15;

/** Long time off repeats its label, so that one is visible at any scroll position. */
const TIME_OFF_LABEL_INTERVAL_MINUTES = 4 * 60;

interface BlockProps {
  frame: Frame;
  layout: GridLayout;
}

/** Returns each booking's period, extended on both sides by the person's buffer. */
export function listBufferPeriods({
  bookings,
  bufferMinutes,
}: Schemas["CalendarPerson"]): Period[] {
  if (bufferMinutes === 0) return [];

  const bufferMs = bufferMinutes * MINUTE_MS;

  return bookings.map(({ start, end }) => ({
    start: Date.parse(start) - bufferMs,
    end: Date.parse(end) + bufferMs,
  }));
}

export function BufferBlock({
  frame,
  layout,
  bufferMinutes,
}: BlockProps & { bufferMinutes: number }): ReactNode {
  const colors = useColors();
  // A short booking's block covers part of the buffer that follows it.
  const visibleMinutes = Math.min(
    bufferMinutes,
    frame.height / layout.minuteHeight - bufferMinutes - MIN_BLOCK_MINUTES,
  );

  return (
    <View
      style={[
        frame,
        styles.buffer,
        {
          paddingHorizontal: PADDING_BY_COLUMN_SIZE[layout.columnSize],
          backgroundColor: colors.tint.primary,
        },
      ]}
    >
      {layout.columnSize !== "compact" &&
        visibleMinutes >= MIN_LABELED_BUFFER_MINUTES && (
          <GridText color="primary">Buffer</GridText>
        )}
    </View>
  );
}

export function TimeOffBlock({
  frame,
  layout,
  timeOff,
}: BlockProps & { timeOff: Schemas["TimeOff"] }): ReactNode {
  const colors = useColors();
  const period = formatTimeOffPeriod(timeOff, useDateFormat());
  const labelHeight = TIME_OFF_LABEL_INTERVAL_MINUTES * layout.minuteHeight;
  const labels = {
    compact: "Off",
    narrow: "Time off",
    wide: timeOff.note ? `Time off · ${timeOff.note}` : "Time off",
  };

  return (
    <Touchable
      aria-label={`Time off, ${period}`}
      onPress={() => openAvailability(timeOff.userId)}
      style={[
        frame,
        styles.timeOff,
        {
          paddingHorizontal: PADDING_BY_COLUMN_SIZE[layout.columnSize],
          backgroundColor: colors.tint.muted,
          borderColor: colors.controlBorder,
        },
      ]}
    >
      {range(Math.ceil(frame.height / labelHeight)).map((index) => (
        <GridText
          key={index}
          color="muted"
          style={{ height: labelHeight, flexShrink: 0 }}
        >
          {labels[layout.columnSize]}
        </GridText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buffer: {
    justifyContent: "flex-end",
    borderRadius: RADIUS.small,
  },
  timeOff: {
    minHeight: 0,
    minWidth: 0,
    paddingTop: SPACING.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
});
