import { ApiError } from "@doorstep/contract/api-error";
import type { Contact, ContactInput } from "@doorstep/contract/contacts";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { getContact } from "./contact-view";
import { editContactList } from "./edit-contact-list";

/** As in the generated column `contacts.sort_name`. */
const SORT_NAME_LENGTH = 100;

/** Throws `contact_exists` for an exact duplicate, such as a retry after a lost response. */
export function createContact(
  context: Context,
  actor: ProfessionalActor,
  input: ContactInput,
): Promise<Contact> {
  return editContactList(context, actor, async (tx) => {
    const duplicate = await tx.db
      .selectFrom("contacts")
      .select("id")
      .where("businessId", "=", actor.businessId)
      .where(
        "sortName",
        "=",
        sql<string>`left(fold_text(${input.name}), ${SORT_NAME_LENGTH})`,
      )
      .where("email", "is not distinct from", input.email)
      .where("phone", "is not distinct from", input.phone)
      .where("addressText", "=", input.addressText)
      .executeTakeFirst();
    if (duplicate) throw new ApiError("contact_exists");

    const { id } = await tx.db
      .insertInto("contacts")
      .values({ ...input, businessId: actor.businessId, createdAt: tx.now })
      .returning("id")
      .executeTakeFirstOrThrow();

    return getContact(tx.db, actor, id);
  });
}
