import type { Schemas } from "../../platform/runtime";

/** True when `slotEnd` has passed and the job is still `booked`. An own-client job has no deadline that ends this state. */
export function isJobOverdue(
  job: Pick<Schemas["Job"], "status" | "slotEnd">,
  now: Date,
): boolean {
  return job.status === "booked" && new Date(job.slotEnd) <= now;
}
