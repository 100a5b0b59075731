import { OFFER_STATUSES } from "@doorstep/domain/offer-machine";
import { z } from "zod";
import {
  centsSchema,
  createTextSchema,
  instantSchema,
  tradeSchema,
} from "./fields";
import { centsRangeSchema } from "./prices";
import { jobRequestSchema } from "./requests";
import { slotQuerySchema } from "./schedule";

export const offerSchema = z
  .object({
    id: z.string(),
    jobRequestId: z.string(),
    businessId: z.string(),
    status: z.enum(OFFER_STATUSES),
    trade: tradeSchema.describe(
      "The request's aiTrade, or its selectedTrade for a fallback match.",
    ),
    distanceKm: z.int(),
    quoteMinCents: z.int().nullable(),
    quoteMaxCents: z.int().nullable(),
    ratePerSqm: centsRangeSchema
      .nullable()
      .describe("Set in place of a quote when the area is needed."),
    plusTax: z.boolean(),
    isCovered: z
      .boolean()
      .describe(
        "False while the business's service area or trades exclude the job.",
      ),
    declineReason: z.string().nullable(),
    createdAt: z.date(),
    expiresAt: z.date(),
    jobId: z.string().nullable(),
    jobRequest: jobRequestSchema,
    clientRecord: z.object({ jobsDoneCount: z.int(), noShowCount: z.int() }),
  })
  .meta({ id: "Offer" });
export type Offer = z.output<typeof offerSchema>;

export const enteredQuoteSchema = z
  .object({
    minCents: centsSchema,
    maxCents: centsSchema.min(1, "Enter a price above zero."),
  })
  .refine((quote) => quote.minCents <= quote.maxCents, {
    path: ["maxCents"],
    error: "The highest price can't be below the lowest.",
  });

export const acceptOfferSchema = slotQuerySchema.extend({
  slotStart: instantSchema,
  quote: enteredQuoteSchema
    .optional()
    .describe("Required when the offer has no quote, and otherwise ignored."),
});
export type AcceptOfferInput = z.output<typeof acceptOfferSchema>;

export const declineOfferSchema = z.object({
  declineReason: createTextSchema(200).min(1, "Choose a reason."),
});
