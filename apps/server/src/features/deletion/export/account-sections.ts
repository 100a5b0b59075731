import type { Database } from "../../../platform/database/connection";
import { getPhotoUrl } from "../../media/photo-urls";
import { IS_ACCESSIBLE_TO_RECIPIENT } from "../../notifications/notification-access";

export async function loadUserSections(
  db: Database,
  userId: string,
): Promise<object> {
  return {
    account: await db
      .selectFrom("users")
      .select(["id", "email", "displayName", "role", "trades", "createdAt"])
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(),
    weeklyHours: await db
      .selectFrom("weeklyHours")
      .select(["workingRanges", "bufferMinutes"])
      .where("userId", "=", userId)
      .executeTakeFirst(),
    timeOff: await db
      .selectFrom("timeOff")
      .select(["startAt as start", "endAt as end", "note"])
      .where("userId", "=", userId)
      .orderBy("startAt")
      .execute(),
  };
}

export async function loadClientSections(
  db: Database,
  clientId: string,
): Promise<object> {
  return {
    account: await db
      .selectFrom("clients")
      .select(["id", "email", "firstName", "createdAt"])
      .where("id", "=", clientId)
      .executeTakeFirstOrThrow(),
    jobRequests: await db
      .selectFrom("jobRequests")
      .select(["id", "status", "description", "photoIds", "areaSqm"])
      .select(["selectedTrade", "aiTrade", "aiIssue", "jobTypes", "estHours"])
      .select(["addressText", "addressLat", "addressLng"])
      .select(["windowStart", "windowEnd", "postedAt"])
      .where("clientId", "=", clientId)
      .orderBy("postedAt")
      .execute(),
  };
}

/** Loads the sections that users and clients have in common. */
export async function loadActivitySections(
  db: Database,
  accountId: string,
): Promise<object> {
  const photos = await db
    .selectFrom("photos")
    .select(["id", "width", "height", "createdAt"])
    .where("accountId", "=", accountId)
    .orderBy("createdAt")
    .execute();

  return {
    photos: photos.map((photo) => ({ ...photo, url: getPhotoUrl(photo.id) })),
    sentMessages: await db
      .selectFrom("messages")
      .innerJoin("chatThreads", "chatThreads.id", "messages.threadId")
      .select(["offerId", "text", "photoId", "createdAt"])
      .where("senderId", "=", accountId)
      .orderBy("createdAt")
      .orderBy("sequence")
      .execute(),
    notifications: await db
      .selectFrom("notifications")
      .select(["kind", "title", "body", "createdAt", "readAt"])
      .where("accountId", "=", accountId)
      .where((eb) => eb.not("isSuperseded"))
      .where(IS_ACCESSIBLE_TO_RECIPIENT)
      .orderBy("position")
      .execute(),
    mutedNotifications: await db
      .selectFrom("mutedNotificationKinds")
      .select("kind")
      .where("accountId", "=", accountId)
      .execute(),
    devices: await db
      .selectFrom("devices")
      .select("platform")
      .where("accountId", "=", accountId)
      .execute(),
  };
}
