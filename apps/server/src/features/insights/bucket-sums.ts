import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { BusinessSnapshot } from "./business-snapshot";

/** Consecutive time buckets: each lasts from its start to the next one's, and the last until `end`. */
export interface Buckets {
  starts: Date[];
  end: Date;
}

/** A bucket with no rows has no sum. */
export interface BucketSum {
  bucketIndex: number;
  total: number;
  rowCount: number;
}

/** Selects `occurred_at` and `value` for each metric. A rate is the mean of values that are 0 or 1. */
function defineSamples({ id, now }: BusinessSnapshot) {
  return {
    earnings: sql`
      select paid_at as occurred_at, amount_cents - tax_cents as value
      from payments
      where business_id = ${id} and status = 'succeeded'`,

    // A pending offer that is past its deadline has expired, even if that is not stored yet.
    acceptances: sql`
      select created_at as occurred_at, (status = 'accepted')::int as value
      from offers
      where business_id = ${id} and (
        status in ('accepted', 'declined')
        or (status in ('expired', 'pending') and is_covered and expiry_cause = 'timeout' and expires_at <= ${now})
      )`,

    // A job that was finished ahead of its slot counts at once, not only when the slot arrives.
    noShows: sql`
      select least(slot_start, ${now}) as occurred_at, (status = 'no_show')::int as value
      from jobs
      where business_id = ${id} and status in ('completed', 'paid', 'no_show')`,

    stars: sql`
      select created_at as occurred_at, stars as value
      from ratings
      where subject_id = ${id} and revealed_at is not null`,
  };
}

export type Metric = keyof ReturnType<typeof defineSamples>;

async function sumByBucket(
  db: Database,
  samples: RawBuilder<unknown>,
  { starts, end }: Buckets,
): Promise<BucketSum[]> {
  const { rows } = await sql<BucketSum>`
    select width_bucket(occurred_at, ${starts}::timestamptz[]) - 1 as bucket_index,
      sum(value) as total, count(*) as row_count
    from (${samples}) as samples
    where occurred_at >= ${starts[0]} and occurred_at < ${end}
    group by bucket_index
  `.execute(db);

  return rows;
}

export async function loadBucketSums(
  db: Database,
  business: BusinessSnapshot,
  buckets: Buckets,
): Promise<Record<Metric, BucketSum[]>> {
  const samples = defineSamples(business);

  return {
    earnings: await sumByBucket(db, samples.earnings, buckets),
    acceptances: await sumByBucket(db, samples.acceptances, buckets),
    noShows: await sumByBucket(db, samples.noShows, buckets),
    stars: await sumByBucket(db, samples.stars, buckets),
  };
}
