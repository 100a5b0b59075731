import {
  insightsQuerySchema,
  type InsightsQuery,
} from "@doorstep/contract/insights";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { useState, type ReactNode } from "react";
import { DatePickerSheet } from "../../components/date-picker-sheet";
import { shiftDay } from "../../platform/format/local-days";
import { useDateFormat } from "../../platform/format/use-format";
import { useNow } from "../../platform/server-time";
import { Button } from "../../ui/button";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Sheet } from "../../ui/sheet";

interface CustomPeriodSheetProps {
  initialPeriod: InsightsQuery;
  onChoose: (period: InsightsQuery) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({
  initialPeriod,
  onChoose,
  onClose,
}: CustomPeriodSheetProps): ReactNode {
  const { formatDay } = useDateFormat();
  const today = startOfDay(useNow());
  const [lastDay, setLastDay] = useState(() =>
    initialPeriod.endDate ? parseISO(initialPeriod.endDate) : today,
  );
  const [firstDay, setFirstDay] = useState(() =>
    shiftDay(lastDay, 1 - initialPeriod.dayCount),
  );
  const [openPicker, setOpenPicker] = useState<"first" | "last" | null>(null);

  const { data: period, error } = insightsQuerySchema.safeParse({
    dayCount: differenceInCalendarDays(lastDay, firstDay) + 1,
    endDate: formatISO(lastDay, { representation: "date" }),
  });

  function selectFirstDay(day: Date): void {
    setFirstDay(day);
    setLastDay(max([day, lastDay]));
  }

  function applyPeriod(): void {
    if (period) onChoose(period);
    onClose();
  }

  return (
    <Sheet
      title="Custom period"
      onClose={onClose}
      footer={
        <Button
          label="Show this period"
          blockedBy={error?.issues[0]?.message}
          onPress={applyPeriod}
        />
      }
    >
      <ListGroup>
        <ListRow
          title="First day"
          subtitle={formatDay(firstDay)}
          onPress={() => setOpenPicker("first")}
        />
        <ListRow
          title="Last day"
          subtitle={formatDay(lastDay)}
          onPress={() => setOpenPicker("last")}
        />
      </ListGroup>
      {openPicker === "first" && (
        <DatePickerSheet
          title="First day"
          day={firstDay}
          maxDay={today}
          onSelect={selectFirstDay}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === "last" && (
        <DatePickerSheet
          title="Last day"
          day={lastDay}
          minDay={firstDay}
          maxDay={today}
          onSelect={setLastDay}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Sheet>
  );
}
