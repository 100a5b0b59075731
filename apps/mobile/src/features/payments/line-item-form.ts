import { lineItemInputSchema } from "@doorstep/contract/payments";
import type { LineAmount } from "@doorstep/domain/money";
import { z } from "zod";
import type { Schemas } from "../../platform/runtime";

/** A phone's decimal keypad has no minus sign, so a switch makes the line a discount. */
export const lineItemFormSchema = lineItemInputSchema
  .extend({ isDiscount: z.boolean() })
  .transform(({ isDiscount, unitCents, ...lineItem }) => ({
    ...lineItem,
    unitCents: isDiscount ? -Math.abs(unitCents) : unitCents,
  }));

export type LineItemFormValues = z.input<typeof lineItemFormSchema>;
export type LineItemInput = z.output<typeof lineItemFormSchema>;

export function getDefaultValues(
  lineItem: Schemas["LineItem"] | undefined,
): LineItemFormValues {
  const { label = "", qty = 1, unitCents = NaN } = lineItem ?? {};

  return {
    label,
    qty,
    unitCents: Math.abs(unitCents),
    isDiscount: unitCents < 0,
  };
}

/** Returns the amount typed so far, with or without a label. It is zero while a number is invalid. */
export function getDraftAmount(
  values: Partial<LineItemFormValues>,
): LineAmount {
  const { data } = lineItemFormSchema.safeParse({ ...values, label: "Draft" });

  return data ?? { qty: 1, unitCents: 0 };
}
