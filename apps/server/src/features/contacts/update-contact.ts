import type { Contact, ContactInput } from "@doorstep/contract/contacts";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { createNotFoundError } from "../../platform/database/rows";
import { getContact } from "./contact-view";
import { editContactList } from "./edit-contact-list";
import { copyToOpenJobs } from "./open-jobs";

export function updateContact(
  context: Context,
  actor: ProfessionalActor,
  contactId: string,
  input: ContactInput,
): Promise<Contact> {
  return editContactList(context, actor, async (tx) => {
    await tx.db
      .updateTable("contacts")
      .set(input)
      .where("id", "=", contactId)
      .where("businessId", "=", actor.businessId)
      .returning("id")
      .executeTakeFirstOrThrow(createNotFoundError);
    await copyToOpenJobs(tx, [{ ...input, id: contactId }]);

    return getContact(tx.db, actor, contactId);
  });
}
