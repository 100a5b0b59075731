import type { Performance } from "@doorstep/contract/insights";
import {
  convertToInterval,
  getPreviousRange,
  getRangeDates,
  splitIntoWeeks,
  type DayRange,
} from "@doorstep/domain/day-range";
import { createRatio, type Ratio } from "@doorstep/domain/ratio";
import { sumBy } from "es-toolkit";
import type { Database } from "../../platform/database/connection";
import { loadBucketSums, type BucketSum, type Metric } from "./bucket-sums";
import type { BusinessSnapshot } from "./business-snapshot";

function combineBuckets(sums: BucketSum[], bucketIndexes: number[]): Ratio {
  const includedSums = sums.filter((sum) =>
    bucketIndexes.includes(sum.bucketIndex),
  );

  return createRatio(
    sumBy(includedSums, (sum) => sum.total),
    sumBy(includedSums, (sum) => sum.rowCount),
  );
}

function buildPerformance(
  range: DayRange,
  sums: Record<Metric, BucketSum[]>,
  bucketIndexes: number[],
): Performance {
  return {
    ...getRangeDates(range),
    earningsCents: combineBuckets(sums.earnings, bucketIndexes).numerator,
    acceptanceRate: combineBuckets(sums.acceptances, bucketIndexes),
    noShowRate: combineBuckets(sums.noShows, bucketIndexes),
    averageRating: combineBuckets(sums.stars, bucketIndexes),
  };
}

export async function getPerformance(
  db: Database,
  business: BusinessSnapshot,
  range: DayRange,
): Promise<{
  current: Performance;
  previous: Performance;
  weeks: Performance[];
}> {
  const previousRange = getPreviousRange(range);
  const weeks = splitIntoWeeks(range);

  // Bucket 0 is the previous period, and bucket N + 1 is week N of the current one.
  const sums = await loadBucketSums(db, business, {
    starts: [previousRange, ...weeks].map(
      (bucket) =>
        new Date(convertToInterval(bucket, business.timeZone).startMs),
    ),
    end: new Date(convertToInterval(range, business.timeZone).endMs),
  });

  return {
    current: buildPerformance(
      range,
      sums,
      weeks.map((_, index) => index + 1),
    ),
    previous: buildPerformance(previousRange, sums, [0]),
    weeks: weeks.map((week, index) =>
      buildPerformance(week, sums, [index + 1]),
    ),
  };
}
