import { DAY_MS, MINUTE_MS, hasOverlap, type Interval } from "./time";
import { convertToInstant, getLocalDayIndex, getWeekday } from "./wall-clock";
import { SLOT_STEP_MINUTES, type WorkingRange } from "./working-hours";

/** Everything that determines when one person can take a job. */
export interface PersonCalendar {
  timeZone: string;
  /** Sorted by start and disjoint within a weekday. */
  workingRanges: readonly WorkingRange[];
  bufferMinutes: number;
  reservations: readonly Interval[];
  timeOff: readonly Interval[];
}

export interface SlotQuery {
  /** Slots that overlap this interval are returned. */
  window: Interval;
  durationMinutes: number;
  nowMs: number;
}

export type WorkingHours = Pick<PersonCalendar, "timeZone" | "workingRanges">;

const SLOT_STEP_MS = SLOT_STEP_MINUTES * MINUTE_MS;

/** Returns the working ranges that overlap `window` as whole intervals, in order. */
export function listWorkingIntervals(
  { timeZone, workingRanges }: WorkingHours,
  window: Interval,
): Interval[] {
  const intervals: Interval[] = [];
  const lastDayIndex = getLocalDayIndex(window.endMs, timeZone);

  for (
    let dayIndex = getLocalDayIndex(window.startMs, timeZone);
    dayIndex <= lastDayIndex;
    dayIndex++
  ) {
    const weekday = getWeekday(dayIndex);
    const midnightMs = dayIndex * DAY_MS;

    for (const range of workingRanges) {
      if (range.weekday !== weekday) continue;

      const interval = {
        startMs: convertToInstant(
          midnightMs + range.startMinute * MINUTE_MS,
          timeZone,
        ),
        endMs: convertToInstant(
          midnightMs + range.endMinute * MINUTE_MS,
          timeZone,
        ),
      };
      if (hasOverlap(interval, window)) intervals.push(interval);
    }
  }

  return intervals;
}

/** Returns when the work at `instantMs` ends. Intervals that touch, as at midnight, count as one. */
function getWorkEndMs(
  workingIntervals: readonly Interval[],
  instantMs: number,
): number {
  let workEndMs = instantMs;
  for (const { startMs, endMs } of workingIntervals) {
    if (startMs > workEndMs) break;

    workEndMs = Math.max(workEndMs, endMs);
  }

  return workEndMs;
}

export function isWithinWorkingHours(
  hours: WorkingHours,
  interval: Interval,
): boolean {
  const workingIntervals = listWorkingIntervals(hours, interval);

  return interval.endMs <= getWorkEndMs(workingIntervals, interval.startMs);
}

/** Returns time off and reservations sorted by start. The buffer extends reservations only. */
export function listBlockedIntervals(calendar: PersonCalendar): Interval[] {
  const bufferMs = calendar.bufferMinutes * MINUTE_MS;

  return calendar.reservations
    .map(({ startMs, endMs }) => ({
      startMs: startMs - bufferMs,
      endMs: endMs + bufferMs,
    }))
    .concat(calendar.timeOff)
    .sort((first, second) => first.startMs - second.startMs);
}

/** The single definition of a free slot, shared by matching, the slot picker and every booking. */
export function listFreeSlots(
  calendar: PersonCalendar,
  { window, durationMinutes, nowMs }: SlotQuery,
): Interval[] {
  const durationMs = durationMinutes * MINUTE_MS;
  const blockedIntervals = listBlockedIntervals(calendar);
  const workingIntervals = listWorkingIntervals(calendar, {
    startMs: window.startMs - durationMs,
    endMs: window.endMs + durationMs,
  });
  const slots: Interval[] = [];

  // Slot starts only increase, so one forward pass over the blocked intervals suffices.
  let blockedIndex = 0;
  let nextBlocked = blockedIntervals[blockedIndex];

  for (const working of workingIntervals) {
    const lastStartMs =
      getWorkEndMs(workingIntervals, working.startMs) - durationMs;

    for (
      let startMs = working.startMs;
      startMs < working.endMs && startMs <= lastStartMs;
      startMs += SLOT_STEP_MS
    ) {
      while (nextBlocked && nextBlocked.endMs <= startMs) {
        nextBlocked = blockedIntervals[++blockedIndex];
      }

      const slot = { startMs, endMs: startMs + durationMs };
      const isBlocked =
        nextBlocked !== undefined && hasOverlap(slot, nextBlocked);
      if (!isBlocked && startMs >= nowMs && hasOverlap(slot, window))
        slots.push(slot);
    }
  }

  return slots;
}

export function isSlotFree(
  calendar: PersonCalendar,
  slot: Interval,
  nowMs: number,
): boolean {
  const durationMinutes = (slot.endMs - slot.startMs) / MINUTE_MS;

  return listFreeSlots(calendar, { window: slot, durationMinutes, nowMs }).some(
    (freeSlot) => freeSlot.startMs === slot.startMs,
  );
}
