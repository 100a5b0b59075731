import type { JobType, Trade } from "./catalog";
import { listWorkOptions, type InterpretedRequest } from "./matching";
import { getWeekday } from "./wall-clock";

const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

const TOP_JOB_TYPE_COUNT = 8;

/** Requests that need the same work. */
export interface WorkGroup extends InterpretedRequest {
  requestCount: number;
}

interface JobTypeDemand {
  trade: Trade;
  jobType: JobType;
  requestCount: number;
}

/** Counts each request under the job types that a business of `trades` would be offered. */
function countByJobType(
  groups: readonly WorkGroup[],
  trades: readonly Trade[],
): Map<string, JobTypeDemand> {
  const demandByKey = new Map<string, JobTypeDemand>();

  for (const group of groups) {
    const work = listWorkOptions(group).find(({ trade }) =>
      trades.includes(trade),
    );
    if (!work) continue;

    for (const jobType of new Set(work.jobTypes)) {
      const key = `${work.trade}:${jobType}`;
      const requestCount =
        group.requestCount + (demandByKey.get(key)?.requestCount ?? 0);
      demandByKey.set(key, { trade: work.trade, jobType, requestCount });
    }
  }

  return demandByKey;
}

export function rankJobTypes(
  groups: { current: readonly WorkGroup[]; previous: readonly WorkGroup[] },
  trades: readonly Trade[],
): (JobTypeDemand & { previousRequestCount: number })[] {
  const previousDemand = countByJobType(groups.previous, trades);

  return [...countByJobType(groups.current, trades)]
    .map(([key, demand]) => ({
      ...demand,
      previousRequestCount: previousDemand.get(key)?.requestCount ?? 0,
    }))
    .sort(
      (first, second) =>
        second.requestCount - first.requestCount ||
        first.jobType.localeCompare(second.jobType) ||
        first.trade.localeCompare(second.trade),
    )
    .slice(0, TOP_JOB_TYPE_COUNT);
}

/** Requests whose windows overlap the same hours of the week. */
interface WindowGroup {
  /** Local hours since 1970-01-01T00:00, modulo HOURS_PER_WEEK. */
  startHourIndex: number;
  /** At most HOURS_PER_WEEK, so that a request counts once per hour of the week. */
  hourCount: number;
  requestCount: number;
}

/** Returns the number of windows that overlap each hour, indexed by weekday (0 is Sunday) and then by hour. */
export function countRequestsByHour(
  groups: readonly WindowGroup[],
): number[][] {
  const counts = Array.from({ length: 7 }, () =>
    new Array<number>(HOURS_PER_DAY).fill(0),
  );

  for (const { startHourIndex, hourCount, requestCount } of groups) {
    for (
      let hourIndex = startHourIndex;
      hourIndex < startHourIndex + hourCount;
      hourIndex++
    ) {
      const dayCounts =
        counts[getWeekday(Math.floor(hourIndex / HOURS_PER_DAY))];
      const hour = hourIndex % HOURS_PER_DAY;
      if (dayCounts) dayCounts[hour] = (dayCounts[hour] ?? 0) + requestCount;
    }
  }

  return counts;
}
