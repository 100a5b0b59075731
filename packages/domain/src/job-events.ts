/** What a job's timeline records, with the label shown on the timeline and in the chat. */
export const JOB_EVENT_LABELS = {
  booked: "Booked",
  confirmed: "Confirmed by the client",
  confirmation_missed: "Not confirmed by the client",
  rescheduled: "Moved to a new time",
  reassigned: "Reassigned",
  visit_added: "Visit added",
  visit_moved: "Visit moved",
  visit_removed: "Visit removed",
  departed: "On the way",
  started: "Work started",
  completed: "Work completed",
  cancelled_by_pro: "Cancelled by the professional",
  cancelled_by_client: "Cancelled by the client",
  closed_without_charge: "Closed without charge",
  no_show: "Marked as a no-show",
  no_show_disputed: "No-show disputed by the client",
  corrected_to_worked: "No-show withdrawn: the job was done",
  corrected_to_absent: "No-show withdrawn: the professional couldn't make it",
  approval_requested: "Total sent for approval",
  approval_granted: "Total approved",
  approval_declined: "Total declined",
  payment_requested: "Payment requested",
  payment_failed: "Payment failed",
  payment_withdrawn: "Payment request withdrawn",
  paid: "Paid",
  refunded: "Refunded",
} as const;

export type JobEventType = keyof typeof JOB_EVENT_LABELS;

export const JOB_EVENT_TYPES = Object.keys(JOB_EVENT_LABELS) as JobEventType[];
