import type { Database } from "../../platform/database/connection";
import type { DomainEvents } from "../../platform/tasks/domain-events";
import type { JobOverview } from "./job-overview";

/** Whether an event concerns its job alone or stands for the job's whole series. */
export type EventScope = "job" | "series";

async function listSeriesEndEventIds(
  db: Database,
  job: JobOverview,
): Promise<number[]> {
  const events = await db
    .selectFrom("jobs")
    .innerJoin("jobEvents", "jobEvents.jobId", "jobs.id")
    .select("jobEvents.id")
    .where("seriesId", "=", job.seriesId)
    .where("type", "=", "cancelled_by_pro")
    .where("occurredAt", "=", job.seriesEndedAt)
    .orderBy("jobEvents.id")
    .execute();

  return events.map((event) => event.id);
}

/** Booking or ending a series can record an event on many jobs. One stands for the series, and the rest give null. */
export async function getEventScope(
  db: Database,
  job: JobOverview,
  { type, actorId, jobEventId }: DomainEvents["job.event_recorded"],
): Promise<EventScope | null> {
  if (job.seriesId && type === "booked") return actorId ? "series" : null;
  if (!job.seriesEndedAt || type !== "cancelled_by_pro") return "job";

  const endEventIds = await listSeriesEndEventIds(db, job);
  if (!endEventIds.includes(jobEventId)) return "job";

  return jobEventId === endEventIds.at(-1) ? "series" : null;
}
