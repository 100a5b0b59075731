import { sql } from "kysely";

/** For a row of `jobs`: the ids of the accounts that `canAccessJob` admits. */
export const JOB_MEMBER_IDS = sql<string[]>`(
  array(
    select id from users
    where business_id = jobs.business_id and (role = 'owner' or id = jobs.assignee_id)
  ) || array_remove(array[jobs.client_id], null)
)`;
