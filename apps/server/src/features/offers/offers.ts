import { ApiError } from "@doorstep/contract/api-error";
import {
  getOfferStatus,
  type OfferExpiryCause,
} from "@doorstep/domain/offer-machine";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import { createNotFoundError, type Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

const selectOffer = precompileQuery(
  (db, bindParameter: BindParameter<{ offerId: string; businessId: string }>) =>
    db
      .selectFrom("offers")
      .selectAll()
      .where("id", "=", bindParameter("offerId"))
      .where("businessId", "=", bindParameter("businessId")),
);

export async function getOfferRowFor(
  db: Database,
  { businessId }: ProfessionalActor,
  offerId: string,
): Promise<Row<"offers">> {
  const [offer] = await selectOffer(db, { offerId, businessId });
  if (!offer) throw createNotFoundError();

  return offer;
}

export function assertOfferPending(offer: Row<"offers">, now: Date): void {
  const status = getOfferStatus(offer, now);
  if (status !== "pending") throw new ApiError(`offer_${status}`);
}

/** Ends the pending offers of a locked request. Those already past their deadline are left to expire. */
export async function endPendingOffers(
  tx: Transaction,
  requestId: string,
  outcome:
    { status: "taken" } | { status: "expired"; expiryCause: OfferExpiryCause },
): Promise<void> {
  await tx.db
    .updateTable("offers")
    .set(outcome)
    .where("jobRequestId", "=", requestId)
    .where("status", "=", "pending")
    .where("expiresAt", ">", tx.now)
    .execute();
}

/** Publishes `request.offers_exhausted` if the locked, open request has no pending, covered offer left. */
export async function reportIfOffersExhausted(
  tx: Transaction,
  jobRequestId: string,
): Promise<void> {
  const pendingOffer = await tx.db
    .selectFrom("offers")
    .select("id")
    .where("jobRequestId", "=", jobRequestId)
    .where("status", "=", "pending")
    .where("isCovered", "=", true)
    .limit(1)
    .executeTakeFirst();

  if (!pendingOffer)
    tx.publishEvent("request.offers_exhausted", { jobRequestId });
}
