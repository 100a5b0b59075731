import type { RatingSummary } from "@doorstep/contract/ratings";
import { STAR_VALUES } from "@doorstep/domain/ratings";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

export async function addToRatingTotals(
  tx: Transaction,
  { subjectId, stars }: Row<"ratings">,
): Promise<void> {
  await tx.db
    .insertInto("ratingTotals")
    .values({ subjectId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  await sql`
    update rating_totals
    set star_sum = star_sum + ${stars},
      rating_count = rating_count + 1,
      star_counts[${stars}] = star_counts[${stars}] + 1
    where subject_id = ${subjectId}
  `.execute(tx.db);
}

/** Summarizes the revealed ratings of a business or a client. */
export async function getRatingSummary(
  db: Database,
  subjectId: string,
): Promise<RatingSummary> {
  const totals = await db
    .selectFrom("ratingTotals")
    .selectAll()
    .where("subjectId", "=", subjectId)
    .executeTakeFirst();

  return {
    ratingAvg: totals?.ratingAvg ?? null,
    ratingCount: totals?.ratingCount ?? 0,
    breakdown: STAR_VALUES.toReversed().map((stars) => ({
      stars,
      ratingCount: totals?.starCounts[stars - 1] ?? 0,
    })),
  };
}
