/** Job queries shared by notifications and client e-mails. */
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import type { DomainEvents } from "../../platform/tasks/domain-events";

export interface JobOverview extends Row<"jobs"> {
  businessName: string;
  timeZone: string;
  /** Null once the owner's account is deleted. */
  ownerId: string | null;
  intervalWeeks: number | null;
  seriesEndedAt: Date | null;
}

export function findJobOverview(
  db: Database,
  jobId: string,
): Promise<JobOverview | undefined> {
  return db
    .selectFrom("jobs")
    .innerJoin("businesses", "businesses.id", "jobs.businessId")
    .leftJoin("users as owners", (join) =>
      join
        .onRef("owners.businessId", "=", "jobs.businessId")
        .on("owners.role", "=", sql.lit("owner")),
    )
    .leftJoin("jobSeries", "jobSeries.id", "jobs.seriesId")
    .selectAll("jobs")
    .select([
      "businesses.name as businessName",
      "businesses.timeZone",
      "owners.id as ownerId",
      "jobSeries.intervalWeeks",
      "jobSeries.endedAt as seriesEndedAt",
    ])
    .where("jobs.id", "=", jobId)
    .executeTakeFirst();
}

export async function listUpcomingVisitStarts(
  db: Database,
  jobId: string,
  now: Date,
): Promise<Date[]> {
  const visits = await db
    .selectFrom("reservations")
    .select("startAt")
    .where("jobId", "=", jobId)
    .where("isFirstVisit", "=", false)
    .where("startAt", ">=", now)
    .orderBy("startAt")
    .execute();

  return visits.map((visit) => visit.startAt);
}

/** Returns null when the visit was moved, removed or begun after its reminder was queued. */
export async function findReminderSubject(
  db: Database,
  { reservationId, revision }: DomainEvents["reminder.due"],
  now: Date,
): Promise<{ job: JobOverview; visit: Row<"reservations"> } | null> {
  const visit = await db
    .selectFrom("reservations")
    .selectAll()
    .where("id", "=", reservationId)
    .where("revision", "=", revision)
    .where("startAt", ">", now)
    .executeTakeFirst();
  const job = visit && (await findJobOverview(db, visit.jobId));

  return visit && job ? { job, visit } : null;
}
