import type { SlotOptions, SlotQuery } from "@doorstep/contract/schedule";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { createInterval } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import { getSlotOptions } from "../schedule/slot-options";
import { getOffer } from "./offer-view";

export async function listOfferSlots(
  context: Context,
  actor: ProfessionalActor,
  offerId: string,
  query: SlotQuery,
): Promise<SlotOptions> {
  const { businessId, trade, jobRequest } = await getOffer(
    context,
    actor,
    offerId,
  );
  const window = createInterval(jobRequest.windowStart, jobRequest.windowEnd);

  return getSlotOptions(context, {
    ...query,
    businessId,
    trade,
    window,
    estHours: jobRequest.estHours,
  });
}
