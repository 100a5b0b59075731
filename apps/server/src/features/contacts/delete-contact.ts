import { ApiError } from "@doorstep/contract/api-error";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { createNotFoundError } from "../../platform/database/rows";
import { lockBusinessForShare } from "../businesses/businesses";
import { editContactList } from "./edit-contact-list";
import { selectOpenJobs } from "./open-jobs";

/** Finished jobs and their payments stay, because a job holds its own copy of the name and address. */
export function deleteContact(
  context: Context,
  actor: ProfessionalActor,
  contactId: string,
): Promise<void> {
  return editContactList(context, actor, async (tx) => {
    // Excludes `extendDueSeries`, which locks a series before its contact. The deletion locks them in reverse.
    await lockBusinessForShare(tx, actor.businessId);

    // The row lock waits for a job that is being booked for this contact.
    await tx.db
      .selectFrom("contacts")
      .select("id")
      .where("id", "=", contactId)
      .where("businessId", "=", actor.businessId)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);

    const openJob = await selectOpenJobs(tx.db, [contactId]).executeTakeFirst();
    if (openJob) throw new ApiError("contact_has_open_jobs");

    await tx.db.deleteFrom("contacts").where("id", "=", contactId).execute();
  });
}
