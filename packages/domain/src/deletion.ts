import type { JobAction, JobStatus } from "./job-machine";
import { DAY_MS, addMilliseconds } from "./time";

export const DELETION_STATUSES = ["open", "done"] as const;

/** Personal data is erased within this many days of a deletion request. */
export const DELETION_DEADLINE_DAYS = 30;

/** Payments can settle until erasure. It starts before the deadline, so that downtime does not make it late. */
export const ERASURE_DELAY_DAYS = 27;

export function getDeletionDeadline(requestedAt: Date): Date {
  return addMilliseconds(requestedAt, DELETION_DEADLINE_DAYS * DAY_MS);
}

export type JobActionsByStatus = Partial<Record<JobStatus, JobAction>>;

/** Nobody remains to work on a closed business's jobs, so every open status has an action. */
export const BUSINESS_CLOSURE_ACTIONS: JobActionsByStatus = {
  booked: "cancel",
  en_route: "cancel",
  in_progress: "close_without_charge",
};

/** A job that is under way stays open, so that the professional can finish and bill it. */
export const CLIENT_DELETION_ACTIONS: JobActionsByStatus = {
  booked: "cancel_by_client",
};
