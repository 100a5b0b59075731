import type { JobDetail } from "@doorstep/contract/jobs";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { flagSupport } from "../support/support-flags";
import { changeJob } from "./change-job";
import { recordJobEvent } from "./job-events";
import { updateJob } from "./jobs";
import { createStatusError } from "./status-error";

/** Suspends the client's mark and flags support. A repeated call changes nothing, even once support has upheld the no-show. */
export function disputeNoShow(
  context: Context,
  actor: ClientActor,
  jobId: string,
): Promise<JobDetail> {
  return changeJob(context, actor, jobId, async (tx, job) => {
    if (job.status !== "no_show") throw createStatusError(job.status);

    const earlierDispute = await tx.db
      .selectFrom("jobEvents")
      .select("id")
      .where("jobId", "=", jobId)
      .where("type", "=", "no_show_disputed")
      .executeTakeFirst();
    if (earlierDispute) return;

    await updateJob(tx, jobId, { noShowMark: "disputed" });
    await recordJobEvent(tx, jobId, "no_show_disputed", actor.id);
    await flagSupport(tx, jobId, "no_show_disputed");
  });
}
