import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";
import { getBusinessRow } from "../businesses/businesses";
import { isOfferCovered } from "./offer-coverage";
import { reportIfOffersExhausted } from "./offers";

/** Selects the requests for which the business has an offer that is pending at `now`. */
function selectRequestsOnOffer(db: Database, businessId: string, now: Date) {
  return db
    .selectFrom("jobRequests")
    .innerJoin("offers", "offers.jobRequestId", "jobRequests.id")
    .where("offers.businessId", "=", businessId)
    .where("offers.status", "=", sql.lit("pending"))
    .where("offers.expiresAt", ">", now);
}

/** Counts the offers that the owner's list shows. */
export async function countVisibleOffers(
  { db, ports }: Context,
  businessId: string,
): Promise<number> {
  const business = await getBusinessRow(db, businessId);
  const rows = await selectRequestsOnOffer(db, businessId, ports.clock.getNow())
    .selectAll("jobRequests")
    .select("offers.trade")
    .execute();

  return rows.filter((row) => isOfferCovered(business, row, row.trade)).length;
}

/** Expires the pending offers of a locked business that is closing. */
export async function expireOffersOfBusiness(
  tx: Transaction,
  businessId: string,
): Promise<void> {
  const requests = await selectRequestsOnOffer(tx.db, businessId, tx.now)
    .select("jobRequests.id")
    .orderBy("jobRequests.id")
    .forNoKeyUpdate("jobRequests")
    .execute();

  // An offer that was taken while `tx` waited for its request is no longer pending here.
  const expiredOffers = await tx.db
    .updateTable("offers")
    .set({ status: "expired", expiryCause: "business_closed" })
    .where("jobRequestId", "=", matchAny(requests.map(({ id }) => id)))
    .where("businessId", "=", businessId)
    .where("status", "=", "pending")
    .returning("jobRequestId")
    .execute();

  for (const { jobRequestId } of expiredOffers) {
    await reportIfOffersExhausted(tx, jobRequestId);
    tx.announceChange({ topic: "request", id: jobRequestId });
  }
}
