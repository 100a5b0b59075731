import { DAY_MS } from "./time";

export const SERIES_INTERVAL_WEEKS = [1, 2, 4] as const;

/** How far ahead the jobs of a series are booked. */
export const SERIES_HORIZON_WEEKS = 12;

const WEEK_MS = 7 * DAY_MS;

interface SeriesRule {
  intervalWeeks: number;
  /** The wall time (see wall-clock.ts) of the first occurrence that has no job yet. */
  nextWallTimeMs: number;
}

/** Returns the latest wall time that is booked at `now`. It ignores the zone's offset, so one query serves all zones. */
export function getHorizonWallTime(now: Date): number {
  return now.getTime() + SERIES_HORIZON_WEEKS * WEEK_MS;
}

/** Wall time has no clock changes, so adding whole weeks keeps the weekday and the time of day. */
export function addWeeks(wallTimeMs: number, weekCount: number): number {
  return wallTimeMs + weekCount * WEEK_MS;
}

/** Returns the occurrences that have entered the horizon, and the first one beyond it. */
export function advanceSeries(
  rule: SeriesRule,
  now: Date,
): { dueWallTimesMs: number[]; nextWallTimeMs: number } {
  const dueWallTimesMs: number[] = [];
  let { nextWallTimeMs } = rule;

  while (nextWallTimeMs <= getHorizonWallTime(now)) {
    dueWallTimesMs.push(nextWallTimeMs);
    nextWallTimeMs = addWeeks(nextWallTimeMs, rule.intervalWeeks);
  }

  return { dueWallTimesMs, nextWallTimeMs };
}
