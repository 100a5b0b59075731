import { ApiError } from "@doorstep/contract/api-error";
import { canAccessThread } from "@doorstep/domain/chat";
import { isProfessional, type Actor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError } from "../../platform/database/rows";

/** A request's photos are visible to the owner of each business with an offer on it, and to its job's assignee. */
async function isVisibleThroughRequest(
  db: Database,
  actor: Actor,
  photoId: string,
): Promise<boolean> {
  if (!isProfessional(actor)) return false;

  const offers = await db
    .selectFrom("jobRequests")
    .innerJoin("offers", "offers.jobRequestId", "jobRequests.id")
    .leftJoin("jobs", "jobs.offerId", "offers.id")
    .select(["offers.businessId", "jobRequests.clientId", "jobs.assigneeId"])
    .where("jobRequests.photoIds", "@>", sql.val([photoId]))
    .where("offers.businessId", "=", actor.businessId)
    .execute();

  return offers.some((offer) => canAccessThread(actor, offer));
}

/** A photo that was sent in a chat is visible to that thread's current members. */
async function isVisibleThroughChat(
  db: Database,
  actor: Actor,
  photoId: string,
): Promise<boolean> {
  const threads = await db
    .selectFrom("messages")
    .innerJoin("chatThreads", "chatThreads.id", "messages.threadId")
    .leftJoin("jobs", "jobs.offerId", "chatThreads.offerId")
    .select([
      "chatThreads.businessId",
      "chatThreads.clientId",
      "jobs.assigneeId",
    ])
    .where("messages.photoId", "=", photoId)
    .execute();

  return threads.some((thread) => canAccessThread(actor, thread));
}

export async function assertCanViewPhoto(
  db: Database,
  actor: Actor,
  photoId: string,
): Promise<void> {
  const photo = await db
    .selectFrom("photos")
    .select("accountId")
    .where("id", "=", photoId)
    .executeTakeFirstOrThrow(createNotFoundError);

  const isVisible =
    photo.accountId === actor.id ||
    (await isVisibleThroughRequest(db, actor, photoId)) ||
    (await isVisibleThroughChat(db, actor, photoId));
  if (!isVisible) throw new ApiError("access_denied");
}

/** Only the current logo and cover of an open business are public. */
export async function assertPublicPhoto(
  db: Database,
  photoId: string,
): Promise<void> {
  await db
    .selectFrom("businesses")
    .select("id")
    .where((eb) =>
      eb("logoPhotoId", "=", photoId).or("coverPhotoId", "=", photoId),
    )
    .where("closedAt", "is", null)
    .executeTakeFirstOrThrow(createNotFoundError);
}
