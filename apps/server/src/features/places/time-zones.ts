import type { TimeZoneList } from "@doorstep/contract/places";
import type { Point } from "@doorstep/domain/geo";
import { once } from "es-toolkit";
import { find as findTimeZones } from "geo-tz";

export function getTimeZoneAtPoint({ lat, lng }: Point): string {
  return findTimeZones(lat, lng)[0] ?? "UTC";
}

function getCommonName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone,
    timeZoneName: "longGeneric",
  }).formatToParts();

  return parts.find((part) => part.type === "timeZoneName")?.value ?? timeZone;
}

/** The app gets this list from the server, because Hermes has no `Intl.supportedValuesOf`. */
export const listTimeZones = once((): TimeZoneList => ({
  timeZones: Intl.supportedValuesOf("timeZone").map((id) => ({
    id,
    name: getCommonName(id),
  })),
}));
