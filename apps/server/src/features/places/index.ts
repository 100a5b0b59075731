import {
  placeQuerySchema,
  timeZoneListSchema,
  zonedPlaceSchema,
} from "@doorstep/contract/places";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { getPlaceAtPoint, getPlaceByPostcode } from "./places";
import { getTimeZoneAtPoint, listTimeZones } from "./time-zones";

export const placesFeature: Feature = {
  routes: [
    defineRoute({
      // POST keeps a person's location out of URLs and access logs.
      method: "POST",
      url: "/v1/places/lookup",
      summary: "Name the place at a postcode or at coordinates",
      access: "account",
      body: placeQuerySchema,
      response: zonedPlaceSchema,
      async handle({ context, body }) {
        const place =
          "postcode" in body
            ? await getPlaceByPostcode(context, body.postcode)
            : await getPlaceAtPoint(context, body);

        return { ...place, timeZone: getTimeZoneAtPoint(place) };
      },
    }),
    defineRoute({
      method: "GET",
      url: "/v1/time-zones",
      summary: "List the time zones that a business can choose",
      access: "owner",
      response: timeZoneListSchema,
      handle: () => listTimeZones(),
    }),
  ],
};
