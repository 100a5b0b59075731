import { expect, test } from "vitest";
import { TRADES, getJobTypeLabel, listRequestableJobTypes } from "./catalog";
import { findJobTypeNamedBy } from "./job-type-names";

test.each([
  ["leaking sink trap", "plumbing", "leak_repair"],
  ["Running toilet", "plumbing", "toilet_repair"],
  ["clogged gutter", "roofing", "gutters"],
  ["strange smell", "plumbing", "general_work"],
  ["needs painting", "painting", "general_work"],
])("%j in %s names %s", (issue, trade, expectedJobType) => {
  expect(findJobTypeNamedBy(issue, trade)).toBe(expectedJobType);
});

test.each(TRADES)("each label in %s names its own job type", (trade) => {
  const jobTypes = listRequestableJobTypes(trade);

  expect(
    jobTypes.map((jobType) =>
      findJobTypeNamedBy(getJobTypeLabel(jobType), trade),
    ),
  ).toEqual(jobTypes);
});
