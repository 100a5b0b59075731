import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

/** Returns the card token that the client gave last for `job`, or null. */
export async function findCardToken(
  tx: Transaction,
  job: Row<"jobs">,
): Promise<string | null> {
  const card = await tx.db
    .selectFrom("offers")
    .innerJoin("jobRequests", "jobRequests.id", "offers.jobRequestId")
    .leftJoin("jobCards", (join) => join.on("jobCards.jobId", "=", job.id))
    .select((eb) =>
      eb.fn.coalesce("jobCards.cardToken", "jobRequests.cardToken").as("token"),
    )
    .where("offers.id", "=", job.offerId)
    .executeTakeFirst();

  return card?.token ?? null;
}

export async function saveCardToken(
  tx: Transaction,
  jobId: string,
  cardToken: string,
): Promise<void> {
  await tx.db
    .insertInto("jobCards")
    .values({ jobId, cardToken })
    .onConflict((conflict) =>
      conflict.column("jobId").doUpdateSet({ cardToken }),
    )
    .execute();
}
