import type { Contact } from "@doorstep/contract/contacts";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError } from "../../platform/database/rows";
import { CAN_EMAIL_CONTACT } from "../jobs/contact-email";
import { OWED_CENTS } from "../jobs/unpaid-jobs";

/** A job stays `completed` until its payment succeeds. */
const UNPAID_CENTS = sql<number>`(
  select coalesce(sum(${OWED_CENTS}), 0) from jobs
  where jobs.business_id = contacts.business_id and jobs.contact_id = contacts.id and jobs.status = 'completed'
)`;

/** Selects every field of the API's `Contact` for the actor's business. */
export function selectContactViews(db: Database, actor: ProfessionalActor) {
  return db
    .selectFrom("contacts")
    .selectAll()
    .select([
      sql<boolean>`contacts.client_id is not null`.as("isFromMarketplace"),
      CAN_EMAIL_CONTACT.as("receivesEmails"),
      UNPAID_CENTS.as("unpaidCents"),
    ])
    .where("businessId", "=", actor.businessId);
}

export function getContact(
  db: Database,
  actor: ProfessionalActor,
  contactId: string,
): Promise<Contact> {
  return selectContactViews(db, actor)
    .where("id", "=", contactId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
