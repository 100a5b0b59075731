import type { Point } from "@doorstep/domain/geo";

const KM_PER_DEGREE_LATITUDE = 111.2;

/** Returns a point about `distanceKm` from `center`. `bearingRadians` runs clockwise from north. */
export function getNearbyPoint(
  center: Point,
  distanceKm: number,
  bearingRadians: number,
): Point {
  const degrees = distanceKm / KM_PER_DEGREE_LATITUDE;
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);

  return {
    lat: center.lat + degrees * Math.cos(bearingRadians),
    lng: center.lng + (degrees * Math.sin(bearingRadians)) / longitudeScale,
  };
}
