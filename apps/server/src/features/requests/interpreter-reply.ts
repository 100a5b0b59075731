import {
  createTextSchema,
  jobTypeSchema,
  tradeSchema,
} from "@doorstep/contract/fields";
import type { Interpretation } from "@doorstep/contract/requests";
import { listRequestableJobTypes } from "@doorstep/domain/catalog";
import { findJobTypeNamedBy } from "@doorstep/domain/job-type-names";
import { DEFAULT_EST_HOURS } from "@doorstep/domain/quotes";
import { z } from "zod";

const MAX_EST_HOURS = 2000;

/** Validates an ImageInterpreter's reply and fills in its optional fields. */
export const interpreterReplySchema = z
  .object({
    trade: tradeSchema,
    issue: createTextSchema(120).min(1),
    confidence: z.number().min(0).max(1),
    estHours: z.number().min(0.01).max(MAX_EST_HOURS).nullish(),
    jobTypes: z.array(jobTypeSchema).max(12).nullish(),
  })
  .refine(({ trade, jobTypes }) =>
    (jobTypes ?? []).every((jobType) =>
      listRequestableJobTypes(trade).includes(jobType),
    ),
  )
  .transform(({ estHours, jobTypes, ...reply }): Interpretation => ({
    ...reply,
    estHours: Math.round((estHours ?? DEFAULT_EST_HOURS) * 100) / 100,
    jobTypes: jobTypes?.length
      ? jobTypes
      : [findJobTypeNamedBy(reply.issue, reply.trade)],
  }));
