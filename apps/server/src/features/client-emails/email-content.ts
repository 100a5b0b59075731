/** The wording of e-mails to clients. */
import type { JobEventType } from "@doorstep/domain/job-events";
import { formatExactMoney } from "@doorstep/domain/money-format";
import { formatVisitTime } from "@doorstep/domain/visit-time-format";
import { compact } from "es-toolkit";
import type { Row } from "../../platform/database/rows";
import type { Mail } from "../../ports/mailer";
import type { EventScope } from "../jobs/event-scope";
import type { JobOverview } from "../jobs/job-overview";

export interface EmailContent extends Pick<Mail, "subject" | "attachments"> {
  paragraphs: string[];
}

interface ScheduleWording {
  headline: string;
  /** Continues a sentence that begins with the business's name. */
  statement: string;
}

export interface EventWording extends ScheduleWording {
  /** The times that the e-mail lists. */
  times: "slot" | "visits" | "series" | "none";
  isCancellation?: boolean;
}

const VISITS_WORDING: EventWording = {
  headline: "Visits updated",
  statement: "has updated the visits for your job.",
  times: "visits",
};

const JOB_WORDING: Partial<Record<JobEventType, EventWording>> = {
  booked: {
    headline: "Booked",
    statement: "has booked your appointment.",
    times: "slot",
  },
  rescheduled: {
    headline: "New time",
    statement: "has moved your appointment.",
    times: "slot",
  },
  cancelled_by_pro: {
    headline: "Cancelled",
    statement: "has cancelled the appointment at this time.",
    times: "slot",
    isCancellation: true,
  },
  closed_without_charge: {
    headline: "Closed",
    statement: "has closed this job. There is no charge and no further visit.",
    times: "none",
    isCancellation: true,
  },
  visit_added: VISITS_WORDING,
  visit_moved: VISITS_WORDING,
  visit_removed: VISITS_WORDING,
};

export const SERIES_END_WORDING: EventWording = {
  headline: "No longer repeating",
  statement:
    "has ended your repeating appointment. Any date not listed here is cancelled.",
  times: "series",
};

const SERIES_WORDING: Partial<Record<JobEventType, EventWording>> = {
  booked: {
    headline: "Booked",
    statement: "has booked your repeating appointment.",
    times: "slot",
  },
  cancelled_by_pro: SERIES_END_WORDING,
};

export function findEventWording(
  scope: EventScope,
  type: JobEventType,
): EventWording | undefined {
  return scope === "series" ? SERIES_WORDING[type] : JOB_WORDING[type];
}

export const REMINDER_WORDING: Record<24 | 2, ScheduleWording> = {
  24: { headline: "Reminder", statement: "has an appointment with you." },
  2: { headline: "Starting soon", statement: "will be with you soon." },
};

function describeRepetition({
  intervalWeeks,
  seriesEndedAt,
}: JobOverview): string | null {
  if (!intervalWeeks || seriesEndedAt) return null;

  return intervalWeeks === 1
    ? "Repeats: every week"
    : `Repeats: every ${intervalWeeks} weeks`;
}

/** With null `visitStarts` the e-mail gives no time. */
export function buildScheduleContent(
  job: JobOverview,
  { headline, statement }: ScheduleWording,
  visitStarts: readonly Date[] | null,
  locale: string,
): EmailContent {
  const { title, businessName, timeZone, addressText } = job;
  const timeLines = (visitStarts ?? []).map(
    (start) => `When: ${formatVisitTime(start, { locale, timeZone })}`,
  );
  const lines = compact([
    `Job: ${title}`,
    ...timeLines,
    visitStarts?.length === 0 && "When: no further visit is planned",
    describeRepetition(job),
    addressText && `Where: ${addressText}`,
  ]);

  return {
    subject: `${headline}: ${title} with ${businessName}`,
    paragraphs: [`${businessName} ${statement}`, lines.join("\n")],
  };
}

export function buildBillContent(
  { title, businessName }: JobOverview,
  { status, amountCents, currency }: Row<"payments">,
  pdf: { filename: string; content: Buffer },
  locale: string,
): EmailContent {
  const total = formatExactMoney(amountCents, { currency, locale });
  const attachments = [{ ...pdf, contentType: "application/pdf" }];

  return status === "succeeded"
    ? {
        subject: `Receipt from ${businessName}: ${total}`,
        paragraphs: [
          `Thank you for your payment to ${businessName}. Your receipt is attached.`,
          `Job: ${title}\nPaid: ${total}`,
        ],
        attachments,
      }
    : {
        subject: `Invoice from ${businessName}: ${total}`,
        paragraphs: [
          `Your invoice from ${businessName} is attached.`,
          `Job: ${title}\nAmount due: ${total}`,
        ],
        attachments,
      };
}
