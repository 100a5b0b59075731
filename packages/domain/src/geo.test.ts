import fc from "fast-check";
import { expect, test } from "vitest";
import { getBoundingBoxes, getDistanceKm, snapToGrid } from "./geo";

test("one degree of latitude is 111.2 km", () => {
  expect(
    getDistanceKm({ lat: 40, lng: -74 }, { lat: 41, lng: -74 }),
  ).toBeCloseTo(111.2, 1);
});

test("two addresses in one grid cell are equally far from any center", () => {
  const center = { lat: 40.6, lng: -74.1 };

  expect(getDistanceKm(center, { lat: 40.7501, lng: -73.9901 })).toBe(
    getDistanceKm(center, { lat: 40.7519, lng: -73.9882 }),
  );
});

test("the bounding boxes contain every point within the radius, also at the antimeridian", () => {
  const generateDegrees = (min, max) => fc.double({ min, max, noNaN: true });
  const centers = fc.record({
    lat: generateDegrees(-89, 89),
    lng: fc.oneof(
      generateDegrees(-180, 180),
      generateDegrees(179.5, 180),
      generateDegrees(-180, -179.5),
    ),
  });
  const offsets = fc
    .integer({ min: -600, max: 600 })
    .map((thousandths) => thousandths / 1000);

  fc.assert(
    fc.property(centers, offsets, offsets, (center, latOffset, lngOffset) => {
      const point = snapToGrid({
        lat: center.lat + latOffset,
        lng: ((center.lng + lngOffset + 540) % 360) - 180,
      });
      const boxes = getBoundingBoxes(center, getDistanceKm(center, point));

      expect(
        boxes.some(
          (box) =>
            box.south <= point.lat &&
            point.lat <= box.north &&
            box.west <= point.lng &&
            point.lng <= box.east,
        ),
      ).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
