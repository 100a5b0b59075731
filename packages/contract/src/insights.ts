import { DAY_PARTS } from "@doorstep/domain/half-days";
import { z } from "zod";
import { jobTypeSchema, tradeSchema } from "./fields";

export const DEFAULT_PERIOD_DAY_COUNT = 30;
const MAX_PERIOD_DAY_COUNT = 366;

const DAY_COUNT_MESSAGE = `Choose a period of 1 to ${MAX_PERIOD_DAY_COUNT} days.`;

export const insightsQuerySchema = z.object({
  dayCount: z.coerce
    .number(DAY_COUNT_MESSAGE)
    .int(DAY_COUNT_MESSAGE)
    .min(1, DAY_COUNT_MESSAGE)
    .max(MAX_PERIOD_DAY_COUNT, DAY_COUNT_MESSAGE)
    .default(DEFAULT_PERIOD_DAY_COUNT),
  endDate: z.iso
    .date("Use a date like 2027-01-31.")
    .regex(/^20/, "Use a date between the years 2000 and 2099.")
    .optional()
    .describe(
      "The period's last day in the business's time zone. Defaults to today.",
    ),
});
export type InsightsQuery = z.output<typeof insightsQuerySchema>;

const ratioSchema = z
  .object({
    numerator: z.int(),
    denominator: z.int(),
    value: z.number().nullable().describe("Null when denominator is 0."),
  })
  .meta({ id: "Ratio" });

const performanceSchema = z
  .object({
    startDate: z.string().describe("The first day, as YYYY-MM-DD."),
    endDate: z.string().describe("The last day, as YYYY-MM-DD."),
    earningsCents: z
      .int()
      .describe("Payments of any method, net of refunds and tax."),
    acceptanceRate: ratioSchema,
    noShowRate: ratioSchema,
    averageRating: ratioSchema,
  })
  .meta({ id: "Performance" });
export type Performance = z.output<typeof performanceSchema>;

const periodPerformanceSchema = performanceSchema
  .extend({ repeatClientShare: ratioSchema })
  .meta({ id: "PeriodPerformance" });

const workingRangeSchema = z.object({
  weekday: z.int().describe("0 is Sunday."),
  startMinute: z.int(),
  endMinute: z.int(),
});

export const missedWorkSchema = z
  .object({
    dayCount: z.int().describe("The counts cover this many days up to now."),
    marginKm: z.int(),
    beyondRadiusCount: z
      .int()
      .describe("Requests up to marginKm beyond the radius."),
    outsideHoursCount: z
      .int()
      .describe("Requests inside the radius that fit nobody's current hours."),
    bestHalfDay: workingRangeSchema
      .extend({ dayPart: z.enum(DAY_PARTS), requestCount: z.int() })
      .nullable()
      .describe(
        "The addition to the owner's hours that would fit the most of those requests.",
      ),
  })
  .meta({ id: "MissedWork" });
export type MissedWork = z.output<typeof missedWorkSchema>;

export const insightsSchema = z
  .object({
    current: periodPerformanceSchema,
    previous: periodPerformanceSchema,
    weeks: z
      .array(performanceSchema)
      .describe("The current period, split at each Monday."),
    topJobTypes: z.array(
      z.object({
        trade: tradeSchema,
        jobType: jobTypeSchema,
        requestCount: z.int(),
        previousRequestCount: z.int(),
      }),
    ),
    requestCountsByHour: z
      .array(z.array(z.int()))
      .describe(
        "By weekday (0 is Sunday) and hour, the area's requests whose window overlaps that hour.",
      ),
    workingRanges: z
      .array(workingRangeSchema)
      .describe("The hours in which anyone in the business works."),
    missedWork: missedWorkSchema,
  })
  .meta({ id: "Insights" });
export type Insights = z.output<typeof insightsSchema>;
