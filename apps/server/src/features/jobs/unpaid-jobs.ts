import { sql } from "kysely";

/** A job stays `completed` until its payment succeeds. Written as in the indexes of `jobs`, so that the planner uses them. */
export const IS_UNPAID = sql<boolean>`(jobs.status = 'completed')`;

/** For an unpaid row of `jobs`: the amount of its payment or, before there is one, the total that awaits approval. */
export const OWED_CENTS = sql<number | null>`coalesce(
  (select amount_cents from payments where job_id = jobs.id and withdrawn_at is null),
  (select total_cents from approvals where job_id = jobs.id and status = 'pending')
)`;
