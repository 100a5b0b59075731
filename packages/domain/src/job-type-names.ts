import {
  getJobTypeLabel,
  listRequestableJobTypes,
  type JobType,
  type Trade,
} from "./catalog";

/** Label words that do not identify a job type. */
const GENERIC_WORDS = new Set([
  "and",
  "or",
  "new",
  "out",
  "home",
  "house",
  "work",
  "repair",
  "replacement",
]);

function listStems(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];

  return words
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => word.replace(/(ing|ed|s|y)$/, ""));
}

/**
 * Returns the job type of `trade` that `issue` names: "leaking sink trap" names "Leak repair".
 * A word counts only if it occurs in one label of the trade. Without a match, it is general work.
 */
export function findJobTypeNamedBy(issue: string, trade: Trade): JobType {
  const jobTypes = listRequestableJobTypes(trade);
  const namedInFull = jobTypes.find((jobType) =>
    issue.toLowerCase().includes(getJobTypeLabel(jobType).toLowerCase()),
  );
  if (namedInFull) return namedInFull;

  const uniqueMatch = listStems(issue)
    .map((stem) =>
      jobTypes.filter((jobType) =>
        listStems(getJobTypeLabel(jobType)).includes(stem),
      ),
    )
    .find((matches) => matches.length === 1);

  return uniqueMatch?.[0] ?? "general_work";
}
