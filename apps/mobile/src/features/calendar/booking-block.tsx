import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { RADIUS, TOUCH_TARGET, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { STATUS_BY_JOB_STATUS } from "../jobs/job-status";
import {
  MIN_BLOCK_MINUTES,
  PADDING_BY_COLUMN_SIZE,
  type Frame,
  type GridLayout,
} from "./grid-layout";
import { GridText } from "./grid-text";

/** The height of one line of text with its share of the padding, in minutes of the axis. */
const LINE_MINUTES = 18;

interface ContentProps {
  booking: Schemas["Booking"];
  lineCount: number;
}

function CompactContent({ booking, lineCount }: ContentProps): ReactNode {
  return (
    <>
      <GridText color="onFill">{booking.clientName}</GridText>
      {lineCount > 1 && (
        <Icon
          glyph={STATUS_BY_JOB_STATUS[booking.status].icon}
          color="onFill"
          size={16}
        />
      )}
    </>
  );
}

function NarrowContent({ booking, lineCount }: ContentProps): ReactNode {
  return (
    <>
      <GridText color="onFill" numberOfLines={Math.max(1, lineCount - 1)}>
        {booking.title}
      </GridText>
      {lineCount > 1 && (
        <Row gap="xs">
          <Icon
            glyph={STATUS_BY_JOB_STATUS[booking.status].icon}
            color="onFill"
            size={14}
          />
          <GridText color="onFill">{booking.clientName}</GridText>
        </Row>
      )}
    </>
  );
}

function WideContent({ booking, lineCount }: ContentProps): ReactNode {
  const { formatTimeRange } = useDateFormat();
  const status = STATUS_BY_JOB_STATUS[booking.status];

  return (
    <>
      <Row gap="xs">
        <Icon glyph={status.icon} color="onFill" size={16} />
        <GridText variant="label" color="onFill">
          {booking.title}
        </GridText>
      </Row>
      {lineCount > 1 && (
        <GridText color="onFill">
          {formatTimeRange(booking.start, booking.end)} · {booking.clientName}
        </GridText>
      )}
      {lineCount > 3 && (
        <GridText color="onFill">{describeStatus(booking)}</GridText>
      )}
    </>
  );
}

function describeStatus({ status, isFirstVisit }: Schemas["Booking"]): string {
  const { label } = STATUS_BY_JOB_STATUS[status];

  return isFirstVisit ? label : `${label} · Further visit`;
}

const CONTENT_BY_COLUMN_SIZE = {
  compact: CompactContent,
  narrow: NarrowContent,
  wide: WideContent,
};

interface BookingBlockProps {
  booking: Schemas["Booking"];
  frame: Frame;
  layout: GridLayout;
}

export function BookingBlock({
  booking,
  frame,
  layout,
}: BookingBlockProps): ReactNode {
  const colors = useColors();
  const { formatPeriod } = useDateFormat();
  const Content = CONTENT_BY_COLUMN_SIZE[layout.columnSize];

  const lineHeight = LINE_MINUTES * layout.minuteHeight;
  const height = Math.max(
    frame.height,
    MIN_BLOCK_MINUTES * layout.minuteHeight,
  );
  const hitSlop = Math.max(0, (TOUCH_TARGET - height) / 2);
  const period = formatPeriod(booking.start, booking.end);

  return (
    <Touchable
      aria-label={`${booking.title}, ${booking.clientName}, ${period}, ${describeStatus(booking)}`}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      onPress={() => router.push(`/jobs/${booking.jobId}`)}
      style={[
        frame,
        styles.block,
        {
          height,
          paddingHorizontal: PADDING_BY_COLUMN_SIZE[layout.columnSize],
          backgroundColor: colors[STATUS_BY_JOB_STATUS[booking.status].tone],
          borderColor: colors.surface,
        },
      ]}
    >
      <Content booking={booking} lineCount={Math.floor(height / lineHeight)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: 0,
    minWidth: 0,
    gap: 2,
    paddingTop: 3,
    borderWidth: 1,
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
});
