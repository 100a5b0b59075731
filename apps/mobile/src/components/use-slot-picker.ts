import type { SlotQuery } from "@doorstep/contract/schedule";
import { SLOT_SEARCH_DAY_COUNT } from "@doorstep/contract/week-slots";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useState } from "react";
import type { Instant } from "../platform/format/date-format";
import type { Schemas } from "../platform/runtime";
import { useNow } from "../platform/server-time";
import { getDayKey } from "./slot-week";

/** `from`, an ISO string, is the start of the week in a search without a client window. */
type PickerQuery = SlotQuery & { from?: string };
export type SlotOptions = Schemas["SlotOptions"] & { from?: string };

export interface SlotChoice extends Required<SlotQuery> {
  slotStart: string;
  slotEnd: string;
}

export interface SlotPickerState {
  /** The query parameters for the route that lists the slots. */
  slotQuery: PickerQuery;
  setSlotQuery: (slotQuery: PickerQuery) => void;
  /** The preferred day. While it has no free slot, the picker shows the first day that has one. */
  day: string | null;
  chooseDay: (day: string) => void;
  slotStart: string | null;
  setSlotStart: (slotStart: string | null) => void;
  /** Returns the chosen slot, or null while `options` does not list one for the chosen person and length. */
  getChoice: (options: SlotOptions | undefined) => SlotChoice | null;
}

export function useSlotPicker(
  initialQuery: PickerQuery = {},
  initialDay?: Instant,
): SlotPickerState {
  const [slotQuery, setSlotQuery] = useState(initialQuery);
  const [slotStart, setSlotStart] = useState<string | null>(null);
  const [day, setDay] = useState(initialDay ? getDayKey(initialDay) : null);

  function chooseDay(newDay: string): void {
    setDay(newDay);
    setSlotStart(null);
  }

  function getChoice(options: SlotOptions | undefined): SlotChoice | null {
    const slot = options?.slots.find(({ start }) => start === slotStart);
    if (!options || !slot) return null;

    const {
      assigneeId = options.assigneeId,
      durationMinutes = options.durationMinutes,
    } = slotQuery;
    const isCurrent =
      assigneeId === options.assigneeId &&
      durationMinutes === options.durationMinutes;

    return isCurrent
      ? {
          assigneeId,
          durationMinutes,
          slotStart: slot.start,
          slotEnd: slot.end,
        }
      : null;
  }

  return {
    slotQuery,
    setSlotQuery,
    day,
    chooseDay,
    slotStart,
    setSlotStart,
    getChoice,
  };
}

/**
 * Like `useSlotPicker`, for a route that takes `weekSlotQuerySchema`. The picker pages by week,
 * and opens on `initialDay` unless that has passed.
 */
export function useWeekSlotPicker(
  initialQuery: SlotQuery = {},
  initialDay?: Instant,
): SlotPickerState {
  const now = useNow();
  const dayOffset = Math.max(
    0,
    differenceInCalendarDays(initialDay ?? now, now),
  );
  const weekStart = addDays(
    now,
    dayOffset - (dayOffset % SLOT_SEARCH_DAY_COUNT),
  );

  return useSlotPicker(
    { ...initialQuery, from: getDayKey(weekStart) },
    initialDay,
  );
}
