import { MINUTE_MS, addMilliseconds } from "@doorstep/domain/time";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { clamp, range } from "es-toolkit/math";
import type { Instant } from "../../platform/format/date-format";
import {
  getInstantAtMinute,
  getMinuteOfDay,
  shiftDay,
} from "../../platform/format/local-days";

/** The smallest clock change in use. */
const HALF_HOUR_MINUTES = 30;

/** The vertical axis of the time grid: the minutes that elapse on `day`, which has 23 to 25 hours. */
export interface TimeAxis {
  day: Date;
  lengthMinutes: number;
}

export interface Period {
  start: Instant;
  end: Instant;
}

/** Uses the longest of `days`, so that an hour repeated by a clock change gets a row of its own. */
export function createTimeAxis(days: readonly Date[]): TimeAxis {
  return days
    .map((day) => ({
      day,
      lengthMinutes: differenceInMinutes(shiftDay(day, 1), day),
    }))
    .reduce((longest, axis) =>
      axis.lengthMinutes > longest.lengthMinutes ? axis : longest,
    );
}

export function listAxisHours(
  axis: TimeAxis,
): { axisMinute: number; hour: number }[] {
  return range(0, axis.lengthMinutes, HALF_HOUR_MINUTES).flatMap(
    (axisMinute) => {
      const instant = addMilliseconds(axis.day, axisMinute * MINUTE_MS);

      return instant.getMinutes() === 0
        ? { axisMinute, hour: instant.getHours() }
        : [];
    },
  );
}

/** Returns the position of `instant` in the column of `day`, clamped to the axis. */
export function getAxisMinute(
  axis: TimeAxis,
  day: Date,
  instant: Instant,
): number {
  const instantOnAxis =
    day.getTime() === axis.day.getTime()
      ? instant
      : getInstantAtMinute(axis.day, getMinuteOfDay(day, new Date(instant)));

  return clamp(
    differenceInMinutes(instantOnAxis, axis.day),
    0,
    axis.lengthMinutes,
  );
}

export function filterByDay<Item extends Period>(
  periods: readonly Item[],
  day: Date,
): Item[] {
  const nextDay = shiftDay(day, 1);

  return periods.filter(
    ({ start, end }) => new Date(start) < nextDay && new Date(end) > day,
  );
}
