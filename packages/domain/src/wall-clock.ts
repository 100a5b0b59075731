/**
 * Conversions between instants and wall-clock time in a named zone. A "wall time" is
 * the local date and time encoded as milliseconds since 1970-01-01T00:00 local.
 * Server only: named-zone arithmetic is unreliable on Hermes.
 */
import { tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS } from "./time";

const MAX_CACHED_DAYS_PER_ZONE = 4000;

/** UTC offsets at UTC midnight, by zone and day index. An uncached lookup goes through Intl and is slow. */
const midnightOffsetCache = new Map<string, Map<number, number>>();

function readOffsetMs(timeZone: string, instantMs: number): number {
  return Math.round(tzOffset(timeZone, new Date(instantMs)) * MINUTE_MS);
}

function getMidnightOffsetMs(timeZone: string, utcDayIndex: number): number {
  let offsets = midnightOffsetCache.get(timeZone);
  if (!offsets || offsets.size > MAX_CACHED_DAYS_PER_ZONE) {
    offsets = new Map();
    midnightOffsetCache.set(timeZone, offsets);
  }

  let offsetMs = offsets.get(utcDayIndex);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(timeZone, utcDayIndex * DAY_MS);
    offsets.set(utcDayIndex, offsetMs);
  }

  return offsetMs;
}

function getOffsetMs(timeZone: string, instantMs: number): number {
  const utcDayIndex = Math.floor(instantMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(timeZone, utcDayIndex);
  const isTransitionDay =
    offsetMs !== getMidnightOffsetMs(timeZone, utcDayIndex + 1);

  return isTransitionDay ? readOffsetMs(timeZone, instantMs) : offsetMs;
}

export function convertToWallTime(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMs(timeZone, instantMs);
}

/**
 * Returns the first instant at which the zone's clock reads `wallTimeMs` or later.
 * A repeated time maps to its first occurrence, and a skipped time to the transition.
 */
export function convertToInstant(wallTimeMs: number, timeZone: string): number {
  const earlierOffsetMs = getOffsetMs(timeZone, wallTimeMs - DAY_MS);
  const laterOffsetMs = getOffsetMs(timeZone, wallTimeMs + DAY_MS);
  if (earlierOffsetMs === laterOffsetMs) return wallTimeMs - earlierOffsetMs;

  let instantMs = wallTimeMs - Math.max(earlierOffsetMs, laterOffsetMs);
  while (convertToWallTime(instantMs, timeZone) < wallTimeMs) {
    instantMs += MINUTE_MS;
  }

  return instantMs;
}

/** Returns the local date at `instantMs` as a count of days since 1970-01-01. */
export function getLocalDayIndex(instantMs: number, timeZone: string): number {
  return Math.floor(convertToWallTime(instantMs, timeZone) / DAY_MS);
}

/** Returns 0 for Sunday to 6 for Saturday. Day index 0 was a Thursday. */
export function getWeekday(dayIndex: number): number {
  return (dayIndex + 4) % 7;
}
