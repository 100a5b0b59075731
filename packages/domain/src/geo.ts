export interface Point {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 100;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const GRID_CELLS_PER_DEGREE = 200;
export const GRID_COLUMN_COUNT = 360 * GRID_CELLS_PER_DEGREE;
const GRID_MARGIN_KM = 1;

/** Keeps points that lie exactly on the radius inside the box despite rounding error. */
const BOX_MARGIN_KM = 0.01;

/** Rounds to 0.005 degrees (about 500 m), so that moving a service area cannot locate a home. */
export function snapToGrid({ lat, lng }: Point): Point {
  return {
    lat: Math.round(lat * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    lng: Math.round(lng * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
  };
}

/** Returns the great-circle distance between the grid points nearest to `first` and `second`. */
export function getDistanceKm(first: Point, second: Point): number {
  const from = snapToGrid(first);
  const to = snapToGrid(second);
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;

  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns boxes that cover every grid point within `radiusKm`: two where the circle crosses the antimeridian. */
export function getBoundingBoxes(
  center: Point,
  radiusKm: number,
): BoundingBox[] {
  const { lat, lng } = snapToGrid(center);
  const angularRadius = (radiusKm + BOX_MARGIN_KM) / EARTH_RADIUS_KM;
  const south = lat - angularRadius / RADIANS_PER_DEGREE;
  const north = lat + angularRadius / RADIANS_PER_DEGREE;

  const containsPole = south <= -90 || north >= 90;
  if (containsPole) return [{ south, north, west: -180, east: 180 }];

  const halfWidth =
    Math.asin(Math.sin(angularRadius) / Math.cos(lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  const west = lng - halfWidth;
  const east = lng + halfWidth;
  if (west > -180 && east < 180) return [{ south, north, west, east }];

  return [
    { south, north, west: west <= -180 ? west + 360 : west, east: 180 },
    { south, north, west: -180, east: east >= 180 ? east - 360 : east },
  ];
}

/** Like `getBoundingBoxes`, for exact points, which lie up to 400 m from the grid points that distances are measured between. */
export function getExactPointBoxes(
  center: Point,
  radiusKm: number,
): BoundingBox[] {
  return getBoundingBoxes(center, radiusKm + GRID_MARGIN_KM);
}

/**
 * The grid points within a radius, as one span of columns per row. A point's row and column
 * are its latitude and longitude multiplied by GRID_CELLS_PER_DEGREE and rounded.
 */
export interface GridCircle {
  firstRow: number;
  centerColumn: number;
  /** Per row from `firstRow`, the number of columns on each side of `centerColumn`; -1 for an empty row. */
  halfWidths: number[];
}

/** Binary search: along one latitude, distance grows with the difference in longitude. */
function findHalfWidth(center: Point, lat: number, radiusKm: number): number {
  let insideOffset = -1;
  let outsideOffset = GRID_COLUMN_COUNT / 2 + 1;

  while (outsideOffset - insideOffset > 1) {
    const offset = Math.floor((insideOffset + outsideOffset) / 2);
    const lng = center.lng + offset / GRID_CELLS_PER_DEGREE;
    if (getDistanceKm(center, { lat, lng }) <= radiusKm) insideOffset = offset;
    else outsideOffset = offset;
  }

  return insideOffset;
}

/** Tabulates `getDistanceKm(center, point) <= radiusKm`, so that a query can apply it by lookup. */
export function getGridCircle(center: Point, radiusKm: number): GridCircle {
  const radiusDegrees = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const radiusRows = Math.ceil(radiusDegrees * GRID_CELLS_PER_DEGREE);
  const firstRow = Math.round(center.lat * GRID_CELLS_PER_DEGREE) - radiusRows;

  return {
    firstRow,
    centerColumn: Math.round(center.lng * GRID_CELLS_PER_DEGREE),
    halfWidths: Array.from({ length: 2 * radiusRows + 1 }, (_, index) =>
      findHalfWidth(
        snapToGrid(center),
        (firstRow + index) / GRID_CELLS_PER_DEGREE,
        radiusKm,
      ),
    ),
  };
}
