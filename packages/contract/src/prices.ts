import { isJobTypeOfTrade } from "@doorstep/domain/catalog";
import { PRICE_UNITS } from "@doorstep/domain/quotes";
import { z } from "zod";
import {
  centsSchema,
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  jobTypeSchema,
  tradeSchema,
} from "./fields";
import { pageQuerySchema } from "./pagination";

export const priceItemSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    trade: tradeSchema,
    jobType: jobTypeSchema,
    name: z.string().nullable(),
    unit: z.enum(PRICE_UNITS),
    minCents: z.int(),
    maxCents: z.int(),
    calloutFeeCents: z.int(),
    active: z.boolean(),
  })
  .meta({ id: "PriceItem" });
export type PriceItem = z.output<typeof priceItemSchema>;

export const priceItemInputSchema = z
  .object({
    trade: tradeSchema,
    jobType: jobTypeSchema,
    name: createNullableTextSchema(120),
    unit: z.enum(PRICE_UNITS),
    minCents: centsSchema,
    maxCents: centsSchema,
    calloutFeeCents: centsSchema.default(0),
    active: z.boolean().default(true),
  })
  .refine((item) => isJobTypeOfTrade(item.jobType, item.trade), {
    path: ["jobType"],
    error: "Choose a job type of this trade.",
  })
  .refine((item) => item.minCents <= item.maxCents, {
    path: ["maxCents"],
    error: "The highest price can't be below the lowest.",
  });
export type PriceItemInput = z.output<typeof priceItemInputSchema>;

export const newPriceItemSchema = priceItemInputSchema.safeExtend({
  id: idSchema
    .optional()
    .describe("Made by the sender, so that a retry adds no second item."),
});
export type NewPriceItem = z.output<typeof newPriceItemSchema>;

export const priceItemListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(120)
    .default("")
    .describe(
      "Words that must each occur in the name, job type or trade. Case and accents are ignored.",
    ),
});
export type PriceItemListQuery = z.output<typeof priceItemListQuerySchema>;

export const centsRangeSchema = z
  .object({ minCents: z.int(), maxCents: z.int() })
  .meta({ id: "CentsRange" });
