import type { Database } from "../../../platform/database/connection";

/** Loads the sections that only the owner may see. */
export async function loadBusinessSections(
  db: Database,
  businessId: string,
): Promise<object> {
  return {
    business: await db
      .selectFrom("businesses")
      .select(["id", "name", "slug", "bio", "trades", "createdAt"])
      .select(["logoPhotoId", "coverPhotoId", "brandColor"])
      .select(["centerLat", "centerLng", "radiusKm", "placeName", "timeZone"])
      .select(["currency", "taxRatePpm", "payoutsEnabled", "offersPaused"])
      .where("id", "=", businessId)
      .executeTakeFirstOrThrow(),
    team: await db
      .selectFrom("users")
      .select(["displayName", "email", "role", "trades"])
      .where("businessId", "=", businessId)
      .orderBy("createdAt")
      .execute(),
    invitations: await db
      .selectFrom("invitations")
      .select(["email", "trades", "sentAt"])
      .where("businessId", "=", businessId)
      .orderBy("sentAt")
      .execute(),
    priceItems: await db
      .selectFrom("priceItems")
      .select(["trade", "jobType", "name", "unit", "active"])
      .select(["minCents", "maxCents", "calloutFeeCents"])
      .where("businessId", "=", businessId)
      .orderBy("position")
      .execute(),
    contacts: await db
      .selectFrom("contacts")
      .select(["id", "name", "email", "phone", "addressText", "postcode"])
      .select(["notes", "createdAt"])
      .where("businessId", "=", businessId)
      .orderBy("sortName")
      .execute(),
    offers: await db
      .selectFrom("offers")
      .select(["id", "status", "trade", "jobType", "distanceKm", "createdAt"])
      .select(["quoteMinCents", "quoteMaxCents", "declineReason"])
      .where("businessId", "=", businessId)
      .orderBy("createdAt")
      .execute(),
    jobSeries: await db
      .selectFrom("jobSeries")
      .select(["id", "contactId", "title", "description", "priceCents"])
      .select(["durationMinutes", "intervalWeeks", "endedAt"])
      .where("businessId", "=", businessId)
      .execute(),
  };
}
