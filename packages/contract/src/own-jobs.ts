import { isJobTypeOfTrade } from "@doorstep/domain/catalog";
import { SERIES_INTERVAL_WEEKS } from "@doorstep/domain/series";
import { z } from "zod";
import {
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  jobTypeSchema,
  tradeSchema,
} from "./fields";
import { durationMinutesSchema } from "./schedule";
import { weekSlotQuerySchema } from "./week-slots";

/** A new job without its slot, which the app takes from the slot picker. */
export const ownJobDetailsSchema = z
  .object({
    contactId: z.string().min(1, "Choose a client.").pipe(idSchema),
    trade: tradeSchema,
    jobType: jobTypeSchema,
    title: createTextSchema(120)
      .default("")
      .describe("When empty, the job type's label."),
    description: createTextSchema(2000).default(""),
    priceCents: centsSchema.describe(
      "Becomes the quote and the first line item.",
    ),
    intervalWeeks: z
      .literal(SERIES_INTERVAL_WEEKS)
      .nullable()
      .default(null)
      .describe("Repeats the job at the same wall-clock time."),
  })
  .refine((job) => isJobTypeOfTrade(job.jobType, job.trade), {
    path: ["jobType"],
    error: "Choose a job type of this trade.",
  });

export const ownJobInputSchema = ownJobDetailsSchema.safeExtend({
  id: idSchema
    .optional()
    .describe("Made by the sender, so that a retry books the job once."),
  assigneeId: idSchema.optional().describe("Defaults to the owner."),
  slotStart: instantSchema,
  durationMinutes: durationMinutesSchema
    .optional()
    .describe("Defaults to one hour."),
});
export type OwnJobInput = z.output<typeof ownJobInputSchema>;

export const ownJobSlotQuerySchema = weekSlotQuerySchema.extend({
  trade: tradeSchema,
});

export const seriesConflictsSchema = z.object({
  jobs: z.array(z.object({ id: z.string(), slotStart: z.date() })),
});
export type SeriesConflicts = z.output<typeof seriesConflictsSchema>;
