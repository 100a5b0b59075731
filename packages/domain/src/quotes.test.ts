import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { calculateQuote, selectMatchingItems, summarizeRanges } from "./quotes";

const DEFAULT_SIZE = { estHours: 1, areaSqm: null };

function buildItem(overrides) {
  return {
    trade: "plumbing",
    jobType: "leak_repair",
    unit: "job",
    minCents: 8000,
    maxCents: 12000,
    calloutFeeCents: 0,
    active: true,
    ...overrides,
  };
}

describe("calculateQuote", () => {
  test("adds only the highest callout fee", () => {
    const items = [
      buildItem({ calloutFeeCents: 5000 }),
      buildItem({ minCents: 2000, maxCents: 3000, calloutFeeCents: 4000 }),
    ];

    expect(calculateQuote(items, DEFAULT_SIZE)).toEqual({
      kind: "range",
      minCents: 15000,
      maxCents: 20000,
    });
  });

  test("multiplies hourly items by the estimated hours", () => {
    const quote = calculateQuote([buildItem({ unit: "hour" })], {
      estHours: 1.5,
      areaSqm: null,
    });

    expect(quote).toEqual({ kind: "range", minCents: 12000, maxCents: 18000 });
  });

  test("multiplies per-square-meter items by the area", () => {
    const quote = calculateQuote([buildItem({ unit: "sqm" })], {
      estHours: 3,
      areaSqm: 2.5,
    });

    expect(quote).toEqual({ kind: "range", minCents: 20000, maxCents: 30000 });
  });

  test("returns the rate when the area is missing", () => {
    const items = [
      buildItem({ unit: "sqm", minCents: 300, maxCents: 500 }),
      buildItem({}),
    ];

    expect(calculateQuote(items, DEFAULT_SIZE)).toEqual({
      kind: "area_needed",
      minCents: 300,
      maxCents: 500,
    });
  });

  test("returns no quote instead of a zero", () => {
    expect(calculateQuote([], DEFAULT_SIZE)).toEqual({ kind: "none" });
  });

  test("does not depend on the order of the items", () => {
    const items = fc.array(
      fc
        .record({
          unit: fc.constantFrom("job", "hour", "sqm"),
          minCents: fc.nat(12000),
          calloutFeeCents: fc.nat(9000),
        })
        .map(buildItem),
    );
    const size = { estHours: 1.15, areaSqm: 7.33 };

    fc.assert(
      fc.property(items, (list) => {
        expect(calculateQuote([...list].reverse(), size)).toEqual(
          calculateQuote(list, size),
        );
      }),
    );
  });
});

describe("selectMatchingItems", () => {
  const work = { trade: "plumbing", jobTypes: ["leak_repair"] };
  const generalItem = buildItem({ jobType: "general_work" });

  test("prefers items of the required job type", () => {
    expect(selectMatchingItems([generalItem, buildItem({})], work)).toEqual([
      buildItem({}),
    ]);
  });

  test("falls back to general work when the exact item is inactive", () => {
    expect(
      selectMatchingItems([generalItem, buildItem({ active: false })], work),
    ).toEqual([generalItem]);
  });

  test("ignores the general work of another trade", () => {
    expect(
      selectMatchingItems([{ ...generalItem, trade: "roofing" }], work),
    ).toEqual([]);
  });

  test("never selects the job type other", () => {
    expect(
      selectMatchingItems([buildItem({ jobType: "other" })], {
        ...work,
        jobTypes: ["other"],
      }),
    ).toEqual([]);
  });
});

test("summarizeRanges returns the medians and the extremes", () => {
  const summary = summarizeRanges([
    { minCents: 100, maxCents: 900 },
    { minCents: 201, maxCents: 300 },
    { minCents: 300, maxCents: 400 },
    { minCents: 700, maxCents: 800 },
  ]);

  expect(summary).toEqual({
    typical: { minCents: 251, maxCents: 600 },
    full: { minCents: 100, maxCents: 900 },
  });
});
