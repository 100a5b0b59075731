import { DAY_MS } from "@doorstep/domain/time";
import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  jobTypeSchema,
  latitudeSchema,
  longitudeSchema,
  quantitySchema,
  tradeSchema,
} from "./fields";
import { cardTokenSchema } from "./payments";
import { postcodeSchema } from "./places";
import { centsRangeSchema } from "./prices";

const MAX_WINDOW_DAYS = 31;

const interpretationSchema = z
  .object({
    trade: tradeSchema,
    issue: z.string(),
    confidence: z.number(),
    estHours: z.number(),
    jobTypes: z.array(jobTypeSchema),
  })
  .meta({ id: "Interpretation" });
export type Interpretation = z.output<typeof interpretationSchema>;

export const quoteInputSchema = z
  .object({
    description: createTextSchema(2000).min(1, "Describe the job."),
    photoIds: z
      .array(idSchema)
      .min(1, "Add 1 to 6 photos.")
      .max(6, "Add 1 to 6 photos."),
    selectedTrade: tradeSchema,
    jobTypes: z
      .array(jobTypeSchema)
      .min(1)
      .max(12)
      .optional()
      .describe("Replaces the interpreted job types."),
    addressLat: latitudeSchema.optional(),
    addressLng: longitudeSchema.optional(),
    postcode: postcodeSchema
      .optional()
      .describe("Locates the job when addressLat and addressLng are absent."),
    windowStart: instantSchema,
    windowEnd: instantSchema,
    areaSqm: quantitySchema.optional(),
    businessSlug: createTextSchema(100)
      .toLowerCase()
      .optional()
      .describe("Sends the request to this business only."),
  })
  .refine(({ windowStart, windowEnd }) => windowStart < windowEnd, {
    path: ["windowEnd"],
    error: "The window must end after it starts.",
  })
  .refine(
    ({ windowStart, windowEnd }) =>
      Number(windowEnd) - Number(windowStart) <= MAX_WINDOW_DAYS * DAY_MS,
    {
      path: ["windowEnd"],
      error: `The window can be up to ${MAX_WINDOW_DAYS} days long.`,
    },
  );
export type QuoteInput = z.output<typeof quoteInputSchema>;

export const instantQuoteSchema = z
  .object({
    interpretation: interpretationSchema,
    currency: z.string(),
    businessCount: z.int().describe("Businesses that the request would reach."),
    typicalRange: centsRangeSchema
      .nullable()
      .describe("Median minimum to median maximum."),
    fullRange: centsRangeSchema.nullable(),
    typicalRatePerSqm: centsRangeSchema
      .nullable()
      .describe("Set when some businesses need areaSqm to give a total."),
    plusTax: z.boolean().describe("True when any of the businesses adds tax."),
  })
  .meta({ id: "InstantQuote" });
export type InstantQuote = z.output<typeof instantQuoteSchema>;

export const postRequestSchema = quoteInputSchema.safeExtend({
  id: idSchema
    .optional()
    .describe("An id made by the sender, so that a retry posts once."),
  addressText: createTextSchema(300).min(1, "Enter the address."),
  cardToken: cardTokenSchema.optional(),
});
export type PostRequestInput = z.output<typeof postRequestSchema>;

/** What a business sees of a request before accepting: neither the address nor its coordinates. */
export const jobRequestSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    clientFirstName: z.string(),
    clientRatingAvg: z.number().nullable(),
    clientRatingCount: z.int(),
    description: z.string(),
    photoUrls: z.array(z.string()),
    aiTrade: tradeSchema,
    aiIssue: z.string(),
    aiConfidence: z.number(),
    estHours: z.number(),
    selectedTrade: tradeSchema,
    jobTypes: z.array(jobTypeSchema),
    areaSqm: z.number().nullable(),
    windowStart: z.date(),
    windowEnd: z.date(),
    postedAt: z.date(),
    isDirect: z
      .boolean()
      .describe("True when the client sent it to one business only."),
  })
  .meta({ id: "JobRequest" });
export type JobRequest = z.output<typeof jobRequestSchema>;

export const clientJobRequestSchema = jobRequestSchema
  .extend({
    addressText: z.string(),
    addressLat: z.number(),
    addressLng: z.number(),
    status: z.enum(["open", "booked", "withdrawn", "expired"]),
    pendingOfferCount: z.int(),
    jobId: z.string().nullable(),
  })
  .meta({ id: "ClientJobRequest" });
export type ClientJobRequest = z.output<typeof clientJobRequestSchema>;
