/** The slot search for bookings that have no client window. It covers one week per request. */
import { z } from "zod";
import { instantSchema } from "./fields";
import { slotOptionsSchema, slotQuerySchema } from "./schedule";

export const SLOT_SEARCH_DAY_COUNT = 7;

export const weekSlotQuerySchema = slotQuerySchema.extend({
  from: instantSchema
    .optional()
    .describe("The start of the week to search. Defaults to now."),
});
export type WeekSlotQuery = z.output<typeof weekSlotQuerySchema>;

export const weekSlotOptionsSchema = slotOptionsSchema
  .extend({
    from: z.date().describe("The start of the week that was searched."),
  })
  .meta({ id: "WeekSlotOptions" });
export type WeekSlotOptions = z.output<typeof weekSlotOptionsSchema>;
