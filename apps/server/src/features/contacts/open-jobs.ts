import type { ContactInput } from "@doorstep/contract/contacts";
import { formatAddress } from "@doorstep/domain/addresses";
import { OPEN_JOB_STATUSES } from "@doorstep/domain/job-machine";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";
import { updateJob } from "../jobs/jobs";
import { buildStatusFilter } from "../jobs/status-filter";

export function selectOpenJobs(db: Database, contactIds: readonly string[]) {
  return db
    .selectFrom("jobs")
    .select(["id", "contactId"])
    .where("contactId", "=", matchAny(contactIds))
    .where(buildStatusFilter(OPEN_JOB_STATUSES));
}

/** Copies each contact's name and address. Finished jobs keep what their invoice says, and marketplace jobs what the client entered. */
export async function copyToOpenJobs(
  tx: Transaction,
  contacts: readonly (ContactInput & { id: string })[],
): Promise<void> {
  const contactIds = contacts.map(({ id }) => id);
  const jobs = await selectOpenJobs(tx.db, contactIds)
    .where("offerId", "is", null)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  for (const contact of contacts) {
    for (const job of jobs.filter(({ contactId }) => contactId === contact.id))
      await updateJob(tx, job.id, {
        clientName: contact.name,
        addressText: formatAddress(contact),
      });
  }
}
