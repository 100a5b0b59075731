import { NO_SHOW_CORRECTION_WINDOW_MS } from "@doorstep/domain/job-machine";
import { addMilliseconds } from "@doorstep/domain/time";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import type { Transaction } from "../../platform/database/transaction";
import { clearCardTokens } from "../requests/requests";

/** Matches the rows of `jobs` that can never be charged after `now`. */
function buildFinalJobFilter(now: Date): RawBuilder<boolean> {
  const correctionCutoff = addMilliseconds(now, -NO_SHOW_CORRECTION_WINDOW_MS);

  return sql<boolean>`(
    jobs.status in ('paid', 'cancelled')
    or (jobs.status = 'no_show' and jobs.no_show_at <= ${correctionCutoff})
  )`;
}

async function deleteRequestTokens(tx: Transaction): Promise<number> {
  const requests = await tx.db
    .selectFrom("jobRequests")
    .innerJoin("offers", "offers.jobRequestId", "jobRequests.id")
    .innerJoin("jobs", "jobs.offerId", "offers.id")
    .select("jobRequests.id")
    .where("jobRequests.cardToken", "is not", null)
    .where(buildFinalJobFilter(tx.now))
    .limit(BATCH_SIZE)
    .forNoKeyUpdate("jobRequests")
    .skipLocked()
    .execute();
  const requestIds = requests.map((request) => request.id);
  if (requestIds.length > 0) await clearCardTokens(tx, requestIds);

  return requestIds.length;
}

/** A job's own transaction cannot clear its request's token, because the lock order puts the request first. */
export async function deleteObsoleteCardTokens(
  context: Context,
): Promise<void> {
  await processInBatches(context, deleteRequestTokens);
  await context.db
    .deleteFrom("jobCards")
    .using("jobs")
    .whereRef("jobs.id", "=", "jobCards.jobId")
    .where(buildFinalJobFilter(context.ports.clock.getNow()))
    .execute();
}
