import { formatAddress } from "@doorstep/domain/addresses";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { createJob, type JobDetails } from "../jobs/create-job";
import { insertLineItem } from "../payments/line-items";
import type { ClaimedSlot } from "../schedule/claim-slot";

export type OwnWork = Pick<
  Row<"jobSeries">,
  "trade" | "jobType" | "title" | "description" | "priceCents"
>;

/** Keeps the contact from being deleted until `tx` ends. */
export function lockContactForKeyShare(
  tx: Transaction,
  businessId: string,
  contactId: string,
): Promise<Row<"contacts"> | undefined> {
  return tx.db
    .selectFrom("contacts")
    .selectAll()
    .where("id", "=", contactId)
    .where("businessId", "=", businessId)
    .forKeyShare()
    .executeTakeFirst();
}

export function buildOwnJobDetails(
  business: Row<"businesses">,
  contact: Row<"contacts">,
  work: OwnWork,
): JobDetails {
  return {
    businessId: business.id,
    taxRatePpm: business.taxRatePpm,
    contactId: contact.id,
    contactClientId: contact.clientId,
    clientName: contact.name,
    addressText: formatAddress(contact),
    trade: work.trade,
    jobType: work.jobType,
    title: work.title,
    description: work.description,
    quoteMinCents: work.priceCents,
    quoteMaxCents: work.priceCents,
  };
}

/** Creates the job with its price as the first line item, and returns its id. */
export async function bookOwnJob(
  tx: Transaction,
  details: JobDetails,
  slot: ClaimedSlot,
  actorId: string | null,
): Promise<string> {
  const jobId = await createJob(tx, details, slot, actorId);
  await insertLineItem(tx, {
    jobId,
    label: details.title,
    qty: 1,
    unitCents: details.quoteMaxCents,
  });

  return jobId;
}
