import { z } from "zod";
import { createTextSchema, latitudeSchema, longitudeSchema } from "./fields";

export const postcodeSchema = createTextSchema(16).min(1, "Enter a postcode.");

const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof placeSchema>;

export const zonedPlaceSchema = placeSchema
  .extend({ timeZone: z.string() })
  .meta({ id: "Place" });

export const timeZoneListSchema = z.object({
  timeZones: z.array(
    z.object({
      id: z.string().describe("The IANA name, such as America/New_York."),
      name: z.string().describe("The common name, such as Eastern Time."),
    }),
  ),
});
export type TimeZoneList = z.output<typeof timeZoneListSchema>;

export const pointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const placeQuerySchema = z.union(
  [pointSchema, z.object({ postcode: postcodeSchema })],
  "Give a postcode, or lat and lng.",
);
