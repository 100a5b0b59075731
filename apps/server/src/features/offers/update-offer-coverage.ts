import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockRequest } from "../requests/requests";
import { isOfferCovered } from "./offer-coverage";
import { reportIfOffersExhausted } from "./offers";

interface CoverageChange {
  offerId: string;
  requestId: string;
  isCovered: boolean;
}

/** Lists the changes in the order of their requests' ids, in which those are locked. */
async function listCoverageChanges(
  tx: Transaction,
  business: Row<"businesses">,
): Promise<CoverageChange[]> {
  const rows = await tx.db
    .selectFrom("offers")
    .innerJoin("jobRequests", "jobRequests.id", "offers.jobRequestId")
    .selectAll("jobRequests")
    .select(["offers.id as offerId", "offers.trade", "offers.isCovered"])
    .where("offers.businessId", "=", business.id)
    .where("offers.status", "=", sql.lit("pending"))
    .where("offers.expiresAt", ">", tx.now)
    .orderBy("jobRequests.id")
    .execute();

  return rows
    .filter((row) => isOfferCovered(business, row, row.trade) !== row.isCovered)
    .map((row) => ({
      offerId: row.offerId,
      requestId: row.id,
      isCovered: !row.isCovered,
    }));
}

async function applyCoverageChange(
  tx: Transaction,
  { offerId, requestId, isCovered }: CoverageChange,
): Promise<void> {
  const request = await lockRequest(tx, requestId);
  if (request?.status !== "open") return;

  await tx.db
    .updateTable("offers")
    .set({ isCovered })
    .where("id", "=", offerId)
    .where("status", "=", "pending")
    .execute();
  await reportIfOffersExhausted(tx, requestId);
  tx.announceChange({ topic: "offer", id: offerId });
}

/** Stores which of a changed business's pending offers it still covers, for the queries that count offers. */
export async function updateOfferCoverage(
  context: Context,
  businessId: string,
): Promise<void> {
  await runTransaction(context, async (tx) => {
    const business = await tx.db
      .selectFrom("businesses")
      .selectAll()
      .where("id", "=", businessId)
      .forShare()
      .executeTakeFirstOrThrow();

    for (const change of await listCoverageChanges(tx, business))
      await applyCoverageChange(tx, change);
  });
}
