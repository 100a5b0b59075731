import type { Insights, InsightsQuery } from "@doorstep/contract/insights";
import {
  convertToInterval,
  getPreviousRange,
  type DayRange,
} from "@doorstep/domain/day-range";
import { DAY_MS } from "@doorstep/domain/time";
import { getLocalDayIndex } from "@doorstep/domain/wall-clock";
import { mergeWorkingRanges } from "@doorstep/domain/working-hours";
import type { Database } from "../../platform/database/connection";
import type { BusinessSnapshot } from "./business-snapshot";
import { getMissedWork } from "./get-missed-work";
import { getPerformance } from "./get-performance";
import { getRepeatClientShare } from "./get-repeat-client-share";
import { getRequestCountsByHour } from "./get-request-counts-by-hour";
import { listTopJobTypes } from "./list-top-job-types";

function resolveDayRange(
  { dayCount, endDate }: InsightsQuery,
  { now, timeZone }: BusinessSnapshot,
): DayRange {
  const lastDayIndex = endDate
    ? Date.parse(endDate) / DAY_MS
    : getLocalDayIndex(now.getTime(), timeZone);

  return {
    startDayIndex: lastDayIndex + 1 - dayCount,
    endDayIndex: lastDayIndex + 1,
  };
}

export async function getInsights(
  db: Database,
  business: BusinessSnapshot,
  query: InsightsQuery,
): Promise<Insights> {
  const range = resolveDayRange(query, business);
  const current = convertToInterval(range, business.timeZone);
  const previous = convertToInterval(
    getPreviousRange(range),
    business.timeZone,
  );

  // Only the market scans run concurrently, so that one request holds at most three connections.
  const [topJobTypes, requestCountsByHour, missedWork] = await Promise.all([
    listTopJobTypes(db, business, { current, previous }),
    getRequestCountsByHour(db, business, current),
    getMissedWork(db, business),
  ]);
  const performance = await getPerformance(db, business, range);

  return {
    current: {
      ...performance.current,
      repeatClientShare: await getRepeatClientShare(db, business.id, current),
    },
    previous: {
      ...performance.previous,
      repeatClientShare: await getRepeatClientShare(db, business.id, previous),
    },
    weeks: performance.weeks,
    topJobTypes,
    requestCountsByHour,
    workingRanges: mergeWorkingRanges(
      business.people.flatMap((person) => person.calendar.workingRanges),
    ),
    missedWork,
  };
}
