import type { JobEventType } from "@doorstep/domain/job-events";
import type { ReminderHours } from "@doorstep/domain/reminders";

/** Payloads by event name. They are stored in the task queue, so they hold ids and no personal data. */
export interface DomainEvents {
  /** The business may now match open requests that it did not match before. */
  "business.matching_changed": { businessId: string };
  "invitation.sent": { invitationId: string };
  "offers.created": { offerIds: string[] };
  /** An open request has lost its last pending offer, or has expired. */
  "request.offers_exhausted": { jobRequestId: string };
  /** An entry was added to a job's timeline. `actorId` is null for the system. */
  "job.event_recorded": {
    jobId: string;
    jobEventId: number;
    type: JobEventType;
    actorId: string | null;
  };
  /** The job passed to someone else. `slotStart`, an ISO string, is the time that the former assignee had. */
  "job.unassigned": {
    jobId: string;
    formerAssigneeId: string;
    slotStart: string;
  };
  /** The series of `jobId` ended with no later job to cancel, so no job event reports it. */
  "series.ended": { jobId: string };
  /** `revision` is the reservation's at the time, so that a reminder for a moved visit can be dropped. */
  "reminder.due": {
    reservationId: string;
    revision: number;
    hoursBefore: ReminderHours;
  };
  "payment.attempt_created": { attemptId: string };
  /** The pending attempt waits at its `clientActionUrl`. */
  "payment.client_action_required": { jobId: string };
  "payment.refund_requested": { paymentId: string };
  "rating.revealed": { ratingId: string };
  "message.sent": { messageId: string };
  "notifications.created": { notificationIds: string[] };
  "support.flagged": { supportFlagId: string };
}

export type DomainEventName = keyof DomainEvents;

/** `eventId` stays the same when a task is retried, so it serves as a deduplication key. */
export type DomainEvent<Name extends DomainEventName> = DomainEvents[Name] & {
  eventId: string;
};
