import type { JobDetail } from "@doorstep/contract/jobs";
import type { JobAction } from "@doorstep/domain/job-machine";
import type { Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { changeJob } from "./change-job";
import { isLatestAction, transitionJob } from "./transition-job";

/** Repeating the job's latest action, as after a lost response, succeeds and changes nothing. */
export function performJobAction(
  context: Context,
  actor: Actor,
  jobId: string,
  action: JobAction,
): Promise<JobDetail> {
  return changeJob(context, actor, jobId, async (tx, job) => {
    if (await isLatestAction(tx.db, jobId, action)) return;

    await transitionJob(tx, job, action, actor.id);
  });
}
