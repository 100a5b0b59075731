import type { Transaction } from "../../platform/database/transaction";
import { revokeSessions } from "../accounts/sessions";
import { getOwnerId, lockUsers, updateUser } from "../accounts/users";
import { deleteCalendarFeed } from "../calendar/calendar-feeds";
import { deleteAvailability } from "../schedule/delete-availability";
import { handOverJobs } from "../visits/hand-over-jobs";
import { assertIsMember } from "./membership";

interface MemberRelease {
  businessId: string;
  memberId: string;
  /** Recorded on the timelines of the jobs that are handed over. */
  actorId: string;
}

/**
 * Takes a member out of the business and hands their open jobs to the owner. It locks both people.
 * The account remains, signed out and without a business.
 */
export async function releaseMember(
  tx: Transaction,
  { businessId, memberId, actorId }: MemberRelease,
): Promise<void> {
  const ownerId = await getOwnerId(tx.db, businessId);
  await lockUsers(tx, [ownerId, memberId]);
  await assertIsMember(tx.db, businessId, memberId);

  await handOverJobs(tx, { fromUserId: memberId, ownerId, actorId });
  await deleteAvailability(tx, memberId);
  await deleteCalendarFeed(tx, memberId);
  await revokeSessions(tx, memberId);
  await updateUser(tx, memberId, {
    businessId: null,
    role: "owner",
    trades: [],
  });

  tx.publishEvent("business.matching_changed", { businessId });
  tx.announceChange({ topic: "business", id: businessId });
}
