import { startOfDay } from "date-fns/startOfDay";
import { useLocales } from "expo-localization";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import DateTimePicker, {
  type DatePickerBaseProps,
  type DateType,
} from "react-native-ui-datepicker";
import { useFirstWeekday } from "../platform/format/use-format";
import { Icon } from "../ui/icon";
import { Sheet } from "../ui/sheet";
import {
  RADIUS,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useColors,
  type Colors,
} from "../ui/tokens";

const WEEKDAY_ROW_HEIGHT = 32;
const MAX_WEEK_ROW_COUNT = 6;

const ICONS = {
  IconPrev: <Icon glyph={ChevronLeft} color="primary" size={24} />,
  IconNext: <Icon glyph={ChevronRight} color="primary" size={24} />,
};

function buildStyles(colors: Colors): DatePickerBaseProps["styles"] {
  const label = { ...TYPOGRAPHY.strong, color: colors.text };
  const button = {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  } as const;

  return {
    button_prev: button,
    button_next: button,
    month_selector_label: label,
    year_selector_label: label,
    weekday_label: { ...TYPOGRAPHY.caption, color: colors.muted },
    day_label: label,
    selected: { backgroundColor: colors.primary, borderRadius: RADIUS.control },
    selected_label: { color: colors.onFill },
    disabled: { opacity: 0.35 },
  };
}

interface DatePickerSheetProps {
  title: string;
  day: Date;
  minDay?: Date;
  onSelect: (day: Date) => void;
  /** Called after selecting, and on dismissal. */
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  day,
  minDay,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactNode {
  // The picker returns to the selected month whenever onChange or a date changes identity.
  const [handleChange] = useState(() => ({ date }: { date: DateType }) => {
    if (date) onSelect(startOfDay(date.valueOf()));
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="single"
        date={day.getTime()}
        minDate={minDay?.getTime()}
        onChange={handleChange}
        locale={useLocales()[0].languageCode ?? undefined}
        firstDayOfWeek={useFirstWeekday()}
        disableMonthPicker
        disableYearPicker
        weekdaysFormat="short"
        weekdaysHeight={WEEKDAY_ROW_HEIGHT}
        containerHeight={WEEKDAY_ROW_HEIGHT + MAX_WEEK_ROW_COUNT * TOUCH_TARGET}
        components={ICONS}
        styles={buildStyles(useColors())}
      />
    </Sheet>
  );
}
