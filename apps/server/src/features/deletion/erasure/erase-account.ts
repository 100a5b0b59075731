import { matchAny } from "../../../platform/database/expressions";
import type { Row } from "../../../platform/database/rows";
import type { Transaction } from "../../../platform/database/transaction";
import { excludeFromUnreadCounts } from "../../chat/exclude-from-unread-counts";
import { queueFileDeletions } from "../../media/discarded-photos";
import { withdrawUnpaidBills } from "../../payments/withdraw-payment";
import { endAccountActivity } from "../closure/end-account-activity";
import { loadErasureScope, type ErasureScope } from "./erasure-scope";
import { TABLE_POLICIES } from "./table-policies";
import { applyTablePolicy } from "./table-policy";

/** Has devices refetch, so that their offline caches drop the erased details. */
async function announceErasure(
  tx: Transaction,
  { accountIds, jobIds }: ErasureScope,
): Promise<void> {
  const businesses = await tx.db
    .selectFrom("jobs")
    .select("businessId as id")
    .distinct()
    .where("id", "=", matchAny(jobIds))
    .execute();
  const offers = await tx.db
    .selectFrom("messages")
    .innerJoin("chatThreads", "chatThreads.id", "messages.threadId")
    .select("chatThreads.offerId as id")
    .distinct()
    .where("senderId", "=", matchAny(accountIds))
    .execute();

  for (const { id } of businesses) tx.announceChange({ topic: "business", id });
  for (const { id } of offers) tx.announceChange({ topic: "offer", id });
}

/** Applies every table's policy to the account of `request`, and queues the deletion of its files. */
export async function eraseAccount(
  tx: Transaction,
  request: Row<"deletionRequests">,
): Promise<void> {
  const accountId = request.userId;

  // A business may have booked a client from its client list since the request.
  await endAccountActivity(tx, request);

  const scope = await loadErasureScope(tx.db, accountId);
  for (const businessId of scope.ownedBusinessIds)
    await withdrawUnpaidBills(tx, businessId);

  // These steps read rows that the policies delete.
  await announceErasure(tx, scope);
  await excludeFromUnreadCounts(tx, accountId);
  await queueFileDeletions(tx, (eb) => eb("accountId", "=", accountId));

  for (const [tableName, policy] of Object.entries(TABLE_POLICIES))
    await applyTablePolicy(tx.db, tableName, policy, scope);
}
