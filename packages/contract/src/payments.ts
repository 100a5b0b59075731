import { APPROVAL_REASONS } from "@doorstep/domain/approvals";
import {
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  RECORDED_PAYMENT_METHODS,
} from "@doorstep/domain/billing";
import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  quantitySchema,
  signedCentsSchema,
} from "./fields";
import { createPageSchema } from "./pagination";

export const cardTokenSchema = createTextSchema(255).min(
  1,
  "Give a card token.",
);

export const paymentStatusSchema = z.enum(PAYMENT_STATUSES);

const paymentSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    amountCents: z.int().describe("Includes tax."),
    currency: z.string(),
    status: paymentStatusSchema,
    method: z.enum(PAYMENT_METHODS).describe("Final once paidAt is set."),
    invoiceNumber: z.int().nullable(),
    providerPaymentId: z.string().nullable(),
    paidAt: z.date().nullable(),
    refundRequestedAt: z.date().nullable(),
    refundedAt: z.date().nullable(),
    failureReason: z.string().nullable(),
    retriesLeft: z.int(),
    needsClientAction: z.boolean(),
    clientActionUrl: z
      .string()
      .nullable()
      .describe(
        "Where the client confirms a pending payment. Null for a professional.",
      ),
  })
  .meta({ id: "Payment" });
export type Payment = z.output<typeof paymentSchema>;

const lineItemSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    label: z.string(),
    qty: z.number(),
    unitCents: z.int(),
  })
  .meta({ id: "LineItem" });
export type LineItem = z.output<typeof lineItemSchema>;

const approvalSchema = z
  .object({
    id: z.string(),
    jobEventId: z
      .int()
      .describe("The approval_requested entry of the job's timeline."),
    status: z
      .enum(["pending", "approved", "declined", "superseded"])
      .describe("superseded: the total changed before the client answered."),
    reason: z.enum(APPROVAL_REASONS),
    totalCents: z.int().describe("Includes tax."),
    taxCents: z.int(),
    autoApprovesAt: z.date().nullable(),
    answeredAt: z
      .date()
      .nullable()
      .describe("Null unless the client answered."),
  })
  .meta({ id: "Approval" });

export const billSchema = z
  .object({
    jobId: z.string(),
    lineItems: z.array(lineItemSchema),
    currency: z.string(),
    subtotalCents: z.int(),
    taxRatePpm: z.int(),
    taxCents: z.int(),
    totalCents: z.int(),
    quote: z
      .object({
        minCents: z.int(),
        maxCents: z.int(),
        isFromOffer: z.boolean(),
      })
      .nullable()
      .describe(
        "What the 50% rule compares with. Null for a job with the business's own client.",
      ),
    isEditable: z.boolean(),
    approvals: z.array(approvalSchema).describe("Newest first."),
    payment: paymentSchema.nullable(),
  })
  .meta({ id: "Bill" });
export type Bill = z.output<typeof billSchema>;

export const lineItemParamsSchema = z.object({
  id: idSchema,
  lineItemId: idSchema,
});

export const lineItemInputSchema = z.object({
  label: createTextSchema(120).min(1, "Say what this line is for."),
  qty: quantitySchema,
  unitCents: signedCentsSchema.describe("Negative for a discount."),
});

export const approvalParamsSchema = z.object({
  id: idSchema,
  approvalId: idSchema,
});

export const approvalAnswerSchema = z.object({
  status: z.enum(["approved", "declined"]),
});
export type ApprovalAnswer = z.output<typeof approvalAnswerSchema>;

export const cardInputSchema = z.object({ cardToken: cardTokenSchema });

const EXPECTED_TOTAL_DESCRIPTION =
  "The total that the sender saw. Any other total is refused.";

export const recordPaymentSchema = z.object({
  method: z.enum(RECORDED_PAYMENT_METHODS),
  expectedTotalCents: z.int().optional().describe(EXPECTED_TOTAL_DESCRIPTION),
});
export type RecordPaymentInput = z.output<typeof recordPaymentSchema>;

const paymentListItemSchema = z
  .object({
    id: z.string().describe("The job's id."),
    title: z.string(),
    clientName: z.string(),
    slotStart: z.date(),
    status: z.enum(["not_requested", "awaiting_approval", ...PAYMENT_STATUSES]),
    amountCents: z.int().nullable().describe("Null while not_requested."),
    method: z.enum(PAYMENT_METHODS).nullable(),
    invoiceNumber: z.int().nullable(),
    paidAt: z.date().nullable(),
  })
  .meta({ id: "PaymentListItem" });
export type PaymentListItem = z.output<typeof paymentListItemSchema>;

export const paymentListSchema = createPageSchema(paymentListItemSchema).extend(
  {
    unpaidCount: z.int().describe("Of all pages."),
    unpaidCents: z.int().describe("Of all pages."),
  },
);
export type PaymentList = z.output<typeof paymentListSchema>;

export const payoutLinkSchema = z.object({
  payoutsEnabled: z.boolean(),
  onboardingUrl: z
    .string()
    .nullable()
    .describe("The provider's page, where linking has steps left."),
});
export type PayoutLink = z.output<typeof payoutLinkSchema>;

export const requestPaymentQuerySchema = z.object({
  expectedTotalCents: z.coerce
    .number()
    .int()
    .optional()
    .describe(EXPECTED_TOTAL_DESCRIPTION),
});
