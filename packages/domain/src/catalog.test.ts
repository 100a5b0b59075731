import { expect, test } from "vitest";
import {
  JOB_TYPES,
  TRADES,
  isJobTypeOfTrade,
  listRequestableJobTypes,
} from "./catalog";

test("the catalog has at least 12 trades", () => {
  expect(TRADES.length).toBeGreaterThanOrEqual(12);
});

test.each(TRADES)(
  "%s has 6 to 12 job types, including general work",
  (trade) => {
    const jobTypes = listRequestableJobTypes(trade);

    expect(jobTypes).toContain("general_work");
    expect(jobTypes.length).toBeGreaterThanOrEqual(6);
    expect(jobTypes.length).toBeLessThanOrEqual(12);
  },
);

test("only general_work and other belong to more than one trade", () => {
  const sharedJobTypes = JOB_TYPES.filter(
    (jobType) =>
      TRADES.filter((trade) => isJobTypeOfTrade(jobType, trade)).length > 1,
  );

  expect(sharedJobTypes).toEqual(["general_work", "other"]);
});
