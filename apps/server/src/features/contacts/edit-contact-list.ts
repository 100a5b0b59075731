import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { lockList } from "../../platform/database/list-lock";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";

/** Runs `edit` under the list's lock, and has the business's other devices refetch. */
export function editContactList<Result>(
  context: Context,
  { businessId }: ProfessionalActor,
  edit: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await lockList(tx, "contacts", businessId);
    tx.announceChange({ topic: "business", id: businessId });

    return edit(tx);
  });
}
