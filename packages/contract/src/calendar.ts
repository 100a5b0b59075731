import { DAY_MS } from "@doorstep/domain/time";
import { z } from "zod";
import { instantSchema } from "./fields";
import { bookingSchema, timeOffSchema } from "./schedule";

const MAX_CALENDAR_DAYS = 32;

export const calendarQuerySchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(({ start, end }) => start < end, {
    path: ["end"],
    error: "The end must be after the start.",
  })
  .refine(
    ({ start, end }) =>
      Number(end) - Number(start) <= MAX_CALENDAR_DAYS * DAY_MS,
    { path: ["end"], error: `Ask for at most ${MAX_CALENDAR_DAYS} days.` },
  );
export type CalendarQuery = z.output<typeof calendarQuerySchema>;

const calendarPersonSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    bufferMinutes: z.int(),
    workingPeriods: z
      .array(z.object({ start: z.date(), end: z.date() }))
      .describe("The weekly hours, resolved in the business's time zone."),
    timeOff: z.array(timeOffSchema),
    bookings: z.array(bookingSchema),
  })
  .meta({ id: "CalendarPerson" });

const unreservedVisitSchema = bookingSchema
  .pick({
    id: true,
    jobId: true,
    title: true,
    clientName: true,
    start: true,
    end: true,
  })
  .meta({ id: "UnreservedVisit" });
export type UnreservedVisit = z.output<typeof unreservedVisitSchema>;

export const calendarSchema = z
  .object({
    people: z
      .array(calendarPersonSchema)
      .describe(
        "For an owner, the whole team. For a member, only that member.",
      ),
    unreservedVisits: z
      .array(unreservedVisitSchema)
      .describe("Visits that need a new time or person, whatever their date."),
  })
  .meta({ id: "Calendar" });
export type Calendar = z.output<typeof calendarSchema>;

export const calendarFeedSchema = z
  .object({
    url: z.string().nullable().describe("Null while the feed is off."),
  })
  .meta({ id: "CalendarFeed" });
export type CalendarFeed = z.output<typeof calendarFeedSchema>;

export const calendarFeedQuerySchema = z.object({
  token: z.base64url("Use the whole link from the app.").max(100),
});
