import { sql } from "kysely";
import type { Context } from "../context";
import { DEADLINES_TASK_NAME } from "./deadlines";

/** Far longer than a task takes, since each of its port calls has a timeout. */
const MAX_LOCK_MINUTES = 5;

/**
 * Releases the tasks of workers that were killed or lost the database, which graphile-worker does only
 * after four hours. The queue keeps the database's time and not that of the Clock port.
 */
export async function releaseAbandonedTasks({ db }: Context): Promise<void> {
  // A deadline run has no time limit, so its lock does not show that a worker has ended.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${MAX_LOCK_MINUTES})
        and task_identifier <> ${DEADLINES_TASK_NAME}
    ))
  `.execute(db);

  // A failed deadline run is not retried, because the next run does its work.
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = ${DEADLINES_TASK_NAME} and attempts > 0 and locked_at is null
    ))
  `.execute(db);
}
