import type { Database } from "../../platform/database/connection";
import type { SupportFlagReason } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";

export const REASON_LABELS: Record<SupportFlagReason, string> = {
  payment_failed: "A payment failed four times",
  no_show_disputed: "A client disputes a no-show",
  refund_unconfirmed:
    "The payment provider has not confirmed a refund for a day",
};

/** Stores a flag and has support e-mailed, once per job and reason. */
export async function flagSupport(
  tx: Transaction,
  jobId: string,
  reason: SupportFlagReason,
): Promise<void> {
  const flag = await tx.db
    .insertInto("supportFlags")
    .values({ jobId, reason, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

  if (flag) tx.publishEvent("support.flagged", { supportFlagId: flag.id });
}

interface OpenSupportFlag {
  id: string;
  jobId: string;
  createdAt: Date;
  description: string;
  ownerEmail: string | null;
  clientEmail: string | null;
}

/** Lists the open flags, oldest first, with the addresses at which support reaches both sides. */
export async function listOpenSupportFlags(
  db: Database,
): Promise<OpenSupportFlag[]> {
  const flags = await db
    .selectFrom("supportFlags as flags")
    .innerJoin("jobs", "jobs.id", "flags.jobId")
    .leftJoin("clients", "clients.id", "jobs.clientId")
    .leftJoin("users as owners", (join) =>
      join
        .onRef("owners.businessId", "=", "jobs.businessId")
        .on("owners.role", "=", "owner"),
    )
    .select([
      "flags.id",
      "flags.jobId",
      "flags.createdAt",
      "flags.reason",
      "owners.email as ownerEmail",
      "clients.email as clientEmail",
    ])
    .where("flags.closedAt", "is", null)
    .orderBy("flags.createdAt")
    .execute();

  return flags.map(({ reason, ...flag }) => ({
    ...flag,
    description: REASON_LABELS[reason],
  }));
}

/** Resolves to false when no open flag has `supportFlagId`. */
export async function closeSupportFlag(
  db: Database,
  supportFlagId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("supportFlags")
    .set({ closedAt: now })
    .where("id", "=", supportFlagId)
    .where("closedAt", "is", null)
    .executeTakeFirstOrThrow();

  return numUpdatedRows > 0;
}
