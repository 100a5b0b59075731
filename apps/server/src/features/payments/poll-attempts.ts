import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getNextPollTime, sendAttempt } from "./attempts";
import { callProvider } from "./provider";
import { sendRefund } from "./refund-payment";
import { settleAttempt } from "./settle-attempt";

const POLL_CONCURRENCY = 10;

/** Postponing the next poll claims an attempt without a lock that a killed process could leave behind. */
function claimDueAttempts(
  db: Database,
  now: Date,
): Promise<Row<"paymentAttempts">[]> {
  const dueAttemptIds = db
    .selectFrom("paymentAttempts")
    .select("id")
    .where("nextPollAt", "<=", now)
    .orderBy("nextPollAt")
    .limit(POLL_CONCURRENCY)
    .forNoKeyUpdate()
    .skipLocked();

  return db
    .updateTable("paymentAttempts")
    .set({ nextPollAt: getNextPollTime(now) })
    .where("id", "in", dueAttemptIds)
    .returningAll()
    .execute();
}

async function pollCharge(context: Context, attemptId: string): Promise<void> {
  const state = await callProvider(context, (provider) =>
    provider.getStatus(attemptId),
  );
  if (state === "no_reply") return;

  if (state) await settleAttempt(context, state);
  else await sendAttempt(context, attemptId);
}

/** Finishes charges and refunds whose reply, event or background task was lost. */
export async function pollDueAttempts(context: Context): Promise<void> {
  const now = context.ports.clock.getNow();

  let attempts: Row<"paymentAttempts">[];
  do {
    attempts = await claimDueAttempts(context.db, now);
    await Promise.all(
      attempts.map((attempt) =>
        attempt.status === "pending"
          ? pollCharge(context, attempt.id)
          : sendRefund(context, attempt.paymentId),
      ),
    );
  } while (attempts.length > 0);
}
