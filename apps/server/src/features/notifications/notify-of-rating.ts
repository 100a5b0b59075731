import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { findJobOverview } from "../jobs/job-overview";
import { notifyJobParticipants } from "./notify-job-participants";

/** Notifies the side that was rated. */
export async function notifyOfRating(
  tx: Transaction,
  { ratingId }: DomainEvent<"rating.revealed">,
): Promise<void> {
  const rating = await tx.db
    .selectFrom("ratings")
    .select(["jobId", "fromRole", "stars"])
    .where("id", "=", ratingId)
    .executeTakeFirst();
  const job = rating && (await findJobOverview(tx.db, rating.jobId));
  if (!rating || !job) return;

  await notifyJobParticipants(tx, job, {
    rule:
      rating.fromRole === "client"
        ? { kind: "rating", proTitle: "New review" }
        : { kind: "rating", clientTitle: "Your professional rated you" },
    sourceId: ratingId,
    actorId: null,
    detailText: `${rating.stars} of 5 stars`,
  });
}
