/** Expressions over a row of `contacts`. */
import { sql } from "kysely";

/** The address's key in `email_recipients`. Not keyed with the server's secret, because changing that must not undo opt-outs. */
export const CONTACT_EMAIL_HASH = sql<string>`encode(sha256(convert_to(contacts.business_id || ':' || contacts.email, 'UTF8')), 'hex')`;

export const CAN_EMAIL_CONTACT = sql<boolean>`(
  contacts.email is not null and not exists (
    select from email_recipients
    where email_recipients.business_id = contacts.business_id
      and email_hash = ${CONTACT_EMAIL_HASH}
      and unsubscribed_at is not null
  )
)`;
