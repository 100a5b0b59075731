import {
  JOB_NOTIFICATION_RULES,
  SERIES_NOTIFICATION_RULES,
  type JobNotificationRule,
} from "@doorstep/domain/job-notifications";
import { formatMoney } from "@doorstep/domain/money-format";
import { formatVisitTime } from "@doorstep/domain/visit-time-format";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { findSeriesEndJobId, getEventScope } from "../jobs/event-scope";
import {
  findJobOverview,
  listUpcomingVisitStarts,
  type JobOverview,
} from "../jobs/job-overview";
import { findPayment } from "../payments/payments";
import { notifyJobParticipants } from "./notify-job-participants";

async function loadDetailText(
  { db, now }: Transaction,
  job: JobOverview,
  { detail }: JobNotificationRule,
  locale: string,
): Promise<string | null> {
  const formatTime = (start: Date): string =>
    formatVisitTime(start, { locale, timeZone: job.timeZone });

  switch (detail) {
    case undefined:
      return null;
    case "slot":
      return formatTime(job.slotStart);
    case "visits": {
      const starts = await listUpcomingVisitStarts(db, job.id, now);

      return starts.length > 0
        ? `Coming up: ${starts.map(formatTime).join("; ")}`
        : "No further visit is planned";
    }
    case "amount": {
      const payment = await findPayment(db, job.id);

      return payment
        ? formatMoney(payment.amountCents, {
            currency: payment.currency,
            locale,
          })
        : null;
    }
  }
}

export async function notifyOfJobEvent(
  tx: Transaction,
  event: DomainEvent<"job.event_recorded">,
  locale: string,
): Promise<void> {
  const job = await findJobOverview(tx.db, event.jobId);
  if (!job) return;

  // The jobs that end a series can have different assignees, so each notifies. A shared `sourceId` tells each person once.
  const seriesEndJobId = await findSeriesEndJobId(tx.db, job, event);
  const scope = seriesEndJobId
    ? "series"
    : await getEventScope(tx.db, job, event);
  if (!scope) return;

  const rules =
    scope === "series" ? SERIES_NOTIFICATION_RULES : JOB_NOTIFICATION_RULES;
  const rule = rules[event.type];
  if (!rule) return;

  await notifyJobParticipants(tx, job, {
    rule,
    sourceId: seriesEndJobId ?? event.eventId,
    actorId: event.actorId,
    detailText: await loadDetailText(tx, job, rule, locale),
  });
}
