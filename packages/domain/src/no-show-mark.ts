import type { ConfirmationState } from "./confirmation";

/** Only `counted` shows in the client's record. */
export const NO_SHOW_MARKS = ["counted", "waived", "disputed"] as const;
export type NoShowMark = (typeof NO_SHOW_MARKS)[number];

interface MissedJob {
  slotStart: Date;
  windowStart: Date | null;
  windowEnd: Date | null;
  confirmation: ConfirmationState;
}

/**
 * Returns the mark of a new no-show, or null for a job without a window, whose client has no record.
 * An assumed confirmation does not suffice: a professional could move a job to any time that day.
 */
export function getNoShowMark({
  slotStart,
  windowStart,
  windowEnd,
  confirmation,
}: MissedJob): NoShowMark | null {
  if (!windowStart || !windowEnd) return null;

  const startsInWindow = windowStart <= slotStart && slotStart < windowEnd;

  return startsInWindow || confirmation === "confirmed" ? "counted" : "waived";
}
