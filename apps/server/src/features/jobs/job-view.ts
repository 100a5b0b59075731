import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";

const FURTHER_VISIT_STARTS = sql<Date[]>`array(
  select start_at from reservations where job_id = jobs.id and not is_first_visit order by start_at
)`;

/** Selects every field of the API's `Job`. Callers add filters. */
export function selectJobViews(db: Database) {
  return db
    .selectFrom("jobs")
    .innerJoin("users", "users.id", "jobs.assigneeId")
    .leftJoin("payments", (join) =>
      join
        .onRef("payments.jobId", "=", "jobs.id")
        .on("payments.withdrawnAt", "is", null),
    )
    .select([
      "jobs.id",
      "jobs.offerId",
      "jobs.businessId",
      "jobs.assigneeId",
      "jobs.status",
      "jobs.slotStart",
      "jobs.slotEnd",
      "jobs.needsRescheduling",
      "jobs.reminderSent",
      "jobs.confirmation",
      "jobs.cancelledBy",
      "jobs.noShowAt",
      "jobs.noShowMark",
      "jobs.trade",
      "jobs.jobType",
      "jobs.title",
      "jobs.clientName",
      "jobs.contactId",
      "jobs.seriesId",
      "jobs.distanceKm",
      "jobs.addressText",
      "jobs.addressLat",
      "jobs.addressLng",
      "jobs.windowStart",
      "jobs.windowEnd",
      "jobs.quoteMinCents",
      "jobs.quoteMaxCents",
      "jobs.taxRatePpm",
      "users.displayName as assigneeName",
      "payments.amountCents as billedCents",
      "payments.status as paymentStatus",
      FURTHER_VISIT_STARTS.as("furtherVisitStarts"),
    ]);
}
