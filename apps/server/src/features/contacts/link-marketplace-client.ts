import type { Context } from "../../platform/context";
import { lockList } from "../../platform/database/list-lock";
import { runTransaction } from "../../platform/database/transaction";
import { lockJob, updateJob } from "../jobs/jobs";

/** Adds a marketplace job's client to the business's list, once, with only the fields that the job shows. */
export function linkMarketplaceClient(
  context: Context,
  jobId: string,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const job = await tx.db
      .selectFrom("jobs")
      .select(["businessId", "clientId", "clientName as name", "addressText"])
      .where("id", "=", jobId)
      .where("clientId", "is not", null)
      .where("contactId", "is", null)
      .executeTakeFirst();
    if (!job) return;

    await lockList(tx, "contacts", job.businessId);
    await lockJob(tx, jobId);

    const contact = await tx.db
      .insertInto("contacts")
      .values({ ...job, createdAt: tx.now })
      // The no-op update returns the existing row and keeps the owner's edits.
      .onConflict((conflict) =>
        conflict
          .columns(["clientId", "businessId"])
          .doUpdateSet((row) => ({ name: row.ref("contacts.name") })),
      )
      .returning("id")
      .executeTakeFirstOrThrow();

    await updateJob(tx, jobId, { contactId: contact.id });
  });
}
