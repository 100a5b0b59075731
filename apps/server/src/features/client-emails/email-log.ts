import { MAX_CLIENT_EMAILS_PER_DAY } from "@doorstep/domain/notifications";
import { DAY_MS, addMilliseconds } from "@doorstep/domain/time";
import { getLocalDayIndex } from "@doorstep/domain/wall-clock";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { ClientEmailStatus } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";
import type { JobOverview } from "../jobs/job-overview";

interface EmailKey {
  /** At most one e-mail is sent per key. */
  deduplicationKey: string;
  eventId: string;
}

/** Longer than the worker's retries of one task, which end within four days. */
const RETENTION_MS = 14 * DAY_MS;

/** Counts one e-mail toward the business's day. Returns false beyond the limit. */
async function consumeQuota(
  { db, now }: Transaction,
  { businessId, timeZone }: JobOverview,
): Promise<boolean> {
  const dayIndex = getLocalDayIndex(now.getTime(), timeZone);
  const quota = await db
    .insertInto("emailQuotas")
    .values({ businessId, dayIndex, emailCount: 1, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(["businessId", "dayIndex"]).doUpdateSet((eb) => ({
        emailCount: eb("emailQuotas.emailCount", "+", 1),
      })),
    )
    .returning(["id", "emailCount"])
    .executeTakeFirstOrThrow();
  if (quota.emailCount <= MAX_CLIENT_EMAILS_PER_DAY) return true;

  await db
    .updateTable("emailQuotas")
    .set({ exceededAt: now })
    .where("id", "=", quota.id)
    .execute();

  return false;
}

export async function setEmailStatus(
  db: Database,
  { deduplicationKey }: EmailKey,
  status: ClientEmailStatus,
): Promise<void> {
  await db
    .updateTable("clientEmails")
    .set({ status })
    .where("deduplicationKey", "=", deduplicationKey)
    .execute();
}

/** Logs the e-mail and returns whether it is still to be sent. A retry uses no further quota. */
export async function claimEmail(
  tx: Transaction,
  job: JobOverview,
  key: EmailKey,
): Promise<boolean> {
  const newEntry = await tx.db
    .insertInto("clientEmails")
    .values({ ...key, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("status")
    .executeTakeFirst();

  const isOwnClient = job.clientId === null;
  if (newEntry && isOwnClient && !(await consumeQuota(tx, job)))
    await setEmailStatus(tx.db, key, "over_limit");

  const entry = await tx.db
    .selectFrom("clientEmails")
    .select(["eventId", "status"])
    .where("deduplicationKey", "=", key.deduplicationKey)
    .executeTakeFirstOrThrow();

  return entry.status === "pending" && entry.eventId === key.eventId;
}

export async function deleteExpiredEmailLog({
  db,
  ports,
}: Context): Promise<void> {
  const cutoff = addMilliseconds(ports.clock.getNow(), -RETENTION_MS);

  await db
    .deleteFrom("clientEmails")
    .where("createdAt", "<=", cutoff)
    .execute();
  await db.deleteFrom("emailQuotas").where("createdAt", "<=", cutoff).execute();
}
