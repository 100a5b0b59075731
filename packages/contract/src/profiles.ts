import { PRICE_BASES } from "@doorstep/domain/public-profile";
import { z } from "zod";
import { businessSchema, updateBusinessSchema } from "./businesses";
import { jobTypeSchema, tradeSchema } from "./fields";
import { ratingSchema, ratingSummarySchema } from "./ratings";

export const slugParamsSchema = z.object({ slug: z.string().toLowerCase() });

export const brandColorInputSchema = z.object({
  brandColor: updateBusinessSchema.shape.brandColor.unwrap(),
});

/** The public fields of a business. They include no center point, which is often a home. */
export const publicProfileSchema = businessSchema
  .pick({
    name: true,
    slug: true,
    logoUrl: true,
    coverUrl: true,
    bio: true,
    brandColor: true,
    trades: true,
    placeName: true,
    currency: true,
  })
  .extend({
    pageUrl: z.string().describe("The absolute URL of the public web page."),
    priceRanges: z.array(
      z.object({
        trade: tradeSchema,
        jobType: jobTypeSchema,
        basis: z
          .enum(PRICE_BASES)
          .describe("The range includes the callout fee, except for sqm."),
        minCents: z.int(),
        maxCents: z.int(),
      }),
    ),
    plusTax: z.boolean(),
    ratings: ratingSummarySchema,
    quoteRecord: z
      .object({ billCount: z.int(), withinQuoteShare: z.number() })
      .nullable()
      .describe(
        "Covers the latest 100 paid jobs that were quoted before booking. Null below five.",
      ),
  })
  .meta({ id: "PublicProfile" });
export type PublicProfile = z.output<typeof publicProfileSchema>;

/** A client's revealed rating of a business. */
export const reviewSchema = ratingSchema
  .omit({ jobId: true, fromRole: true })
  .extend({ clientFirstName: z.string(), jobType: jobTypeSchema })
  .meta({ id: "Review" });
export type Review = z.output<typeof reviewSchema>;
