import type { Trade } from "@doorstep/domain/catalog";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { updateUser } from "../accounts/users";
import { editCalendar } from "../schedule/calendar-access";
import { assertIsMember } from "./membership";

/** Jobs that are already assigned stay with the member, even in a trade that is removed. */
export function setMemberTrades(
  context: Context,
  actor: ProfessionalActor,
  memberId: string,
  trades: Trade[],
): Promise<void> {
  return editCalendar(context, actor, memberId, async (tx) => {
    await assertIsMember(tx.db, actor.businessId, memberId);
    await updateUser(tx, memberId, { trades });
  });
}
