import { MAX_CLIENT_EMAILS_PER_DAY } from "@doorstep/domain/notifications";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { createNotifications } from "./create-notifications";

/** Tells an owner, once per day on which it happens, that e-mails to their clients went unsent. */
export function notifyOfEmailLimits(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    const quotas = await tx.db
      .selectFrom("emailQuotas")
      .innerJoin("users", "users.businessId", "emailQuotas.businessId")
      .select(["emailQuotas.id", "users.id as ownerId"])
      .where("exceededAt", "is not", null)
      .where("users.role", "=", sql.lit("owner"))
      .orderBy("emailQuotas.id")
      .execute();

    await createNotifications(
      tx,
      quotas.map((quota) => ({
        accountId: quota.ownerId,
        sourceId: quota.id,
        kind: "job",
        title: "Client e-mails are paused until tomorrow",
        body: `You've reached the limit of ${MAX_CLIENT_EMAILS_PER_DAY} a day. Today's remaining confirmations, reminders and invoices won't be sent, so tell those clients yourself.`,
        path: "/clients",
        jobId: null,
      })),
    );
  });
}
