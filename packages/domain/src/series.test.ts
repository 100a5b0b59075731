import fc from "fast-check";
import { expect, test } from "vitest";
import { SERIES_INTERVAL_WEEKS, advanceSeries } from "./series";
import { DAY_MS } from "./time";

const dateArbitrary = fc
  .nat(1000)
  .map((dayIndex) => new Date(dayIndex * DAY_MS));

const ruleArbitrary = fc.record({
  intervalWeeks: fc.constantFrom(...SERIES_INTERVAL_WEEKS),
  nextWallTimeMs: dateArbitrary.map(Number),
});

test("an occurrence is due once it is 12 weeks away", () => {
  const rule = { intervalWeeks: 1, nextWallTimeMs: 100 * DAY_MS };

  expect(advanceSeries(rule, new Date(15 * DAY_MS)).dueWallTimesMs).toEqual([]);
  expect(advanceSeries(rule, new Date(16 * DAY_MS))).toEqual({
    dueWallTimesMs: [100 * DAY_MS],
    nextWallTimeMs: 107 * DAY_MS,
  });
});

test("advancing in two steps gives the same occurrences as advancing once", () => {
  fc.assert(
    fc.property(
      ruleArbitrary,
      dateArbitrary,
      dateArbitrary,
      (rule, firstNow, secondNow) => {
        const first = advanceSeries(rule, firstNow);
        const second = advanceSeries({ ...rule, ...first }, secondNow);
        const latestNow = new Date(Math.max(firstNow, secondNow));

        expect([...first.dueWallTimesMs, ...second.dueWallTimesMs]).toEqual(
          advanceSeries(rule, latestNow).dueWallTimesMs,
        );
      },
    ),
  );
});
