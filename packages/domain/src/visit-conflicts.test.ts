import fc from "fast-check";
import { expect, test } from "vitest";
import { isSlotFree } from "./slots";
import { HOUR_MS, createInterval } from "./time";
import { listConflictingVisits } from "./visit-conflicts";
import { DEFAULT_WORKING_RANGES } from "./working-hours";

const MONDAY_MS = Date.parse("2027-01-11T00:00Z");

const EMPTY_CALENDAR = {
  timeZone: "UTC",
  workingRanges: DEFAULT_WORKING_RANGES,
  bufferMinutes: 0,
  reservations: [],
  timeOff: [],
};

function buildVisit(startHour) {
  const startMs = MONDAY_MS + startHour * HOUR_MS;

  return { startAt: new Date(startMs), endAt: new Date(startMs + HOUR_MS) };
}

function getInterval(visit) {
  return createInterval(visit.startAt, visit.endAt);
}

test("a visit between the person's slot steps fits", () => {
  expect(listConflictingVisits(EMPTY_CALENDAR, [buildVisit(10.25)])).toEqual(
    [],
  );
});

test("the buffer also applies between the added visits", () => {
  const visits = [buildVisit(9), buildVisit(10), buildVisit(11)];

  expect(
    listConflictingVisits({ ...EMPTY_CALENDAR, bufferMinutes: 30 }, visits),
  ).toEqual([visits[1]]);
});

test("a visit on a slot step fits exactly when that slot is free", () => {
  const visitArbitrary = fc
    .integer({ min: 12, max: 36 })
    .map((halfHours) => buildVisit(halfHours / 2));
  const intervalsArbitrary = fc.array(visitArbitrary.map(getInterval), {
    maxLength: 2,
  });
  const overridesArbitrary = fc.record({
    bufferMinutes: fc.integer({ min: 0, max: 120 }),
    reservations: intervalsArbitrary,
    timeOff: intervalsArbitrary,
  });

  fc.assert(
    fc.property(overridesArbitrary, visitArbitrary, (overrides, visit) => {
      const calendar = { ...EMPTY_CALENDAR, ...overrides };
      const hasConflict = listConflictingVisits(calendar, [visit]).length > 0;

      expect(hasConflict).toBe(
        !isSlotFree(calendar, getInterval(visit), MONDAY_MS),
      );
    }),
  );
});

test("a visit fits hours that continue past midnight", () => {
  const workingRanges = [
    { weekday: 1, startMinute: 1200, endMinute: 1440 },
    { weekday: 2, startMinute: 0, endMinute: 240 },
  ];

  expect(
    listConflictingVisits({ ...EMPTY_CALENDAR, workingRanges }, [
      buildVisit(23.5),
    ]),
  ).toEqual([]);
});
