import type { ContactInput } from "@doorstep/contract/contacts";
import type { ImportResult } from "@doorstep/contract/csv";
import { mergeContacts } from "@doorstep/domain/contact-merge";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { splitIntoInsertChunks } from "../../platform/database/insert-chunks";
import type { Transaction } from "../../platform/database/transaction";
import { editContactList } from "./edit-contact-list";
import { copyToOpenJobs } from "./open-jobs";

export function listAllContacts(
  db: Database,
  actor: ProfessionalActor,
): Promise<(ContactInput & { id: string })[]> {
  return db
    .selectFrom("contacts")
    .select([
      "id",
      "name",
      "email",
      "phone",
      "addressText",
      "postcode",
      "notes",
    ])
    .where("businessId", "=", actor.businessId)
    .orderBy("sortName")
    .orderBy("id")
    .execute();
}

/** Updates the `contacts` that have an id, and inserts the others. */
async function upsertContacts(
  tx: Transaction,
  businessId: string,
  contacts: (ContactInput & { id?: string })[],
): Promise<void> {
  await tx.db
    .insertInto("contacts")
    .values(
      contacts.map((contact) => ({
        ...contact,
        businessId,
        createdAt: tx.now,
      })),
    )
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((row) => ({
        email: row.ref("excluded.email"),
        phone: row.ref("excluded.phone"),
        addressText: row.ref("excluded.addressText"),
        postcode: row.ref("excluded.postcode"),
        notes: row.ref("excluded.notes"),
      })),
    )
    .execute();
}

/** Merges `contacts` into the business's list, all or none. */
export function importContacts(
  context: Context,
  actor: ProfessionalActor,
  contacts: readonly ContactInput[],
): Promise<ImportResult> {
  return editContactList(context, actor, async (tx) => {
    const { created, updated, duplicates } = mergeContacts(
      await listAllContacts(tx.db, actor),
      contacts,
    );
    for (const rows of splitIntoInsertChunks([...created, ...updated]))
      await upsertContacts(tx, actor.businessId, rows);
    await copyToOpenJobs(tx, updated);

    return { newCount: created.length, duplicateCount: duplicates.size };
  });
}
