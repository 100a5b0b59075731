/** Field schemas shared by the API and the app's forms. */
import { JOB_TYPES, TRADES } from "@doorstep/domain/catalog";
import {
  MAX_AMOUNT_CENTS,
  MAX_QUANTITY,
  hasAtMostTwoDecimals,
} from "@doorstep/domain/money";
import { z } from "zod";
import { describeIssue } from "./validation-messages";

z.config({ customError: describeIssue });

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      "This text holds a hidden character that can't be saved. Type it again.",
    );
}

/** Parses missing or blank text as null. */
export function createNullableTextSchema(
  maxLength: number,
): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return createTextSchema(maxLength)
    .nullable()
    .default(null)
    .overwrite((text) => (text === "" ? null : text));
}

export const idSchema = z.uuid("Use a valid id.").toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .pipe(z.email("Enter an e-mail address like name@example.com."));

/** An instant in a request. Responses use `z.date()`, which is sent as ISO 8601 in UTC. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: "Use a date and time like 2027-01-11T09:00:00-05:00.",
  })
  .regex(/^20/, "Use a date between the years 2000 and 2099.")
  .transform((text) => new Date(text));

export const signedCentsSchema = z
  .int()
  .min(-MAX_AMOUNT_CENTS, "That amount is too large.")
  .max(MAX_AMOUNT_CENTS, "That amount is too large.");

export const centsSchema = signedCentsSchema.min(
  0,
  "Enter an amount of zero or more.",
);

export const quantitySchema = z
  .number()
  .positive()
  .max(MAX_QUANTITY)
  .refine(hasAtMostTwoDecimals, "Use at most two decimals.");

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const tradeSchema = z.enum(TRADES).meta({ id: "Trade" });

export const jobTypeSchema = z
  .enum(JOB_TYPES, "Choose a job type from the list.")
  .meta({ id: "JobType" });

export const tradeListSchema = z
  .array(tradeSchema)
  .min(1, "Choose at least one trade.")
  .max(TRADES.length)
  .overwrite((trades) => [...new Set(trades)]);

/** The response of a command that returns nothing. */
export const emptySchema = z.object({});

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.output<typeof unreadCountSchema>;
