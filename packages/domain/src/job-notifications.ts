/** Who is notified of each entry in a job's timeline, and under which title. */
import type { JobEventType } from "./job-events";
import type { NotificationKind } from "./notifications";

export interface JobNotificationRule {
  kind: NotificationKind;
  /** The fact that follows the job's name in the body. */
  detail?: "slot" | "visits" | "amount";
  clientTitle?: string;
  /** For the owner and the assignee. */
  proTitle?: string;
  /** For the assignee alone. */
  assigneeTitle?: string;
}

/** Null where nobody is notified, because the client is present or another event follows at once. */
export const JOB_NOTIFICATION_RULES: Record<
  JobEventType,
  JobNotificationRule | null
> = {
  booked: {
    kind: "job",
    detail: "slot",
    clientTitle: "Your job is booked",
    assigneeTitle: "Job assigned to you",
  },
  confirmed: { kind: "job", detail: "slot", assigneeTitle: "Client confirmed" },
  confirmation_missed: {
    kind: "reminder",
    detail: "slot",
    proTitle: "Client hasn't confirmed",
  },
  rescheduled: {
    kind: "job",
    detail: "slot",
    clientTitle: "Your job has a new time",
    proTitle: "Job moved",
  },
  reassigned: {
    kind: "job",
    detail: "slot",
    assigneeTitle: "Job assigned to you",
  },
  visit_added: {
    kind: "job",
    detail: "visits",
    clientTitle: "Visit added",
    proTitle: "Visit added",
  },
  visit_moved: {
    kind: "job",
    detail: "visits",
    clientTitle: "Visit moved",
    proTitle: "Visit moved",
  },
  visit_removed: {
    kind: "job",
    detail: "visits",
    clientTitle: "Visit removed",
    proTitle: "Visit removed",
  },
  departed: { kind: "job", clientTitle: "Your professional is on the way" },
  started: null,
  completed: null,
  cancelled_by_pro: {
    kind: "job",
    detail: "slot",
    clientTitle: "Your job was cancelled",
    proTitle: "Job cancelled",
  },
  cancelled_by_client: {
    kind: "job",
    detail: "slot",
    proTitle: "Client cancelled",
  },
  closed_without_charge: {
    kind: "job",
    clientTitle: "Job closed without charge",
    proTitle: "Job closed without charge",
  },
  no_show: {
    kind: "job",
    detail: "slot",
    clientTitle: "Your job was marked as a no-show",
    proTitle: "Job marked as a no-show",
  },
  no_show_disputed: {
    kind: "job",
    detail: "slot",
    proTitle: "Client disputes the no-show",
  },
  corrected_to_worked: {
    kind: "job",
    clientTitle: "No-show withdrawn: the job was done",
    proTitle: "No-show withdrawn",
  },
  corrected_to_absent: {
    kind: "job",
    clientTitle: "No-show withdrawn: your professional couldn't make it",
    proTitle: "No-show withdrawn",
  },
  approval_requested: {
    kind: "payment",
    clientTitle: "A total needs your approval",
  },
  approval_granted: { kind: "payment", proTitle: "Total approved" },
  approval_declined: { kind: "payment", proTitle: "Total declined" },
  payment_requested: {
    kind: "payment",
    detail: "amount",
    clientTitle: "Payment requested",
  },
  payment_failed: {
    kind: "payment",
    detail: "amount",
    clientTitle: "Your payment failed",
    proTitle: "Payment failed",
  },
  payment_withdrawn: {
    kind: "payment",
    clientTitle: "Payment request withdrawn",
  },
  paid: {
    kind: "payment",
    detail: "amount",
    clientTitle: "Payment sent",
    proTitle: "Payment received",
  },
  refunded: {
    kind: "payment",
    detail: "amount",
    clientTitle: "Your payment was refunded",
    proTitle: "Payment refunded",
  },
};

/** For an event that stands for a whole series. */
export const SERIES_NOTIFICATION_RULES: Partial<
  Record<JobEventType, JobNotificationRule>
> = {
  booked: {
    kind: "job",
    detail: "slot",
    assigneeTitle: "Repeating job assigned to you",
  },
  cancelled_by_pro: { kind: "job", proTitle: "Job no longer repeats" },
  cancelled_by_client: {
    kind: "job",
    proTitle: "Client cancelled a repeating job",
  },
};

/** The titles give no duration, which would be wrong for a reminder that is sent late. */
export function getReminderRule(
  hoursBefore: 24 | 2,
  isUnconfirmed: boolean,
): JobNotificationRule {
  if (hoursBefore === 2)
    return {
      kind: "reminder",
      clientTitle: "Your appointment starts soon",
      assigneeTitle: "Job starting soon",
    };

  return {
    kind: "reminder",
    clientTitle: isUnconfirmed
      ? "Please confirm your appointment"
      : "Your appointment is coming up",
    assigneeTitle: "Job coming up",
  };
}

interface JobParticipants {
  ownerId: string | null;
  assigneeId: string;
  clientId: string | null;
}

/** Returns the title for each account to notify. The actor is never notified. */
export function getTitlesByRecipient(
  rule: JobNotificationRule,
  { ownerId, assigneeId, clientId }: JobParticipants,
  actorId: string | null,
): Map<string, string> {
  const assigneeTitle = rule.assigneeTitle ?? rule.proTitle;
  const titles = new Map<string, string>();

  if (clientId && rule.clientTitle) titles.set(clientId, rule.clientTitle);
  if (ownerId && rule.proTitle) titles.set(ownerId, rule.proTitle);
  if (assigneeTitle) titles.set(assigneeId, assigneeTitle);
  if (actorId) titles.delete(actorId);

  return titles;
}
