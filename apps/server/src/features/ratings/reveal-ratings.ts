import { sortBy } from "es-toolkit";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";
import { addToRatingTotals } from "./rating-totals";

/** Only a hidden rating is updated, so each one is counted and published once. */
async function revealRatings(
  tx: Transaction,
  ratings: readonly { id: string }[],
): Promise<void> {
  const revealedRatings = await tx.db
    .updateTable("ratings")
    .set({ revealedAt: tx.now })
    .where("id", "=", matchAny(ratings.map((rating) => rating.id)))
    .where("revealedAt", "is", null)
    .returningAll()
    .execute();

  // Totals are locked in subject order, so that concurrent reveals cannot deadlock.
  for (const rating of sortBy(revealedRatings, ["subjectId"])) {
    await addToRatingTotals(tx, rating);

    tx.publishEvent("rating.revealed", { ratingId: rating.id });
    tx.announceChange({ topic: "job", id: rating.jobId });
    if (rating.fromRole === "client")
      tx.announceChange({ topic: "business", id: rating.subjectId });
  }
}

export async function revealIfBothRated(
  tx: Transaction,
  jobId: string,
): Promise<void> {
  const ratings = await tx.db
    .selectFrom("ratings")
    .select("id")
    .where("jobId", "=", jobId)
    .execute();

  if (ratings.length === 2) await revealRatings(tx, ratings);
}

/** Reveals the ratings whose window closed before the other side rated. */
export function revealDueRatings(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const dueRatings = await tx.db
      .selectFrom("ratings")
      .select("id")
      .where("revealedAt", "is", null)
      .where("windowClosesAt", "<=", tx.now)
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await revealRatings(tx, dueRatings);

    return dueRatings.length;
  });
}
