import type { PublicProfile } from "@doorstep/contract/profiles";
import { listRequestableJobTypes } from "@doorstep/domain/catalog";
import {
  MAX_QUOTE_RECORD_BILL_COUNT,
  listPriceRanges,
  summarizeQuoteRecord,
  type QuoteRecord,
} from "@doorstep/domain/public-profile";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import { createNotFoundError, type Row } from "../../platform/database/rows";
import { getPublicPhotoUrl } from "../media/photo-urls";
import { getRatingSummary } from "../ratings/rating-totals";

const SLUG_PATTERN = /^[a-z0-9-]+$/;

/** Throws `not_found` alike for an unknown, an unfinished and a closed business. */
export async function getPublicBusiness(
  db: Database,
  slug: string,
): Promise<Row<"businesses">> {
  if (!SLUG_PATTERN.test(slug)) throw createNotFoundError();

  return db
    .selectFrom("businesses")
    .selectAll()
    .where("slug", "=", slug)
    .where("onboardedAt", "is not", null)
    .where("closedAt", "is", null)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Counts only quotes that the client saw before booking; a business can set any other quote to fit its bill. */
async function getQuoteRecord(
  db: Database,
  businessId: string,
): Promise<QuoteRecord | null> {
  const bills = await db
    .selectFrom("jobs")
    .innerJoin("payments", "payments.jobId", "jobs.id")
    .select(["payments.amountCents", "payments.taxCents", "jobs.quoteMaxCents"])
    .where("jobs.businessId", "=", businessId)
    .where("jobs.status", "=", sql.lit("paid"))
    .where("jobs.isQuoteFromOffer", "=", sql.lit(true))
    .where("payments.withdrawnAt", "is", null)
    .orderBy("jobs.slotStart", "desc")
    .limit(MAX_QUOTE_RECORD_BILL_COUNT)
    .execute();

  return summarizeQuoteRecord(bills);
}

export async function getPublicProfile(
  { db, settings }: Context,
  business: Row<"businesses">,
): Promise<PublicProfile> {
  const { name, slug, bio, brandColor, trades, placeName, currency } = business;
  const priceItems = await db
    .selectFrom("priceItems")
    .selectAll()
    .where("businessId", "=", business.id)
    .where("jobType", "=", matchAny(trades.flatMap(listRequestableJobTypes)))
    .execute();

  return {
    name,
    slug,
    bio,
    brandColor,
    trades,
    placeName,
    currency,
    pageUrl: `${settings.publicUrl}/pros/${slug}`,
    logoUrl: getPublicPhotoUrl(business.logoPhotoId),
    coverUrl: getPublicPhotoUrl(business.coverPhotoId),
    priceRanges: listPriceRanges(priceItems, trades),
    plusTax: business.taxRatePpm > 0,
    ratings: await getRatingSummary(db, business.id),
    quoteRecord: await getQuoteRecord(db, business.id),
  };
}
