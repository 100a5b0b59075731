import { z } from "zod";
import { createTextSchema, emailSchema } from "./fields";
import { pageQuerySchema } from "./pagination";

const MIN_PHONE_DIGIT_COUNT = 5;

export const contactSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    addressText: z.string(),
    postcode: z.string().nullable(),
    notes: z.string().describe("Only the owner sees them."),
    isFromMarketplace: z.boolean(),
    receivesEmails: z
      .boolean()
      .describe("False without an e-mail address, or after unsubscribing."),
    unpaidCents: z
      .int()
      .describe("The sum of the totals that await payment or approval."),
  })
  .meta({ id: "Contact" });
export type Contact = z.output<typeof contactSchema>;

/** Parses a missing or blank value as null, and any other with `schema`. */
function allowBlank(schema: z.ZodType<string, string>) {
  return z
    .string()
    .trim()
    .nullable()
    .default(null)
    .overwrite((text) => (text === "" ? null : text))
    .pipe(schema.nullable());
}

const phoneSchema = createTextSchema(80).refine(
  (phone) => phone.replace(/\D/g, "").length >= MIN_PHONE_DIGIT_COUNT,
  "Enter a phone number like (617) 555-0142.",
);

export const contactInputSchema = z.object({
  name: createTextSchema(120).min(1, "Enter the client's name."),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  addressText: createTextSchema(250).default(""),
  postcode: allowBlank(createTextSchema(12)),
  notes: createTextSchema(2000).default(""),
});
export type ContactInput = z.output<typeof contactInputSchema>;

export const contactListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100)
    .default("")
    .describe(
      "Words that must each occur in the name, e-mail address, phone number or address. Case and accents are ignored.",
    ),
});
export type ContactListQuery = z.output<typeof contactListQuerySchema>;
