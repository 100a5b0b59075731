export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

/** A half-open interval in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function createInterval(start: Date, end: Date): Interval {
  return { startMs: start.getTime(), endMs: end.getTime() };
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
