/** The steps that follow a deletion request. Each commits together with its marker, so an interrupted one is repeated. */
import { ERASURE_DELAY_DAYS } from "@doorstep/domain/deletion";
import { DAY_MS, MINUTE_MS, addMilliseconds } from "@doorstep/domain/time";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { TABLE_BY_ACCOUNT_KIND } from "./account-tables";
import { endAccountActivity } from "./closure/end-account-activity";
import { eraseAccount } from "./erasure/erase-account";

interface DelayedStep {
  /** Counted from `requestedAt`. */
  delayMs: number;
  markerColumn: "recheckedAt" | "rowsErasedAt";
  run: (tx: Transaction, request: Row<"deletionRequests">) => Promise<void>;
}

async function runStepOnce(
  tx: Transaction,
  { markerColumn, run }: DelayedStep,
  requestId: string,
): Promise<void> {
  const request = await tx.db
    .updateTable("deletionRequests")
    .set(markerColumn, tx.now)
    .where("id", "=", requestId)
    .where(markerColumn, "is", null)
    .returningAll()
    .executeTakeFirst();

  if (request) await run(tx, request);
}

/** Runs `step` for each request that is due. One that fails does not delay the others. */
async function runDueSteps(context: Context, step: DelayedStep): Promise<void> {
  const cutoff = addMilliseconds(context.ports.clock.getNow(), -step.delayMs);
  const dueRequests = await context.db
    .selectFrom("deletionRequests")
    .select("id")
    .where("status", "=", sql.lit("open"))
    .where("requestedAt", "<=", cutoff)
    .where(step.markerColumn, "is", null)
    .orderBy("requestedAt")
    .execute();

  const errors: unknown[] = [];
  for (const { id } of dueRequests)
    await runTransaction(context, (tx) => runStepOnce(tx, step, id)).catch(
      (error: unknown) => errors.push(error),
    );

  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `Deletion step ${step.markerColumn} failed: ${errors.join("; ")}`,
    );
}

/** Ends what was created by API calls that were in flight when the account was disabled. */
export function recheckDisabledAccounts(context: Context): Promise<void> {
  return runDueSteps(context, {
    delayMs: MINUTE_MS,
    markerColumn: "recheckedAt",
    run: endAccountActivity,
  });
}

export function eraseDueAccounts(context: Context): Promise<void> {
  return runDueSteps(context, {
    delayMs: ERASURE_DELAY_DAYS * DAY_MS,
    markerColumn: "rowsErasedAt",
    run: eraseAccount,
  });
}

/** Completes the requests whose rows and files are erased, and frees their e-mail addresses. */
export function completeDeletions(context: Context): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    const requests = await db
      .updateTable("deletionRequests")
      .set({ status: "done" })
      .where("status", "=", sql.lit("open"))
      .where("rowsErasedAt", "is not", null)
      .where(
        "userId",
        "not in",
        db.selectFrom("discardedPhotos").select("accountId"),
      )
      .returningAll()
      .execute();

    // The id is unique, as the column requires, and is not an address that anyone can sign in with.
    for (const { accountKind, userId } of requests)
      await db
        .updateTable(TABLE_BY_ACCOUNT_KIND[accountKind])
        .set({ email: userId })
        .where("id", "=", userId)
        .execute();
  });
}
