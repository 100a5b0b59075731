import { ApiError } from "@doorstep/contract/api-error";
import {
  canManagePerson,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { getUser, lockUsers } from "../accounts/users";

export async function assertCanManageCalendar(
  db: Database,
  actor: ProfessionalActor,
  userId: string,
): Promise<void> {
  if (!canManagePerson(actor, await getUser(db, userId)))
    throw new ApiError("access_denied");
}

/** Locks the person before checking access, so that a concurrent removal from the team is seen. */
export async function lockCalendarFor(
  tx: Transaction,
  actor: ProfessionalActor,
  userId: string,
): Promise<void> {
  await lockUsers(tx, [userId]);
  await assertCanManageCalendar(tx.db, actor, userId);
}

/** Runs `edit` under the person's lock, then has open requests matched again. */
export function editCalendar<Result>(
  context: Context,
  actor: ProfessionalActor,
  userId: string,
  edit: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await lockCalendarFor(tx, actor, userId);
    tx.publishEvent("business.matching_changed", {
      businessId: actor.businessId,
    });
    tx.announceChange({ topic: "business", id: actor.businessId });

    return edit(tx);
  });
}
