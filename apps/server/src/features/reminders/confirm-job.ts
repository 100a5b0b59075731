import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { changeJob } from "../jobs/change-job";
import { recordJobEvent } from "../jobs/job-events";
import { updateJob } from "../jobs/jobs";
import { createStatusError } from "../jobs/status-error";

/** Confirms a booked job, provided that it still starts at `expectedSlotStart`. A repeated call changes nothing. */
export function confirmJob(
  context: Context,
  actor: ClientActor,
  jobId: string,
  expectedSlotStart: Date,
): Promise<JobDetail> {
  return changeJob(context, actor, jobId, async (tx, job) => {
    if (job.status !== "booked") throw createStatusError(job.status);
    if (job.slotStart.getTime() !== expectedSlotStart.getTime())
      throw new ApiError("job_moved");
    if (job.confirmation === "confirmed") return;

    await updateJob(tx, jobId, { confirmation: "confirmed" });
    await recordJobEvent(tx, jobId, "confirmed", actor.id);
  });
}
