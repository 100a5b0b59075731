import { getReminderRule } from "@doorstep/domain/job-notifications";
import { formatVisitTime } from "@doorstep/domain/visit-time-format";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { findReminderSubject } from "../jobs/job-overview";
import { notifyJobParticipants } from "./notify-job-participants";

export async function notifyOfReminder(
  tx: Transaction,
  event: DomainEvent<"reminder.due">,
  locale: string,
): Promise<void> {
  const subject = await findReminderSubject(tx.db, event, tx.now);
  if (!subject) return;

  const { job, visit } = subject;
  const isUnconfirmed =
    visit.isFirstVisit &&
    (job.confirmation === "pending" || job.confirmation === "missed");

  await notifyJobParticipants(tx, job, {
    rule: getReminderRule(event.hoursBefore, isUnconfirmed),
    sourceId: event.eventId,
    actorId: null,
    detailText: formatVisitTime(visit.startAt, {
      locale,
      timeZone: job.timeZone,
    }),
  });
}
