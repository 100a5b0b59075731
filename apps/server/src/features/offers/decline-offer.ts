import type { Offer } from "@doorstep/contract/offers";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { lockRequest } from "../requests/requests";
import { getOffer } from "./offer-view";
import {
  assertOfferPending,
  getOfferRowFor,
  reportIfOffersExhausted,
} from "./offers";

export async function declineOffer(
  context: Context,
  actor: ProfessionalActor,
  offerId: string,
  declineReason: string,
): Promise<Offer> {
  const { jobRequestId } = await getOfferRowFor(context.db, actor, offerId);

  await runTransaction(context, async (tx) => {
    await lockRequest(tx, jobRequestId);

    const offer = await getOfferRowFor(tx.db, actor, offerId);
    if (offer.status === "declined") return;
    assertOfferPending(offer, tx.now);

    await tx.db
      .updateTable("offers")
      .set({ status: "declined", declineReason })
      .where("id", "=", offerId)
      .execute();
    await reportIfOffersExhausted(tx, jobRequestId);
    tx.announceChange({ topic: "offer", id: offerId });
  });

  return getOffer(context, actor, offerId);
}
