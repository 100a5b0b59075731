import { JOB_STATUSES } from "@doorstep/domain/job-machine";
import { DAY_MS, MINUTES_PER_DAY } from "@doorstep/domain/time";
import { MAX_BUFFER_MINUTES } from "@doorstep/domain/working-hours";
import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  jobTypeSchema,
} from "./fields";

const MAX_TIME_OFF_DAYS = 366;

export const MAX_RANGES_PER_DAY = 6;

export const bookingSchema = z
  .object({
    id: z.string().describe("The id of the reservation."),
    jobId: z.string(),
    userId: z.string(),
    start: z.date(),
    end: z.date(),
    isFirstVisit: z.boolean(),
    status: z.enum(JOB_STATUSES),
    jobType: jobTypeSchema,
    title: z.string(),
    clientName: z.string(),
  })
  .meta({ id: "Booking" });
export type Booking = z.output<typeof bookingSchema>;

const conflictsSchema = z
  .array(bookingSchema)
  .describe(
    "Upcoming bookings that the change conflicts with. They stay booked.",
  );

export const weekdaySchema = z.int().min(0).max(6).describe("0 is Sunday.");

export const minuteRangeSchema = z
  .object({
    startMinute: z.int().min(0).max(MINUTES_PER_DAY),
    endMinute: z.int().min(0).max(MINUTES_PER_DAY),
  })
  .refine((range) => range.startMinute < range.endMinute, {
    path: ["endMinute"],
    error: "The end must be after the start.",
  });
export type MinuteRange = z.output<typeof minuteRangeSchema>;

const workingRangeSchema = minuteRangeSchema.safeExtend({
  weekday: weekdaySchema,
});

const availabilitySchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    ...workingRangeSchema.shape,
    bufferMinutes: z.int(),
  })
  .meta({ id: "Availability" });

export const weeklyHoursSchema = z
  .object({ bufferMinutes: z.int(), availability: z.array(availabilitySchema) })
  .meta({ id: "WeeklyHours" });
export type WeeklyHours = z.output<typeof weeklyHoursSchema>;

export const savedWeeklyHoursSchema = weeklyHoursSchema.extend({
  conflicts: conflictsSchema,
});
export type SavedWeeklyHours = z.output<typeof savedWeeklyHoursSchema>;

export const weeklyHoursInputSchema = z.object({
  bufferMinutes: z.int().min(0).max(MAX_BUFFER_MINUTES),
  availability: z.array(workingRangeSchema).max(7 * MAX_RANGES_PER_DAY),
});
export type WeeklyHoursInput = z.output<typeof weeklyHoursInputSchema>;

export const timeOffSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    start: z.date(),
    end: z.date(),
    note: z.string().nullable(),
  })
  .meta({ id: "TimeOff" });
export type TimeOff = z.output<typeof timeOffSchema>;

export const savedTimeOffSchema = timeOffSchema.extend({
  conflicts: conflictsSchema,
});
export type SavedTimeOff = z.output<typeof savedTimeOffSchema>;

export const timeOffInputSchema = z
  .object({
    id: idSchema
      .optional()
      .describe("Made by the sender, so that a retry adds no second entry."),
    start: instantSchema,
    end: instantSchema,
    note: createTextSchema(200).nullable().default(null),
  })
  .refine(({ start, end }) => start < end, {
    path: ["end"],
    error: "The end must be after the start.",
  })
  .refine(
    ({ start, end }) =>
      Number(end) - Number(start) <= MAX_TIME_OFF_DAYS * DAY_MS,
    {
      path: ["end"],
      error: "Time off can last up to a year.",
    },
  );
export type TimeOffInput = z.output<typeof timeOffInputSchema>;

/** Converts only text, as in a query string: z.coerce would read `true` in a JSON body as one minute. */
export const durationMinutesSchema = z.preprocess(
  (value) => (typeof value === "string" ? Number(value) : value),
  z.int().min(1).max(MINUTES_PER_DAY),
);

/** Chooses whose slots are listed and how long they are. Each route states its defaults. */
export const slotQuerySchema = z.object({
  assigneeId: idSchema.optional(),
  durationMinutes: durationMinutesSchema.optional(),
});
export type SlotQuery = z.output<typeof slotQuerySchema>;

/** Everything that the slot picker shows. */
export const slotOptionsSchema = z
  .object({
    assigneeId: z.string(),
    durationMinutes: z.int(),
    slots: z.array(
      z.object({
        start: z.date(),
        end: z.date(),
        startsBeforeWindow: z.boolean(),
      }),
    ),
    people: z
      .array(
        z.object({
          id: z.string(),
          displayName: z.string(),
          hasFreeSlot: z.boolean(),
        }),
      )
      .describe("Everyone in the business who has the trade, the owner first."),
  })
  .meta({ id: "SlotOptions" });
export type SlotOptions = z.output<typeof slotOptionsSchema>;
