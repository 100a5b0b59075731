import { MINUTES_PER_DAY } from "@doorstep/domain/time";
import { max } from "date-fns/max";
import { startOfDay } from "date-fns/startOfDay";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { DatePickerSheet } from "../../components/date-picker-sheet";
import {
  getInstantAtMinute,
  getLastDay,
  getMinuteOfDay,
} from "../../platform/format/local-days";
import { useDateFormat } from "../../platform/format/use-format";
import { useNow } from "../../platform/server-time";
import { Row } from "../../ui/layout";
import { ListGroup, SwitchRow } from "../../ui/list-row";
import { PickerField } from "./picker-field";
import { TimeField } from "./time-field";
import { isAllDay, type TimeOffPeriod } from "./time-off-period";

const WHOLE_DAY = { startMinute: 0, endMinute: MINUTES_PER_DAY };
const DEFAULT_PART_OF_DAY = { startMinute: 8 * 60, endMinute: 13 * 60 };

interface DayFieldProps {
  label: string;
  day: Date;
  minDay: Date;
  error?: string;
  onChange: (day: Date) => void;
}

function DayField({
  label,
  day,
  minDay,
  error,
  onChange,
}: DayFieldProps): ReactNode {
  return (
    <PickerField
      label={label}
      valueText={useDateFormat().formatDay(day)}
      error={error}
      renderSheet={(closeSheet) => (
        <DatePickerSheet
          title={label}
          day={day}
          minDay={minDay}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

interface PeriodParts {
  firstDay: Date;
  lastDay: Date;
  startMinute: number;
  endMinute: number;
}

function splitPeriod({ start, end }: TimeOffPeriod): PeriodParts {
  const firstDay = startOfDay(start);
  const lastDay = max([firstDay, getLastDay(end)]);

  return {
    firstDay,
    lastDay,
    startMinute: getMinuteOfDay(firstDay, new Date(start)),
    endMinute: getMinuteOfDay(lastDay, new Date(end)),
  };
}

function joinPeriod(parts: PeriodParts): TimeOffPeriod {
  return {
    start: getInstantAtMinute(parts.firstDay, parts.startMinute).toISOString(),
    end: getInstantAtMinute(parts.lastDay, parts.endMinute).toISOString(),
  };
}

interface PeriodFieldsProps {
  period: TimeOffPeriod;
  endError: string | undefined;
  onChange: (period: TimeOffPeriod) => void;
}

export function PeriodFields({
  period,
  endError,
  onChange,
}: PeriodFieldsProps): ReactNode {
  const today = startOfDay(useNow());
  const parts = splitPeriod(period);
  const hasTimes = !isAllDay(period);

  function updateParts(changes: Partial<PeriodParts>): void {
    onChange(joinPeriod({ ...parts, ...changes }));
  }

  function changeFirstDay(firstDay: Date): void {
    const isSingleDay = isSameDay(parts.firstDay, parts.lastDay);

    updateParts({
      firstDay,
      lastDay: isSingleDay ? firstDay : max([firstDay, parts.lastDay]),
    });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="All day"
          value={!hasTimes}
          onChange={(isOn) =>
            updateParts(isOn ? WHOLE_DAY : DEFAULT_PART_OF_DAY)
          }
        />
      </ListGroup>
      <Row align="flex-start">
        <DayField
          label="First day"
          day={parts.firstDay}
          minDay={today}
          onChange={changeFirstDay}
        />
        {hasTimes && (
          <TimeField
            label="From"
            minuteOfDay={parts.startMinute}
            onChange={(startMinute) => updateParts({ startMinute })}
          />
        )}
      </Row>
      <Row align="flex-start">
        <DayField
          label="Last day"
          day={parts.lastDay}
          minDay={parts.firstDay}
          error={hasTimes ? undefined : endError}
          onChange={(lastDay) => updateParts({ lastDay })}
        />
        {hasTimes && (
          <TimeField
            label="Until"
            isEnd
            minuteOfDay={parts.endMinute}
            error={endError}
            onChange={(endMinute) => updateParts({ endMinute })}
          />
        )}
      </Row>
    </>
  );
}
