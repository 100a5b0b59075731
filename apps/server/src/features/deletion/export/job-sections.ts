import {
  getJobSide,
  type ClientActor,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import { isRatingRevealed } from "@doorstep/domain/ratings";
import { pick } from "es-toolkit";
import type { Database } from "../../../platform/database/connection";
import { matchAny } from "../../../platform/database/expressions";

type JobActor = ProfessionalActor | ClientActor;

function listAccessibleJobs(
  db: Database,
  actor: JobActor,
): Promise<{ id: string }[]> {
  const jobs = db
    .selectFrom("jobs")
    .innerJoin("businesses", "businesses.id", "jobs.businessId")
    .innerJoin("users", "users.id", "jobs.assigneeId")
    .select(["jobs.id", "offerId", "status", "title", "description"])
    .select(["name as businessName", "displayName as assigneeName"])
    .select(["clientName", "addressText", "trade", "jobType"])
    .select(["slotStart", "slotEnd", "cancelledBy", "noShowMark"])
    .select(["quoteMinCents", "quoteMaxCents"])
    .orderBy("slotStart");
  if (actor.kind === "client")
    return jobs.where("clientId", "=", actor.id).execute();

  return jobs
    .where("jobs.businessId", "=", actor.businessId)
    .$if(actor.role === "member", (query) =>
      query.where("assigneeId", "=", actor.id),
    )
    .execute();
}

/** Loads the jobs that `actor` can open, with their bills and the ratings that `actor` may see at `now`. */
export async function loadJobSections(
  db: Database,
  actor: JobActor,
  now: Date,
): Promise<object> {
  const jobs = await listAccessibleJobs(db, actor);
  const anyJobId = matchAny(jobs.map((job) => job.id));
  const ratings = await db
    .selectFrom("ratings")
    .selectAll()
    .where("jobId", "=", anyJobId)
    .orderBy("createdAt")
    .execute();
  const visibleRatings = ratings.filter(
    (rating) =>
      rating.fromRole === getJobSide(actor) || isRatingRevealed(rating, now),
  );

  return {
    jobs,
    lineItems: await db
      .selectFrom("lineItems")
      .select(["jobId", "label", "qty", "unitCents"])
      .where("jobId", "=", anyJobId)
      .orderBy("position")
      .execute(),
    payments: await db
      .selectFrom("payments")
      .select(["jobId", "status", "method", "invoiceNumber"])
      .select(["amountCents", "taxCents", "currency"])
      .select(["requestedAt", "paidAt", "refundedAt"])
      .where("jobId", "=", anyJobId)
      .where("withdrawnAt", "is", null)
      .orderBy("requestedAt")
      .execute(),
    ratings: visibleRatings.map((rating) =>
      pick(rating, ["jobId", "fromRole", "stars", "comment", "createdAt"]),
    ),
  };
}
