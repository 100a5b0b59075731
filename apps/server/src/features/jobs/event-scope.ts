import type { Database } from "../../platform/database/connection";
import type { DomainEvents } from "../../platform/tasks/domain-events";
import type { JobOverview } from "./job-overview";

/** Whether an event concerns its job alone or stands for the job's whole series. */
export type EventScope = "job" | "series";

/**
 * If the event is one of the cancellations that ended the job's series, returns the id of the job
 * that was cancelled last. All of them give the same id.
 */
export async function findSeriesEndJobId(
  db: Database,
  job: JobOverview,
  { type, jobEventId }: DomainEvents["job.event_recorded"],
): Promise<string | undefined> {
  const isCancellation =
    type === "cancelled_by_pro" || type === "cancelled_by_client";
  if (!job.seriesEndedAt || !isCancellation) return undefined;

  const endEvents = await db
    .selectFrom("jobs")
    .innerJoin("jobEvents", "jobEvents.jobId", "jobs.id")
    .select(["jobEvents.id", "jobEvents.jobId"])
    .where("seriesId", "=", job.seriesId)
    .where("type", "=", type)
    .where("occurredAt", "=", job.seriesEndedAt)
    .orderBy("jobEvents.id")
    .execute();

  return endEvents.some((event) => event.id === jobEventId)
    ? endEvents.at(-1)?.jobId
    : undefined;
}

/** Booking or ending a series can record an event on many jobs. One stands for the series, and the rest give null. */
export async function getEventScope(
  db: Database,
  job: JobOverview,
  event: DomainEvents["job.event_recorded"],
): Promise<EventScope | null> {
  if (job.seriesId && event.type === "booked")
    return event.actorId ? "series" : null;

  const seriesEndJobId = await findSeriesEndJobId(db, job, event);
  if (!seriesEndJobId) return "job";

  return seriesEndJobId === job.id ? "series" : null;
}
