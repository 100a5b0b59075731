import { MINUTES_PER_DAY, MINUTE_MS } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import fc from "fast-check";

/** Each scenario lies within a day of one of these instants. All but the last two are clock changes. */
const CLOCKS = [
  ["America/New_York", "2027-03-14T07:00Z"],
  ["America/New_York", "2027-11-07T06:00Z"],
  ["America/St_Johns", "2027-11-07T04:30Z"],
  ["Europe/London", "2027-03-28T01:00Z"],
  ["Pacific/Chatham", "2027-09-25T14:00Z"],
  // These change at midnight.
  ["America/Havana", "2027-03-14T05:00Z"],
  ["America/Havana", "2027-11-07T05:00Z"],
  ["America/Santiago", "2027-04-04T03:00Z"],
  ["America/Nuuk", "2027-03-28T01:00Z"],
  // These change by 30 minutes.
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Australia/Lord_Howe", "2027-10-02T15:30Z"],
  ["Asia/Kathmandu", "2027-02-01T03:15Z"],
  ["Pacific/Kiritimati", "2027-02-01T10:00Z"],
].map(([timeZone, origin]) => ({ timeZone, originMs: Date.parse(origin) }));

/** Most values are quarter hours, so that intervals often touch exactly. */
function generateMinutes(min, max) {
  const quarterHours = fc
    .integer({ min: Math.ceil(min / 15), max: max / 15 })
    .map((count) => count * 15);

  return fc.oneof(
    { arbitrary: quarterHours, weight: 4 },
    fc.integer({ min, max }),
  );
}

function generateInterval({ originMs }, minLengthMinutes, maxLengthMinutes) {
  return fc
    .tuple(
      generateMinutes(-12 * 60, 6 * 60),
      generateMinutes(minLengthMinutes, maxLengthMinutes),
    )
    .map(([offsetMinutes, lengthMinutes]) => ({
      startMs: originMs + offsetMinutes * MINUTE_MS,
      endMs: originMs + (offsetMinutes + lengthMinutes) * MINUTE_MS,
    }));
}

/** Favors the ends of the day and the early hours, where clocks change. */
const minuteOfDayArbitrary = fc.oneof(
  fc.constantFrom(0, MINUTES_PER_DAY),
  generateMinutes(0, 4 * 60),
  generateMinutes(0, MINUTES_PER_DAY),
);

/** Unsorted ranges that may overlap, each on every weekday but one. */
const workingRangesArbitrary = fc
  .array(
    fc.tuple(
      fc.uniqueArray(minuteOfDayArbitrary, { minLength: 2, maxLength: 2 }),
      fc.nat(6),
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map((entries) =>
    entries.flatMap(([bounds, excludedWeekday]) =>
      range(7)
        .filter((weekday) => weekday !== excludedWeekday)
        .map((weekday) => ({
          weekday,
          startMinute: Math.min(...bounds),
          endMinute: Math.max(...bounds),
        })),
    ),
  );

export const slotScenarioArbitrary = fc.constantFrom(...CLOCKS).chain((clock) =>
  fc.record({
    clock: fc.constant(clock),
    calendar: fc.record({
      timeZone: fc.constant(clock.timeZone),
      workingRanges: workingRangesArbitrary,
      bufferMinutes: generateMinutes(0, 120),
      reservations: fc.array(generateInterval(clock, 1, 3 * 60), {
        maxLength: 3,
      }),
      timeOff: fc.array(generateInterval(clock, 1, 5 * 60), { maxLength: 2 }),
    }),
    query: fc.record({
      window: generateInterval(clock, 60, 18 * 60),
      durationMinutes: generateMinutes(1, 3 * 60),
      nowMs: generateMinutes(-18 * 60, 0).map(
        (offsetMinutes) => clock.originMs + offsetMinutes * MINUTE_MS,
      ),
    }),
  }),
);
