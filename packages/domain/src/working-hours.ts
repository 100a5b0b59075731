/** A weekly recurring range of wall-clock time in the business's zone. Weekday 0 is Sunday. */
export interface WorkingRange {
  weekday: number;
  startMinute: number;
  endMinute: number;
}

export const SLOT_STEP_MINUTES = 30;

export const MAX_BUFFER_MINUTES = 120;

export const DEFAULT_WORKING_DAY = { startMinute: 8 * 60, endMinute: 17 * 60 };

/** Monday to Friday. */
export const DEFAULT_WORKING_RANGES: readonly WorkingRange[] = [
  1, 2, 3, 4, 5,
].map((weekday) => ({ weekday, ...DEFAULT_WORKING_DAY }));

/** Sorts `ranges` and merges those that overlap or touch on one weekday. */
export function mergeWorkingRanges(
  ranges: readonly WorkingRange[],
): WorkingRange[] {
  const sortedRanges = [...ranges].sort(
    (first, second) =>
      first.weekday - second.weekday || first.startMinute - second.startMinute,
  );
  const mergedRanges: WorkingRange[] = [];

  for (const range of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (
      previous?.weekday === range.weekday &&
      range.startMinute <= previous.endMinute
    ) {
      previous.endMinute = Math.max(previous.endMinute, range.endMinute);
    } else {
      mergedRanges.push({ ...range });
    }
  }

  return mergedRanges;
}

/** Returns `estHours` rounded up to the slot step, capped at the longest working range. */
export function getDefaultSlotMinutes(
  estHours: number,
  workingRanges: readonly WorkingRange[],
): number {
  const estimatedMinutes =
    Math.ceil((estHours * 60) / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES;
  if (workingRanges.length === 0) return estimatedMinutes;

  const rangeLengths = workingRanges.map(
    (range) => range.endMinute - range.startMinute,
  );

  return Math.min(estimatedMinutes, Math.max(...rangeLengths));
}
