import type { Context } from "../../platform/context";
import { matchOpenRequests } from "./match-open-requests";
import { waitForPendingPosts } from "./post-request";
import { updateOfferCoverage } from "./update-offer-coverage";

/** Brings a business's offers up to date after a change to what it matches. */
export async function rematchBusiness(
  context: Context,
  businessId: string,
): Promise<void> {
  // A request that is being posted may have been matched against the business's previous state.
  await waitForPendingPosts(context.db);

  await matchOpenRequests(context, businessId);
  await updateOfferCoverage(context, businessId);
}
