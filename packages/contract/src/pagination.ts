import { z } from "zod";

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(1000)
    .optional()
    .describe("The nextCursor of the previous page."),
  limit: z.coerce.number().int().min(1).max(200).default(30),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
