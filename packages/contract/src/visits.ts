import { z } from "zod";
import { idSchema, instantSchema } from "./fields";
import { durationMinutesSchema } from "./schedule";
import { weekSlotQuerySchema } from "./week-slots";

export const jobSlotQuerySchema = weekSlotQuerySchema.extend({
  visitId: idSchema
    .optional()
    .describe(
      "The further visit that is being added or moved. Omit it to move the job.",
    ),
});
export type JobSlotQuery = z.output<typeof jobSlotQuerySchema>;

export const visitParamsSchema = z.object({ id: idSchema, visitId: idSchema });

export const visitInputSchema = z.object({
  slotStart: instantSchema,
  durationMinutes: durationMinutesSchema
    .optional()
    .describe(
      "Defaults to the present length or, for a new visit, to the job's.",
    ),
});
export type VisitInput = z.output<typeof visitInputSchema>;

export const moveJobSchema = visitInputSchema.extend({
  assigneeId: idSchema
    .optional()
    .describe(
      "Defaults to the present assignee. Only the owner can name another.",
    ),
});
export type MoveJobInput = z.output<typeof moveJobSchema>;

export const reassignJobSchema = z.object({ assigneeId: idSchema });

export const assigneeOptionsSchema = z
  .object({
    people: z
      .array(
        z.object({
          id: z.string(),
          displayName: z.string(),
          isFree: z
            .boolean()
            .describe("True if they can take every remaining visit."),
        }),
      )
      .describe("Everyone in the business who has the trade, the owner first."),
  })
  .meta({ id: "AssigneeOptions" });
export type AssigneeOptions = z.output<typeof assigneeOptionsSchema>;
