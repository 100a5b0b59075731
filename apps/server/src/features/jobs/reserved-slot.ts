import { sql } from "kysely";

/** True for a row of `jobs` whose first visit is reserved. `needs_rescheduling` can refer to a further visit. */
export const HAS_RESERVED_SLOT = sql<boolean>`exists (
  select from reservations where reservations.job_id = jobs.id and reservations.is_first_visit
)`;
