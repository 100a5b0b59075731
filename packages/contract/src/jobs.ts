import { CONFIRMATION_STATES } from "@doorstep/domain/confirmation";
import { JOB_EVENT_TYPES } from "@doorstep/domain/job-events";
import {
  JOB_SEGMENTS,
  JOB_STATUSES,
  PROFESSIONAL_JOB_ACTIONS,
} from "@doorstep/domain/job-machine";
import { NO_SHOW_MARKS } from "@doorstep/domain/no-show-mark";
import { JOB_SIDES } from "@doorstep/domain/permissions";
import { z } from "zod";
import { instantSchema, jobTypeSchema, tradeSchema } from "./fields";
import { pageQuerySchema } from "./pagination";
import { paymentStatusSchema } from "./payments";

export const jobSchema = z
  .object({
    id: z.string(),
    offerId: z
      .string()
      .nullable()
      .describe("Null for a job with the business's own client."),
    businessId: z.string(),
    assigneeId: z.string(),
    assigneeName: z.string(),
    status: z.enum(JOB_STATUSES),
    slotStart: z.date(),
    slotEnd: z.date(),
    furtherVisitStarts: z
      .array(z.date())
      .describe(
        "The starts of the further visits that hold a slot, earliest first.",
      ),
    needsRescheduling: z
      .boolean()
      .describe(
        "True while a visit holds no slot and needs a new time or person.",
      ),
    reminderSent: z
      .boolean()
      .describe("True once a reminder for the present slot has been sent."),
    confirmation: z
      .enum(CONFIRMATION_STATES)
      .describe(
        "not_required: the business's own client. assumed: booked under 24 hours ahead. missed: still unconfirmed 12 hours before the slot.",
      ),
    cancelledBy: z.enum(JOB_SIDES).nullable(),
    noShowAt: z.date().nullable(),
    noShowMark: z
      .enum(NO_SHOW_MARKS)
      .nullable()
      .describe("Only a counted no-show is in the client's record."),
    trade: tradeSchema,
    jobType: jobTypeSchema,
    title: z.string(),
    clientName: z.string(),
    contactId: z.string().nullable(),
    seriesId: z.string().nullable(),
    distanceKm: z.int().nullable(),
    addressText: z.string(),
    addressLat: z
      .number()
      .nullable()
      .describe("Null when only the address text is exact."),
    addressLng: z.number().nullable(),
    windowStart: z.date().nullable(),
    windowEnd: z.date().nullable(),
    quoteMinCents: z.int(),
    quoteMaxCents: z.int(),
    taxRatePpm: z.int(),
    billedCents: z
      .int()
      .nullable()
      .describe("The amount of the job's payment, once requested."),
    paymentStatus: paymentStatusSchema.nullable(),
  })
  .meta({ id: "Job" });
export type Job = z.output<typeof jobSchema>;

const furtherVisitSchema = z
  .object({
    id: z.string(),
    start: z.date(),
    end: z.date(),
    needsRescheduling: z.boolean(),
  })
  .meta({ id: "FurtherVisit" });

export const jobDetailSchema = jobSchema
  .extend({
    description: z.string(),
    photoUrls: z.array(z.string()),
    businessName: z.string(),
    businessSlug: z.string(),
    clientPhone: z
      .string()
      .nullable()
      .describe("From the business's client list. Null for the client."),
    canNotifyClient: z
      .boolean()
      .describe(
        "False for the business's own client who has no e-mail address or has unsubscribed.",
      ),
    seriesIntervalWeeks: z
      .int()
      .nullable()
      .describe("Set while the job's series repeats."),
    furtherVisits: z
      .array(furtherVisitSchema)
      .describe("The visits other than the job's own slot, earliest first."),
    timeline: z.array(
      z.object({
        id: z.int(),
        type: z.enum(JOB_EVENT_TYPES),
        occurredAt: z.date(),
      }),
    ),
  })
  .meta({ id: "JobDetail" });
export type JobDetail = z.output<typeof jobDetailSchema>;

export const jobListQuerySchema = pageQuerySchema.extend({
  segment: z.enum(JOB_SEGMENTS),
});
export type JobListQuery = z.output<typeof jobListQuerySchema>;

export const jobActionSchema = z.object({
  action: z.enum(PROFESSIONAL_JOB_ACTIONS),
});

export const confirmJobSchema = z.object({
  slotStart: instantSchema.describe(
    "The start that the client was shown. If the job now has another, the call fails with job_moved.",
  ),
});
