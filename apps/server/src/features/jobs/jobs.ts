import { ApiError } from "@doorstep/contract/api-error";
import {
  canAccessJob,
  type Actor,
  type JobParties,
} from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import {
  createNotFoundError,
  type Row,
  type RowUpdate,
} from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

/** Returns `job`, or throws `access_denied`. */
export function authorizeJob<Job extends JobParties>(
  actor: Actor,
  job: Job,
): Job {
  if (!canAccessJob(actor, job))
    throw new ApiError("access_denied", {
      message:
        actor.kind === "client"
          ? "This isn't one of your jobs."
          : "This job isn't assigned to you.",
    });

  return job;
}

export async function getJobRowFor(
  db: Database,
  actor: Actor,
  jobId: string,
): Promise<Row<"jobs">> {
  const job = await db
    .selectFrom("jobs")
    .selectAll()
    .where("id", "=", jobId)
    .executeTakeFirstOrThrow(createNotFoundError);

  return authorizeJob(actor, job);
}

/** The job's lock also guards its reservations, line items and payments. */
export function lockJob(tx: Transaction, jobId: string): Promise<Row<"jobs">> {
  return tx.db
    .selectFrom("jobs")
    .selectAll()
    .where("id", "=", jobId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function lockJobFor(
  tx: Transaction,
  actor: Actor,
  jobId: string,
): Promise<Row<"jobs">> {
  return authorizeJob(actor, await lockJob(tx, jobId));
}

/** Updates a locked job. Status changes go through `transitionJob`. */
export function updateJob(
  tx: Transaction,
  jobId: string,
  changes: RowUpdate<"jobs">,
): Promise<Row<"jobs">> {
  tx.announceChange({ topic: "job", id: jobId });

  return tx.db
    .updateTable("jobs")
    .set(changes)
    .where("id", "=", jobId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
