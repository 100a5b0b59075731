import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockBusinessForShare } from "../businesses/businesses";
import { getJobDetail } from "../jobs/get-job-detail";
import { getJobRowFor } from "../jobs/jobs";
import { transitionJob } from "../jobs/transition-job";
import { pruneOccurrences } from "./prune-occurrences";
import { lockSeries, updateSeries } from "./series";

function lockLaterJobs(
  tx: Transaction,
  lastJob: Row<"jobs">,
): Promise<Row<"jobs">[]> {
  return tx.db
    .selectFrom("jobs")
    .selectAll()
    .where("seriesId", "=", lastJob.seriesId)
    .where("status", "=", "booked")
    .where("slotStart", ">", lastJob.slotStart)
    .where("slotStart", ">", tx.now)
    .orderBy("id")
    .forUpdate()
    .execute();
}

/** Stops the job's series. That job and earlier ones stay as they are. */
export function endSeries(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
): Promise<JobDetail> {
  return runTransaction(context, async (tx) => {
    await lockBusinessForShare(tx, actor.businessId);
    const job = await getJobRowFor(tx.db, actor, jobId);
    if (!job.seriesId) throw new ApiError("job_not_repeating");

    const series = await lockSeries(tx, job.seriesId);
    const laterJobs = await lockLaterJobs(tx, job);

    // A repeated call must keep `endedAt`, by which queued tasks recognize the cancellation that ended the series.
    if (!series.endedAt || laterJobs.length > 0) {
      await updateSeries(tx, series.id, { endedAt: tx.now });
      for (const nextJob of await pruneOccurrences(tx, laterJobs))
        await transitionJob(tx, nextJob, "cancel", actor.id);
      if (laterJobs.length === 0) tx.publishEvent("series.ended", { jobId });
    }

    return getJobDetail(tx.db, actor, jobId);
  });
}
