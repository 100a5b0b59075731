import { JOB_SIDES } from "@doorstep/domain/permissions";
import { MAX_STARS } from "@doorstep/domain/ratings";
import { z } from "zod";
import { createNullableTextSchema } from "./fields";

export const MAX_COMMENT_LENGTH = 300;

const STARS_MESSAGE = `Choose 1 to ${MAX_STARS} stars.`;

export const ratingInputSchema = z.object({
  stars: z
    .int(STARS_MESSAGE)
    .min(1, STARS_MESSAGE)
    .max(MAX_STARS, STARS_MESSAGE),
  comment: createNullableTextSchema(MAX_COMMENT_LENGTH),
});
export type RatingInput = z.output<typeof ratingInputSchema>;

export const ratingSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    fromRole: z.enum(JOB_SIDES),
    stars: z.int(),
    comment: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: "Rating" });

export const jobRatingsSchema = z
  .object({
    canRate: z.boolean(),
    closesAt: z
      .date()
      .nullable()
      .describe(
        "Null until the job is paid, and for a job that cannot be rated.",
      ),
    givenRating: ratingSchema
      .nullable()
      .describe("The rating from the caller's side."),
    receivedRating: ratingSchema
      .nullable()
      .describe("The other side's rating. Null until it is revealed."),
  })
  .meta({ id: "JobRatings" });
export type JobRatings = z.output<typeof jobRatingsSchema>;

export const ratingSummarySchema = z
  .object({
    ratingAvg: z.number().nullable().describe("Null while ratingCount is 0."),
    ratingCount: z.int(),
    breakdown: z
      .array(z.object({ stars: z.int(), ratingCount: z.int() }))
      .describe("From 5 stars down to 1."),
  })
  .meta({ id: "RatingSummary" });
export type RatingSummary = z.output<typeof ratingSummarySchema>;
