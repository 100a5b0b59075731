import type { Database } from "../../platform/database/connection";

export interface EmailPreference {
  id: string;
  businessName: string;
  brandColor: string;
  unsubscribedAt: Date | null;
}

export function findEmailPreference(
  db: Database,
  unsubscribeId: string,
): Promise<EmailPreference | undefined> {
  return db
    .selectFrom("emailRecipients")
    .innerJoin("businesses", "businesses.id", "emailRecipients.businessId")
    .select([
      "emailRecipients.id",
      "name as businessName",
      "brandColor",
      "unsubscribedAt",
    ])
    .where("emailRecipients.id", "=", unsubscribeId)
    .executeTakeFirst();
}

export async function setUnsubscribedAt(
  db: Database,
  unsubscribeId: string,
  unsubscribedAt: Date | null,
): Promise<void> {
  await db
    .updateTable("emailRecipients")
    .set({ unsubscribedAt })
    .where("id", "=", unsubscribeId)
    .execute();
}
