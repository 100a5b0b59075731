import type { DeletionRequest } from "@doorstep/contract/deletion";
import type { Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { revokeSessions } from "../accounts/sessions";
import { TABLE_BY_ACCOUNT_KIND } from "./account-tables";
import { endAccountActivity } from "./closure/end-account-activity";

/** Disables the account and ends its activity in one transaction. Concurrent calls return the same request. */
export function requestDeletion(
  context: Context,
  { id: userId, kind: accountKind }: Actor,
): Promise<DeletionRequest> {
  return runTransaction(context, async (tx) => {
    const request = await tx.db
      .insertInto("deletionRequests")
      .values({ accountKind, userId, requestedAt: tx.now })
      .onConflict((conflict) =>
        conflict.column("userId").doUpdateSet({ userId }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();

    // This precedes the update below, because a business is locked before its people.
    await endAccountActivity(tx, request);

    await tx.db
      .updateTable(TABLE_BY_ACCOUNT_KIND[accountKind])
      .set({ disabledAt: request.requestedAt })
      .where("id", "=", userId)
      .execute();
    await revokeSessions(tx, userId);

    return request;
  });
}
