import { ApiError } from "@doorstep/contract/api-error";
import type { Place } from "@doorstep/contract/places";
import { getDistanceKm, type Point } from "@doorstep/domain/geo";
import type { Context } from "../../platform/context";
import { loadPlaces, normalizePostcode } from "./postcode-file";

const MAX_PLACE_DISTANCE_KM = 100;

/** Also accepts ZIP+4, and a full postcode where the file lists only its first part ("SW1A 1AA"). */
export async function getPlaceByPostcode(
  { settings }: Context,
  postcode: string,
): Promise<Place> {
  const places = await loadPlaces(settings.postcodeFile);
  const firstPart = postcode.replace(/[\s-].*|(?<=^\d{5})\d{4}$/, "");

  const place =
    places.get(normalizePostcode(postcode)) ??
    places.get(normalizePostcode(firstPart));
  if (!place) throw new ApiError("postcode_unknown", { field: "postcode" });

  return place;
}

/** Returns `point` with the name of the nearest postcode's place. */
export async function getPlaceAtPoint(
  { settings }: Context,
  point: Point,
): Promise<Place> {
  const places = await loadPlaces(settings.postcodeFile);
  let nearest = { name: "the local area", distanceKm: MAX_PLACE_DISTANCE_KM };

  for (const place of places.values()) {
    // One degree of latitude is already beyond MAX_PLACE_DISTANCE_KM.
    if (Math.abs(place.lat - point.lat) > 1) continue;

    const distanceKm = getDistanceKm(point, place);
    const isSamePoint = place.lat === point.lat && place.lng === point.lng;
    if (isSamePoint || distanceKm < nearest.distanceKm)
      nearest = { name: place.name, distanceKm };
  }

  return { ...point, name: nearest.name };
}
