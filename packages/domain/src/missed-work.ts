import type { Trade } from "./catalog";
import { HALF_DAYS, type HalfDay } from "./half-days";
import {
  hasFreeSlot,
  listWorkOptions,
  type InterpretedRequest,
} from "./matching";
import { canWorkInTrade, type TradeSkills } from "./permissions";
import type { WorkingHours } from "./slots";
import type { Interval } from "./time";
import { getLocalDayIndex, getWeekday } from "./wall-clock";
import { mergeWorkingRanges } from "./working-hours";

export const MISSED_WORK_DAY_COUNT = 30;

/** How far beyond its radius a request still counts as near a business. */
export const MISSED_WORK_MARGIN_KM = 10;

/** Requests inside the radius, with the same trades and timing, that did not reach the business. */
export interface MissedRequestGroup extends Omit<
  InterpretedRequest,
  "jobTypes"
> {
  window: Interval;
  estHours: number;
  /** No slot that starts before this could have been offered. */
  earliestStartMs: number;
  requestCount: number;
}

interface Team {
  trades: readonly Trade[];
  people: readonly (TradeSkills & { calendar: WorkingHours })[];
}

type SuggestedHalfDay = HalfDay & { requestCount: number };

/** Applies the matching rule to an empty calendar, so that bookings and time off play no part. */
function fitsHours(
  group: MissedRequestGroup,
  { timeZone, workingRanges }: WorkingHours,
): boolean {
  const calendar = {
    timeZone,
    workingRanges,
    bufferMinutes: 0,
    reservations: [],
    timeOff: [],
  };

  return hasFreeSlot(calendar, group, group.earliestStartMs);
}

function fitsTeamHours(group: MissedRequestGroup, team: Team): boolean {
  return listWorkOptions({ ...group, jobTypes: [] })
    .filter(({ trade }) => team.trades.includes(trade))
    .some(({ trade }) =>
      team.people.some(
        (person) =>
          canWorkInTrade(person, trade) && fitsHours(group, person.calendar),
      ),
    );
}

function sumRequests(groups: readonly MissedRequestGroup[]): number {
  return groups.reduce((sum, group) => sum + group.requestCount, 0);
}

function listWeekdays(
  { startMs, endMs }: Interval,
  timeZone: string,
): number[] {
  const firstDayIndex = getLocalDayIndex(startMs, timeZone);
  const dayCount = getLocalDayIndex(endMs, timeZone) - firstDayIndex + 1;

  return Array.from({ length: dayCount }, (_, index) =>
    getWeekday(firstDayIndex + index),
  );
}

/** Returns the half-day that, added to `workingRanges`, fits the most requests; of equal ones, the earliest in the week. */
function findBestHalfDay(
  groups: readonly MissedRequestGroup[],
  { timeZone, workingRanges }: WorkingHours,
): SuggestedHalfDay | null {
  // Most windows lie within one day, so comparing weekdays first skips most slot searches.
  const candidates = groups.map((group) => ({
    ...group,
    weekdays: listWeekdays(group.window, timeZone),
  }));
  let bestHalfDay: SuggestedHalfDay | null = null;

  for (const halfDay of HALF_DAYS) {
    const extendedHours = {
      timeZone,
      workingRanges: mergeWorkingRanges([...workingRanges, halfDay]),
    };
    const requestCount = sumRequests(
      candidates.filter(
        (group) =>
          group.weekdays.includes(halfDay.weekday) &&
          fitsHours(group, extendedHours),
      ),
    );
    if (requestCount > (bestHalfDay?.requestCount ?? 0))
      bestHalfDay = { ...halfDay, requestCount };
  }

  return bestHalfDay;
}

/** Counts the requests that fit nobody's current hours. The suggestion is for the owner, who works in every trade. */
export function summarizeMissedHours(
  groups: readonly MissedRequestGroup[],
  team: Team,
): { outsideHoursCount: number; bestHalfDay: SuggestedHalfDay | null } {
  const outsideGroups = groups.filter((group) => !fitsTeamHours(group, team));
  const owner = team.people.find((person) => person.role === "owner");

  return {
    outsideHoursCount: sumRequests(outsideGroups),
    bestHalfDay: owner ? findBestHalfDay(outsideGroups, owner.calendar) : null,
  };
}
