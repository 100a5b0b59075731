import { z } from "zod";
import { jobTypeSchema, tradeSchema } from "./fields";

export const catalogSchema = z
  .object({
    currency: z.string(),
    trades: z.array(
      z.object({
        trade: tradeSchema,
        label: z.string(),
        jobTypes: z.array(
          z.object({ jobType: jobTypeSchema, label: z.string() }),
        ),
      }),
    ),
  })
  .meta({ id: "Catalog" });
export type Catalog = z.output<typeof catalogSchema>;
