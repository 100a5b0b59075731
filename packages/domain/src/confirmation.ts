import { HOUR_MS } from "./time";

export const CONFIRMATION_STATES = [
  "not_required",
  "pending",
  "assumed",
  "confirmed",
  "missed",
] as const;
export type ConfirmationState = (typeof CONFIRMATION_STATES)[number];

/** The client is asked to confirm this long before the slot starts. */
const CONFIRMATION_REQUEST_LEAD_MS = 24 * HOUR_MS;

/** The professional is warned of a pending confirmation this long before the slot starts. */
export const CONFIRMATION_WARNING_LEAD_MS = 12 * HOUR_MS;

/** Returns the state of a job that is booked, or moved, at `bookedAt`. */
export function getInitialConfirmation(
  job: { offerId?: string | null; slotStart: Date },
  bookedAt: Date,
): ConfirmationState {
  if (!job.offerId) return "not_required";

  const leadMs = job.slotStart.getTime() - bookedAt.getTime();

  return leadMs < CONFIRMATION_REQUEST_LEAD_MS ? "assumed" : "pending";
}

/**
 * Returns the state of a job whose unchanged start is reserved again at `reservedAt`.
 * That skips a reminder whose time has passed, so a client who has not been asked yet may never be.
 */
export function getResumedConfirmation(
  job: {
    offerId: string | null;
    slotStart: Date;
    confirmation: ConfirmationState;
    reminderSent: boolean;
  },
  reservedAt: Date,
): ConfirmationState {
  return job.confirmation === "pending" && !job.reminderSent
    ? getInitialConfirmation(job, reservedAt)
    : job.confirmation;
}
