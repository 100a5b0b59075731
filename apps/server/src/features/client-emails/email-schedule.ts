/** E-mails about the times of own-client jobs. Marketplace clients get pushes instead. */
import type { Context } from "../../platform/context";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { getEventScope } from "../jobs/event-scope";
import {
  findJobOverview,
  findReminderSubject,
  listUpcomingVisitStarts,
  type JobOverview,
} from "../jobs/job-overview";
import {
  buildScheduleContent,
  findEventWording,
  REMINDER_WORDING,
  SERIES_END_WORDING,
  type EventWording,
} from "./email-content";
import { sendClientEmail } from "./send-client-email";

async function listTimes(
  { db, ports }: Context,
  job: JobOverview,
  { times }: EventWording,
): Promise<Date[] | null> {
  switch (times) {
    case "none":
      return null;
    case "slot":
      return [job.slotStart];
    case "visits":
      return listUpcomingVisitStarts(db, job.id, ports.clock.getNow());
    case "series": {
      const remainingJobs = await db
        .selectFrom("jobs")
        .select("slotStart")
        .where("seriesId", "=", job.seriesId)
        .where("status", "=", "booked")
        .where("slotStart", ">", ports.clock.getNow())
        .orderBy("slotStart")
        .execute();

      return remainingJobs.map(({ slotStart }) => slotStart);
    }
  }
}

export async function emailScheduleChange(
  context: Context,
  event: DomainEvent<"job.event_recorded">,
): Promise<void> {
  const { db, settings } = context;
  const job = await findJobOverview(db, event.jobId);
  if (!job || job.clientId) return;

  const scope = await getEventScope(db, job, event);
  const wording = scope && findEventWording(scope, event.type);
  if (!wording) return;

  // A delayed confirmation must not arrive after the job's cancellation.
  const isCancelled = scope === "job" && job.status === "cancelled";
  if (isCancelled && !wording.isCancellation) return;

  const visitStarts = await listTimes(context, job, wording);
  const content = buildScheduleContent(
    job,
    wording,
    visitStarts,
    settings.locale,
  );

  await sendClientEmail(context, job, content, event);
}

export async function emailSeriesEnd(
  context: Context,
  event: DomainEvent<"series.ended">,
): Promise<void> {
  const job = await findJobOverview(context.db, event.jobId);
  if (!job) return;

  const content = buildScheduleContent(
    job,
    SERIES_END_WORDING,
    await listTimes(context, job, SERIES_END_WORDING),
    context.settings.locale,
  );

  await sendClientEmail(context, job, content, event);
}

export async function emailReminder(
  context: Context,
  event: DomainEvent<"reminder.due">,
): Promise<void> {
  const { db, ports, settings } = context;
  const subject = await findReminderSubject(db, event, ports.clock.getNow());
  if (!subject || subject.job.clientId) return;

  const { job, visit } = subject;
  const content = buildScheduleContent(
    job,
    REMINDER_WORDING[event.hoursBefore],
    [visit.startAt],
    settings.locale,
  );

  await sendClientEmail(context, job, content, event);
}
