import type { JobState } from "@doorstep/domain/job-machine";
import type { Schemas } from "../../platform/runtime";

/** Converts a job from the API to the input of the domain's job rules. */
export function parseJobState(job: Schemas["Job"]): JobState {
  return {
    ...job,
    slotStart: new Date(job.slotStart),
    noShowAt: job.noShowAt ? new Date(job.noShowAt) : null,
  };
}
