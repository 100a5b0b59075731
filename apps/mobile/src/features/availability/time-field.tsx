import { MINUTES_PER_DAY } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import { useState, type ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chips";
import { Divider, Row } from "../../ui/layout";
import { Sheet } from "../../ui/sheet";
import { PickerField } from "./picker-field";

const MINUTE_OPTIONS = [0, 15, 30, 45];

/** Four chips to a row. */
const CHIP_WIDTH = "22.5%";

interface NumberChipsProps {
  label: string;
  options: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

function NumberChips({
  label,
  options,
  value,
  formatValue,
  onChange,
}: NumberChipsProps): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={formatValue(option)}
          minWidth={CHIP_WIDTH}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  /** Also offers 24:00, the end of the day. */
  isEnd?: boolean;
  error?: string;
  onChange: (minuteOfDay: number) => void;
}

function TimeSheet({
  label,
  minuteOfDay,
  isEnd,
  onChange,
  onClose,
}: TimeFieldProps & { onClose: () => void }): ReactNode {
  const { formatHour, formatMinuteOfDay } = useDateFormat();
  const [draftMinuteOfDay, setDraftMinuteOfDay] = useState(minuteOfDay);
  const hour = Math.floor(draftMinuteOfDay / 60);

  function confirmTime(): void {
    onChange(draftMinuteOfDay);
    onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <>
          <Divider />
          <NumberChips
            label="Minute"
            options={MINUTE_OPTIONS}
            value={draftMinuteOfDay % 60}
            formatValue={(minute) => `:${String(minute).padStart(2, "0")}`}
            onChange={(minute) =>
              setDraftMinuteOfDay(Math.min(hour * 60 + minute, MINUTES_PER_DAY))
            }
          />
          <Button
            label={`Use ${formatMinuteOfDay(draftMinuteOfDay)}`}
            onPress={confirmTime}
          />
        </>
      }
    >
      <NumberChips
        label="Hour"
        options={range(isEnd ? 25 : 24)}
        value={hour}
        formatValue={formatHour}
        onChange={(newHour) => setDraftMinuteOfDay(newHour * 60)}
      />
    </Sheet>
  );
}

export function TimeField(props: TimeFieldProps): ReactNode {
  return (
    <PickerField
      label={props.label}
      valueText={useDateFormat().formatMinuteOfDay(props.minuteOfDay)}
      error={props.error}
      renderSheet={(closeSheet) => (
        <TimeSheet {...props} onClose={closeSheet} />
      )}
    />
  );
}
