import { expect, test } from "vitest";
import { findDuplicatePrices } from "./price-duplicates";

const VALVE = {
  trade: "plumbing",
  jobType: "other",
  name: 'Ball valve, 3/4"',
  unit: "job",
  minCents: 4500,
  maxCents: 4500,
  calloutFeeCents: 0,
  active: true,
};

test.each([
  { name: "BALL  VALVE, 3/4”" },
  { maxCents: 6000 },
  { jobType: "leak_repair" },
])("a stored item that differs by %j is a duplicate", (fields) => {
  expect(findDuplicatePrices([{ ...VALVE, ...fields }], [VALVE]).size).toBe(1);
});

test.each([{ name: "Ball valve, 3/4'" }, { trade: "heating_and_cooling" }])(
  "a stored item that differs by %j is another item",
  (fields) => {
    expect(findDuplicatePrices([{ ...VALVE, ...fields }], [VALVE]).size).toBe(
      0,
    );
  },
);

test("a second item of the same name is new when the first is stored unchanged", () => {
  const imported = [{ ...VALVE, maxCents: 6000 }, VALVE];

  expect([...findDuplicatePrices([VALVE], imported)]).toEqual([VALVE]);
});

test("an item repeated within the import is a duplicate", () => {
  expect(findDuplicatePrices([], [VALVE, { ...VALVE }]).size).toBe(1);
});
