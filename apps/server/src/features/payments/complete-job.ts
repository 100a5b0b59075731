import { ApiError } from "@doorstep/contract/api-error";
import { calculateTotals, type BillTotals } from "@doorstep/domain/billing";
import { MAX_AMOUNT_CENTS } from "@doorstep/domain/money";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { transitionJob } from "../jobs/transition-job";
import { listLineItems } from "./get-bill";

/** Completes `job` unless it already is completed, and returns the totals to bill. */
export async function completeJob(
  tx: Transaction,
  job: Row<"jobs">,
  actorId: string,
  expectedTotalCents: number | undefined,
): Promise<BillTotals> {
  if (job.status !== "completed")
    await transitionJob(tx, job, "complete", actorId);

  const totals = calculateTotals(
    await listLineItems(tx.db, job.id),
    job.taxRatePpm,
  );
  if (totals.totalCents <= 0) throw new ApiError("total_not_positive");
  if (totals.totalCents > MAX_AMOUNT_CENTS)
    throw new ApiError("total_too_large");
  if (
    expectedTotalCents !== undefined &&
    expectedTotalCents !== totals.totalCents
  )
    throw new ApiError("total_changed");

  return totals;
}
