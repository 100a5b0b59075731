import { ApiError } from "@doorstep/contract/api-error";
import type { JobRatings, RatingInput } from "@doorstep/contract/ratings";
import { getJobSide, type Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { lockJobFor } from "../jobs/jobs";
import { loadJobRatings } from "./job-ratings";
import { revealIfBothRated } from "./reveal-ratings";

/**
 * Stores the rating of the actor's side. Repeating the same rating is harmless.
 * It records no job event and announces no change, since either would tell the other side.
 */
export function rateJob(
  context: Context,
  actor: Actor,
  jobId: string,
  input: RatingInput,
): Promise<JobRatings> {
  return runTransaction(context, async (tx) => {
    // With the job locked, the later of two simultaneous ratings sees the earlier one and reveals both.
    const job = await lockJobFor(tx, actor, jobId);
    if (job.status !== "paid") throw new ApiError("rating_closed");

    const fromRole = getJobSide(actor);
    const ratings = await loadJobRatings(tx.db, job, fromRole, tx.now);
    const { givenRating, closesAt, canRate } = ratings;
    if (
      givenRating?.stars === input.stars &&
      givenRating.comment === input.comment
    )
      return ratings;
    if (givenRating) throw new ApiError("already_rated");
    if (!closesAt || !job.clientId) throw new ApiError("rating_not_allowed");
    if (!canRate) throw new ApiError("rating_closed");

    await tx.db
      .insertInto("ratings")
      .values({
        ...input,
        jobId,
        fromRole,
        subjectId: fromRole === "pro" ? job.clientId : job.businessId,
        createdAt: tx.now,
        windowClosesAt: closesAt,
      })
      .execute();
    await revealIfBothRated(tx, jobId);

    return loadJobRatings(tx.db, job, fromRole, tx.now);
  });
}
