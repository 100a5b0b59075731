import { z } from "zod";
import { contactSchema } from "./contacts";
import { jobTypeSchema, tradeSchema } from "./fields";
import { priceItemSchema } from "./prices";

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_COLUMN_COUNT = 300;

/** The fields that a column can be mapped to, by kind of import. */
export const IMPORT_FIELDS = {
  prices: [
    "name",
    "price",
    "maxPrice",
    "calloutFee",
    "currency",
    "unit",
    "trade",
    "jobType",
    "active",
  ],
  clients: [
    "name",
    "firstName",
    "lastName",
    "company",
    "email",
    "phone",
    "addressText",
    "addressLine2",
    "city",
    "state",
    "postcode",
    "notes",
  ],
} as const;
export type ImportKind = keyof typeof IMPORT_FIELDS;

export const importFieldSchema = z.enum([
  ...IMPORT_FIELDS.prices,
  ...IMPORT_FIELDS.clients,
]);
export type ImportField = z.output<typeof importFieldSchema>;

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: "Name",
  price: "Price",
  maxPrice: "Highest price",
  calloutFee: "Callout fee",
  currency: "Currency",
  unit: "Unit",
  trade: "Trade",
  jobType: "Job type",
  active: "Active",
  firstName: "First name",
  lastName: "Last name",
  company: "Company",
  email: "E-mail",
  phone: "Phone",
  addressText: "Address",
  addressLine2: "Address line 2",
  city: "City",
  state: "State",
  postcode: "ZIP or postcode",
  notes: "Notes",
};

/** The field of each column, by column index. A null column is not imported. */
export type ColumnMapping = (ImportField | null)[];

function createColumnsSchema(kind: ImportKind) {
  return z
    .string()
    .transform((text) =>
      text.split(",").map((field) => (field === "" ? null : field)),
    )
    .pipe(z.array(z.enum(IMPORT_FIELDS[kind]).nullable()))
    .optional()
    .describe(
      `The field of each column in order, blank to skip one, as in "name,,${IMPORT_FIELDS[kind][1]}". By default, columns are recognized by name. Fields: ${IMPORT_FIELDS[kind].join(", ")}.`,
    );
}

export const clientImportQuerySchema = z.object({
  columns: createColumnsSchema("clients"),
});
export type ClientImportQuery = z.output<typeof clientImportQuerySchema>;

export const priceImportQuerySchema = z.object({
  columns: createColumnsSchema("prices"),
  trade: tradeSchema,
  jobType: jobTypeSchema.default("other"),
});
export type PriceImportQuery = z.output<typeof priceImportQuerySchema>;

export const importResultSchema = z
  .object({
    newCount: z.int(),
    duplicateCount: z
      .int()
      .describe("Rows that are already in the list, or earlier in the file."),
  })
  .meta({ id: "ImportResult" });
export type ImportResult = z.output<typeof importResultSchema>;

const rowMessageSchema = z
  .object({
    line: z.int().describe("The line on which the row starts, from 1."),
    message: z.string(),
  })
  .meta({ id: "RowMessage" });
export type RowMessage = z.output<typeof rowMessageSchema>;

const importPreviewSchema = z.object({
  ...importResultSchema.shape,
  columns: z.array(
    z.object({
      header: z.string(),
      example: z.string(),
      field: importFieldSchema.nullable(),
    }),
  ),
  mappingError: z
    .string()
    .nullable()
    .describe("Why no row can be read with these columns."),
  invalidRows: z.array(rowMessageSchema),
  skippedRows: z
    .array(rowMessageSchema)
    .describe("Titles, totals and duplicates."),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const priceImportPreviewSchema = importPreviewSchema
  .extend({
    examples: z.array(priceItemSchema.omit({ id: true, businessId: true })),
  })
  .meta({ id: "PriceImportPreview" });

export const clientImportPreviewSchema = importPreviewSchema
  .extend({
    examples: z.array(
      contactSchema.omit({
        id: true,
        isFromMarketplace: true,
        receivesEmails: true,
        unpaidCents: true,
      }),
    ),
  })
  .meta({ id: "ClientImportPreview" });

export const EXPORT_KINDS = ["prices", "clients", "payments"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];
