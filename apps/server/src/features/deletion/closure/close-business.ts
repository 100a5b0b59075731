import { BUSINESS_CLOSURE_ACTIONS } from "@doorstep/domain/deletion";
import type { Row } from "../../../platform/database/rows";
import type { Transaction } from "../../../platform/database/transaction";
import { saveBusiness } from "../../businesses/businesses";
import { deleteCalendarFeed } from "../../calendar/calendar-feeds";
import { expireOffersOfBusiness } from "../../offers/business-offers";
import { endRunningSeries } from "../../own-jobs/series";
import { lockTeam } from "../../teams/membership";
import { releaseMember } from "../../teams/release-member";
import { deleteSentInvitations } from "../../teams/sent-invitations";
import { endOpenJobs } from "./end-open-jobs";

/** Closes the locked `business`. Its payout account stays until erasure, so that payments can settle. */
export async function closeBusiness(
  tx: Transaction,
  { id: businessId, closedAt }: Row<"businesses">,
  ownerId: string,
): Promise<void> {
  if (!closedAt) await saveBusiness(tx, businessId, { closedAt: tx.now });
  await expireOffersOfBusiness(tx, businessId);

  // Jobs end before members are released, or each would first be handed to the owner.
  const team = await lockTeam(tx, businessId);
  await endRunningSeries(tx, (eb) => eb("businessId", "=", businessId));
  await endOpenJobs(tx, (eb) => eb("businessId", "=", businessId), {
    actionsByStatus: BUSINESS_CLOSURE_ACTIONS,
    actorId: ownerId,
  });
  for (const { id: memberId } of team.filter(({ id }) => id !== ownerId))
    await releaseMember(tx, { businessId, memberId, actorId: ownerId });

  await deleteSentInvitations(tx, businessId);
  await deleteCalendarFeed(tx, ownerId);
}
