import {
  NO_SHOW_DELAY_MS,
  getNextJobStatus,
  type JobState,
} from "@doorstep/domain/job-machine";
import type {
  Actor,
  ClientActor,
  ProfessionalActor,
} from "@doorstep/domain/permissions";
import { addMilliseconds } from "@doorstep/domain/time";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockJob, lockJobFor } from "./jobs";
import { HAS_RESERVED_SLOT } from "./reserved-slot";
import { transitionJob } from "./transition-job";

/** Omits jobs that hold no slot. The other filters match the partial index `jobs_by_no_show_deadline`. */
function selectOverdueJobs(db: Database, now: Date) {
  return db
    .selectFrom("jobs")
    .where("status", "=", sql.lit("booked"))
    .where("offerId", "is not", null)
    .where(HAS_RESERVED_SLOT)
    .where("slotStart", "<=", addMilliseconds(now, -NO_SHOW_DELAY_MS));
}

export function isOverdue(job: JobState, now: Date): boolean {
  // The first condition is a fast path that skips the state machine for future jobs.
  return (
    job.slotStart.getTime() < now.getTime() &&
    getNextJobStatus(job, "time_out", now) !== null
  );
}

/** Returns the locked `job`, after making it a no-show if it holds a slot and its deadline has passed. */
export async function applyNoShowDeadline(
  tx: Transaction,
  job: Row<"jobs">,
): Promise<Row<"jobs">> {
  if (!isOverdue(job, tx.now)) return job;

  const reservedJob = await selectOverdueJobs(tx.db, tx.now)
    .select("id")
    .where("id", "=", job.id)
    .executeTakeFirst();

  return reservedJob ? transitionJob(tx, job, "time_out", null) : job;
}

/** Like `lockJobFor`, for commands on booked jobs, which must not depend on the deadline processor having run. */
export async function lockCurrentJobFor(
  tx: Transaction,
  actor: Actor,
  jobId: string,
): Promise<Row<"jobs">> {
  return applyNoShowDeadline(tx, await lockJobFor(tx, actor, jobId));
}

/** Marks the overdue jobs of one client or business. */
export async function markNoShowsFor(
  context: Context,
  actor: ProfessionalActor | ClientActor,
): Promise<void> {
  const scope =
    actor.kind === "client"
      ? { clientId: actor.id }
      : { businessId: actor.businessId };
  const jobs = await selectOverdueJobs(context.db, context.ports.clock.getNow())
    .select("id")
    .where((eb) => eb.and(scope))
    .execute();

  for (const { id } of jobs) {
    await runTransaction(context, async (tx) =>
      applyNoShowDeadline(tx, await lockJob(tx, id)),
    );
  }
}

export function markAllNoShows(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const jobs = await selectOverdueJobs(tx.db, tx.now)
      .selectAll()
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const job of jobs) await transitionJob(tx, job, "time_out", null);

    return jobs.length;
  });
}
