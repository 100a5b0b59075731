import { SLOT_SEARCH_DAY_COUNT } from "@doorstep/contract/week-slots";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatWithIntl, type Instant } from "../platform/format/date-format";
import { useDateFormat, useLocale } from "../platform/format/use-format";
import { useNow } from "../platform/server-time";
import { IconButton } from "../ui/icon-button";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";
import { MAIN_ACTION_HEIGHT, RADIUS, useColors } from "../ui/tokens";
import { Touchable } from "../ui/touchable";
import { useLiveRegionFallback } from "../ui/use-announcement";

/** Seven days share one row, so their text cannot grow as far as other text. */
const MAX_DAY_FONT_SCALE = 1.3;

/** Identifies the day of `instant` by the ISO string of its start on the device. */
export function getDayKey(instant: Instant): string {
  return startOfDay(instant).toISOString();
}

interface WeekPagerProps {
  from: string;
  onChange: (from: string) => void;
}

export function WeekPager({ from, onChange }: WeekPagerProps): ReactNode {
  const now = useNow();
  const { formatDate } = useDateFormat();
  const label = `${formatDate(from)} – ${formatDate(addDays(from, SLOT_SEARCH_DAY_COUNT - 1))}`;
  useLiveRegionFallback(label);

  return (
    <Row>
      <IconButton
        label="Earlier"
        icon={ChevronLeft}
        color="primary"
        isDisabled={new Date(from) <= now}
        onPress={() =>
          onChange(getDayKey(addDays(from, -SLOT_SEARCH_DAY_COUNT)))
        }
      />
      <Text variant="strong" align="center" aria-live="polite" fill>
        {label}
      </Text>
      <IconButton
        label="Later"
        icon={ChevronRight}
        color="primary"
        onPress={() =>
          onChange(getDayKey(addDays(from, SLOT_SEARCH_DAY_COUNT)))
        }
      />
    </Row>
  );
}

interface DayCellProps {
  day: string;
  isSelected: boolean;
  hasFreeSlot: boolean;
  onPress: () => void;
}

function DayCell({
  day,
  isSelected,
  hasFreeSlot,
  onPress,
}: DayCellProps): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const { formatDay } = useDateFormat();
  const color = isSelected ? "onFill" : "text";

  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day)}
      aria-checked={isSelected}
      disabled={!hasFreeSlot}
      onPress={() => onPress()}
      style={[
        styles.day,
        isSelected && { backgroundColor: colors.primary },
        !hasFreeSlot && styles.disabled,
      ]}
    >
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatWithIntl(day, locale, { weekday: "short" })}
      </Text>
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {new Date(day).getDate()}
      </Text>
    </Touchable>
  );
}

/** Every day is a value of `getDayKey`. */
interface DayRowProps {
  from: string;
  freeDays: readonly string[];
  value: string | undefined;
  onChange: (day: string) => void;
}

/** The week that begins at `from`, in one row. Only `freeDays` can be chosen. */
export function DayRow({
  from,
  freeDays,
  value,
  onChange,
}: DayRowProps): ReactNode {
  const colors = useColors();
  const days = Array.from({ length: SLOT_SEARCH_DAY_COUNT }, (_, index) =>
    getDayKey(addDays(from, index)),
  );

  return (
    <Row
      role="radiogroup"
      aria-label="Day"
      gap="none"
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.controlBorder },
      ]}
    >
      {days.map((day) => (
        <DayCell
          key={day}
          day={day}
          isSelected={day === value}
          hasFreeSlot={freeDays.includes(day)}
          onPress={() => onChange(day)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderRadius: RADIUS.control, overflow: "hidden" },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: MAIN_ACTION_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
