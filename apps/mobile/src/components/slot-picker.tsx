import { MINUTES_PER_DAY } from "@doorstep/domain/time";
import { SLOT_STEP_MINUTES } from "@doorstep/domain/working-hours";
import { groupBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { formatDuration } from "../platform/format/date-format";
import { useDateFormat } from "../platform/format/use-format";
import { ChipGroup } from "../ui/chips";
import { Column } from "../ui/layout";
import { Notice } from "../ui/notice";
import { Skeleton } from "../ui/skeleton";
import { Stepper } from "../ui/stepper";
import { DayRow, WeekPager, getDayKey } from "./slot-week";
import { TimeZoneNote } from "./time-zone-note";
import type { SlotOptions, SlotPickerState } from "./use-slot-picker";

type Slot = SlotOptions["slots"][number];

interface SlotPickerProps {
  options: SlotOptions;
  picker: SlotPickerState;
}

function StartTimeChips({
  slots,
  picker,
}: {
  slots: Slot[];
  picker: SlotPickerState;
}): ReactNode {
  const { formatTime } = useDateFormat();
  if (slots.length === 0)
    return (
      <Notice
        tone="warning"
        title="No free slot"
        message={`Try ${picker.slotQuery.from ? "another week or " : ""}a shorter length, or change working hours or time off in Calendar.`}
      />
    );

  const slotsByLabel = groupBy(slots, (slot) =>
    slot.startsBeforeWindow ? "Earlier than the client asked" : "Start time",
  );

  return Object.entries(slotsByLabel).map(([label, labelledSlots]) => (
    <ChipGroup
      key={label}
      label={label}
      options={labelledSlots.map(({ start }) => ({
        value: start,
        label: formatTime(start),
      }))}
      isGrid
      value={picker.slotStart}
      onChange={picker.setSlotStart}
    />
  ));
}

function DayAndTimeFields({ options, picker }: SlotPickerProps): ReactNode {
  const { formatDay } = useDateFormat();
  const { from } = picker.slotQuery;

  const slotsByDay = groupBy(options.slots, (slot) => getDayKey(slot.start));
  const freeDays = Object.keys(slotsByDay);
  const day = freeDays.find((freeDay) => freeDay === picker.day) ?? freeDays[0];
  const isLoadingWeek =
    options.from !== undefined && from !== undefined && options.from !== from;

  function showWeek(weekStart: string): void {
    picker.setSlotQuery({ ...picker.slotQuery, from: weekStart });
    picker.setSlotStart(null);
  }

  return (
    <>
      {from && (
        <Column gap="xs">
          <WeekPager from={from} onChange={showWeek} />
          <DayRow
            from={from}
            freeDays={freeDays}
            value={day}
            onChange={picker.chooseDay}
          />
        </Column>
      )}
      {!from && day && (
        <ChipGroup
          label="Day"
          options={freeDays.map((value) => ({
            value,
            label: formatDay(value),
          }))}
          value={day}
          onChange={picker.chooseDay}
        />
      )}
      {isLoadingWeek ? (
        <Skeleton cardCount={3} />
      ) : (
        <StartTimeChips slots={slotsByDay[day ?? ""] ?? []} picker={picker} />
      )}
    </>
  );
}

/** Chooses a person, a length and a start time from the server's slot options. */
export function SlotPicker({ options, picker }: SlotPickerProps): ReactNode {
  const {
    assigneeId = options.assigneeId,
    durationMinutes = options.durationMinutes,
  } = picker.slotQuery;

  return (
    <Column gap="lg">
      {options.people.length > 1 && (
        <ChipGroup
          label="Who goes"
          options={options.people.map(({ id, displayName, hasFreeSlot }) => ({
            value: id,
            label: hasFreeSlot ? displayName : `${displayName} (busy)`,
          }))}
          value={assigneeId}
          onChange={(personId) =>
            picker.setSlotQuery({ ...picker.slotQuery, assigneeId: personId })
          }
        />
      )}
      <Stepper
        label="Length"
        value={durationMinutes}
        min={SLOT_STEP_MINUTES}
        max={MINUTES_PER_DAY}
        step={SLOT_STEP_MINUTES}
        formatValue={formatDuration}
        onChange={(minutes) =>
          picker.setSlotQuery({
            ...picker.slotQuery,
            assigneeId,
            durationMinutes: minutes,
          })
        }
      />
      <TimeZoneNote />
      <DayAndTimeFields options={options} picker={picker} />
    </Column>
  );
}
