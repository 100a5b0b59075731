import type { JobRatings } from "@doorstep/contract/ratings";
import {
  getJobSide,
  type Actor,
  type JobSide,
} from "@doorstep/domain/permissions";
import {
  getRatingDeadline,
  isRatingOpen,
  isRatingRevealed,
} from "@doorstep/domain/ratings";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getJobRowFor } from "../jobs/jobs";

/** The assignee counts even after leaving the team, so that leaving cannot unlock a review of one's own work. */
async function isClientInBusiness(
  db: Database,
  job: Row<"jobs">,
): Promise<boolean> {
  const user = await db
    .selectFrom("clients")
    .innerJoin("users", "users.email", "clients.email")
    .select(["users.id", "users.businessId"])
    .where("clients.id", "=", job.clientId)
    .executeTakeFirst();

  return user?.businessId === job.businessId || user?.id === job.assigneeId;
}

async function loadRatingDeadline(
  db: Database,
  job: Row<"jobs">,
): Promise<Date | null> {
  if (job.status !== "paid") return null;

  const { paidAt } = await db
    .selectFrom("payments")
    .select("paidAt")
    .where("jobId", "=", job.id)
    .where("withdrawnAt", "is", null)
    .executeTakeFirstOrThrow();

  return getRatingDeadline({
    offerId: job.offerId,
    paidAt,
    isClientInBusiness: await isClientInBusiness(db, job),
  });
}

/** Returns the job's ratings as `side` may see them. A hidden rating is indistinguishable from none. */
export async function loadJobRatings(
  db: Database,
  job: Row<"jobs">,
  side: JobSide,
  now: Date,
): Promise<JobRatings> {
  const closesAt = await loadRatingDeadline(db, job);
  const ratings = await db
    .selectFrom("ratings")
    .selectAll()
    .where("jobId", "=", job.id)
    .execute();

  const givenRating =
    ratings.find((rating) => rating.fromRole === side) ?? null;
  const receivedRating =
    ratings.find(
      (rating) => rating.fromRole !== side && isRatingRevealed(rating, now),
    ) ?? null;

  return {
    canRate: !givenRating && isRatingOpen(closesAt, now),
    closesAt,
    givenRating,
    receivedRating,
  };
}

export async function getJobRatings(
  { db, ports }: Context,
  actor: Actor,
  jobId: string,
): Promise<JobRatings> {
  const job = await getJobRowFor(db, actor, jobId);

  return loadJobRatings(db, job, getJobSide(actor), ports.clock.getNow());
}
