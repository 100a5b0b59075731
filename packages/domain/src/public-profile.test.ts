import { expect, test } from "vitest";
import { listPriceRanges } from "./public-profile";

function listPlumbingRanges(fields) {
  const item = {
    trade: "plumbing",
    jobType: "general_work",
    unit: "job",
    minCents: 8000,
    maxCents: 12000,
    calloutFeeCents: 5000,
    active: true,
    ...fields,
  };

  return listPriceRanges([item], ["plumbing"]);
}

test("an hourly price is listed as the first hour with the callout fee", () => {
  expect(listPlumbingRanges({ unit: "hour" })).toMatchObject([
    { basis: "first_hour", minCents: 13000, maxCents: 17000 },
  ]);
});

test("a price by area is listed as its rate", () => {
  expect(listPlumbingRanges({ unit: "sqm" })).toMatchObject([
    { basis: "sqm", minCents: 8000, maxCents: 12000 },
  ]);
});

test.each([{ active: false }, { jobType: "other" }, { trade: "roofing" }])(
  "an item that cannot be quoted is not listed: %o",
  (fields) => {
    expect(listPlumbingRanges(fields)).toEqual([]);
  },
);
