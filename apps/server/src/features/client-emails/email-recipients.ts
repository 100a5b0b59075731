import type { Database } from "../../platform/database/connection";
import { CONTACT_EMAIL_HASH } from "../jobs/contact-email";
import type { JobOverview } from "../jobs/job-overview";

export interface Recipient {
  email: string;
  /** Null for a marketplace client, who gets only the bills of jobs that they ordered. */
  unsubscribeId: string | null;
  /** The owner's address, which marketplace clients are not given. */
  replyTo?: string;
}

async function findMarketplaceRecipient(
  db: Database,
  clientId: string,
): Promise<Recipient | null> {
  const client = await db
    .selectFrom("clients")
    .select("email")
    .where("id", "=", clientId)
    .where("disabledAt", "is", null)
    .executeTakeFirst();

  return client ? { email: client.email, unsubscribeId: null } : null;
}

async function findOwnerEmail(
  db: Database,
  { ownerId }: JobOverview,
): Promise<string | undefined> {
  const owner = await db
    .selectFrom("users")
    .select("email")
    .where("id", "=", ownerId)
    .where("disabledAt", "is", null)
    .executeTakeFirst();

  return owner?.email;
}

async function findContactRecipient(
  db: Database,
  job: JobOverview,
): Promise<Recipient | null> {
  const contact = await db
    .selectFrom("contacts")
    .select(["email", CONTACT_EMAIL_HASH.as("emailHash")])
    .where("id", "=", job.contactId)
    .executeTakeFirst();
  if (!contact?.email) return null;

  // The update changes nothing; it makes the statement return an existing row.
  const { emailHash } = contact;
  const { id, unsubscribedAt } = await db
    .insertInto("emailRecipients")
    .values({ businessId: job.businessId, emailHash })
    .onConflict((conflict) =>
      conflict.columns(["businessId", "emailHash"]).doUpdateSet({ emailHash }),
    )
    .returning(["id", "unsubscribedAt"])
    .executeTakeFirstOrThrow();
  if (unsubscribedAt) return null;

  return {
    email: contact.email,
    unsubscribeId: id,
    replyTo: await findOwnerEmail(db, job),
  };
}

/** Returns null when the job's client has no address, has unsubscribed or has asked for deletion. */
export function findRecipient(
  db: Database,
  job: JobOverview,
): Promise<Recipient | null> {
  return job.clientId
    ? findMarketplaceRecipient(db, job.clientId)
    : findContactRecipient(db, job);
}
