import { difference, sortBy, uniqBy } from "es-toolkit";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { deleteBookedJobs } from "../jobs/delete-jobs";

/**
 * Of locked `jobs` that are about to be cancelled, deletes the occurrences that would fill Done with future dates.
 * Returns the rest. They include each assignee's next occurrence of a series, whose cancellation notifies them.
 */
export async function pruneOccurrences(
  tx: Transaction,
  jobs: readonly Row<"jobs">[],
): Promise<Row<"jobs">[]> {
  const futureOccurrences = jobs.filter(
    (job) => job.seriesId && job.status === "booked" && job.slotStart > tx.now,
  );
  const nextOccurrences = uniqBy(
    sortBy(futureOccurrences, ["slotStart"]),
    (job) => [job.seriesId, job.assigneeId].join(),
  );
  const laterOccurrences = difference(futureOccurrences, nextOccurrences);
  await deleteBookedJobs(tx, laterOccurrences);

  return difference(jobs, laterOccurrences);
}
