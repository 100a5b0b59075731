import { MAX_RADIUS_KM, MIN_RADIUS_KM } from "@doorstep/domain/geo";
import { z } from "zod";
import { userSchema } from "./accounts";
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  tradeListSchema,
  tradeSchema,
} from "./fields";

export const MAX_BIO_LENGTH = 500;

export const businessSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    slug: z.string(),
    logoUrl: z.string().nullable(),
    coverUrl: z.string().nullable(),
    bio: z.string(),
    brandColor: z.string(),
    trades: z.array(tradeSchema),
    centerLat: z.number().nullable(),
    centerLng: z.number().nullable(),
    radiusKm: z.int(),
    placeName: z.string().nullable(),
    timeZone: z.string(),
    currency: z.string(),
    taxRatePpm: z.int(),
    payoutAccountId: z.string().nullable().describe("Null for a team member."),
    payoutsEnabled: z.boolean().describe("False for a team member."),
    offersPaused: z.boolean(),
    ratingAvg: z.number().describe("0 while ratingCount is 0."),
    ratingCount: z.int(),
    onboardedAt: z.date().nullable(),
  })
  .meta({ id: "Business" });
export type Business = z.output<typeof businessSchema>;

export const accountSchema = z
  .object({ user: userSchema, business: businessSchema.nullable() })
  .meta({ id: "Account" });
export type Account = z.output<typeof accountSchema>;

export const businessProfileSchema = z.object({
  name: createTextSchema(80).min(1, "Enter your business name."),
  bio: createTextSchema(MAX_BIO_LENGTH).optional(),
  logoPhotoId: idSchema.nullable().optional(),
});
export type BusinessProfileInput = z.output<typeof businessProfileSchema>;

export const radiusKmSchema = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

function isTimeZone(timeZone: string): boolean {
  try {
    // Intl also accepts offsets such as "+05:00", whose sign PostgreSQL reads the other way round.
    return /^[a-z]/i.test(
      new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export const updateBusinessSchema = businessProfileSchema
  .extend({
    coverPhotoId: idSchema.nullable(),
    brandColor: z
      .string()
      .regex(/^#[0-9a-fA-F]{6}$/, "Use a color like #0B45A8."),
    trades: tradeListSchema,
    centerLat: latitudeSchema,
    centerLng: longitudeSchema,
    radiusKm: radiusKmSchema,
    placeName: createTextSchema(120)
      .min(1)
      .describe("Defaults to the place nearest to a moved center."),
    timeZone: createTextSchema(64).refine(
      isTimeZone,
      "Use a time zone like America/New_York.",
    ),
    taxRatePpm: z
      .int()
      .min(0, "Enter a tax rate from 0 to 50%.")
      .max(500_000, "Enter a tax rate from 0 to 50%.")
      .describe("Parts per million: 88750 is 8.875%."),
    offersPaused: z.boolean(),
  })
  .partial()
  .refine(
    (input) =>
      (input.centerLat === undefined) === (input.centerLng === undefined),
    {
      path: ["centerLng"],
      error: "Give centerLat and centerLng together.",
    },
  );
export type UpdateBusinessInput = z.output<typeof updateBusinessSchema>;
