import { and, setup, transition } from "xstate";
import { HOUR_MS, MINUTE_MS } from "./time";

export const JOB_STATUSES = [
  "booked",
  "en_route",
  "in_progress",
  "completed",
  "paid",
  "cancelled",
  "no_show",
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** The statuses in which work remains to be done. */
export const OPEN_JOB_STATUSES: readonly JobStatus[] = [
  "booked",
  "en_route",
  "in_progress",
];

export function isJobOpen(job: { status: JobStatus }): boolean {
  return OPEN_JOB_STATUSES.includes(job.status);
}

/** Actions that a professional triggers directly. `complete` is part of requesting payment. */
export const PROFESSIONAL_JOB_ACTIONS = [
  "depart",
  "start",
  "cancel",
  "report_nobody_home",
  "close_without_charge",
  "correct_to_worked",
  "correct_to_absent",
] as const;
export type ProfessionalJobAction = (typeof PROFESSIONAL_JOB_ACTIONS)[number];

export const JOB_ACTIONS = [
  ...PROFESSIONAL_JOB_ACTIONS,
  "complete",
  "settle",
  "cancel_by_client",
  "time_out",
] as const;
export type JobAction = (typeof JOB_ACTIONS)[number];

export const NO_SHOW_DELAY_MS = 30 * MINUTE_MS;
export const NO_SHOW_CORRECTION_WINDOW_MS = 48 * HOUR_MS;

export interface JobState {
  status: JobStatus;
  /** Null for a job with the business's own client. */
  offerId: string | null;
  slotStart: Date;
  /** True while a visit of the job has no reservation and needs a new time or person. */
  needsRescheduling: boolean;
  noShowAt: Date | null;
}

interface JobContext {
  job: JobState;
  now: Date;
}

const jobMachine = setup({
  types: {
    context: {} as JobContext,
    input: {} as JobContext,
    events: {} as { type: JobAction },
  },
  guards: {
    isMarketplaceJob: ({ context }) => context.job.offerId !== null,
    isPastNoShowDelay: ({ context: { job, now } }) =>
      now.getTime() - job.slotStart.getTime() >= NO_SHOW_DELAY_MS,
    isWithinCorrectionWindow: ({ context: { job, now } }) =>
      job.noShowAt !== null &&
      now.getTime() - job.noShowAt.getTime() < NO_SHOW_CORRECTION_WINDOW_MS,
  },
}).createMachine({
  id: "job",
  initial: "booked",
  context: ({ input }) => input,
  states: {
    booked: {
      on: {
        depart: "en_route",
        start: "in_progress",
        cancel: "cancelled",
        cancel_by_client: "cancelled",
        time_out: {
          target: "no_show",
          guard: and(["isMarketplaceJob", "isPastNoShowDelay"]),
        },
      },
    },
    en_route: {
      on: {
        start: "in_progress",
        cancel: "cancelled",
        report_nobody_home: { target: "no_show", guard: "isPastNoShowDelay" },
      },
    },
    in_progress: {
      on: { complete: "completed", close_without_charge: "cancelled" },
    },
    completed: { on: { settle: "paid" } },
    no_show: {
      on: {
        correct_to_worked: {
          target: "in_progress",
          guard: "isWithinCorrectionWindow",
        },
        correct_to_absent: {
          target: "cancelled",
          guard: "isWithinCorrectionWindow",
        },
      },
    },
    paid: { type: "final" },
    cancelled: { type: "final" },
  },
});

/** Returns the status after `action`, or null when `job` does not allow it at `now`. */
export function getNextJobStatus(
  job: JobState,
  action: JobAction,
  now: Date,
): JobStatus | null {
  const snapshot = jobMachine.resolveState({
    value: job.status,
    context: { job, now },
  });
  const [nextSnapshot] = transition(jobMachine, snapshot, { type: action });

  return nextSnapshot.value === job.status ? null : nextSnapshot.value;
}

/** True for a booked job whose unreserved time has passed. Reserving that time would make it a no-show. */
export function needsNewTime(job: JobState, now: Date): boolean {
  return (
    job.status === "booked" && job.needsRescheduling && job.slotStart < now
  );
}

export const JOB_SEGMENTS = ["upcoming", "in_progress", "done"] as const;
export type JobSegment = (typeof JOB_SEGMENTS)[number];

export const JOB_STATUSES_BY_SEGMENT: Record<JobSegment, JobStatus[]> = {
  upcoming: ["booked"],
  in_progress: ["en_route", "in_progress"],
  done: ["completed", "paid", "cancelled", "no_show"],
};
