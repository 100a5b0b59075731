import { sql } from "kysely";
import { JOB_MEMBER_IDS } from "../jobs/job-member-ids";

/**
 * False for a notification about a job that its recipient can no longer open.
 * It is checked on each read and push, so that a reassignment or a removal from the team takes effect at once.
 */
export const IS_ACCESSIBLE_TO_RECIPIENT = sql<boolean>`(
  notifications.job_id is null or (
    select notifications.account_id = any(${JOB_MEMBER_IDS})
    from jobs
    where jobs.id = notifications.job_id
  )
)`;
