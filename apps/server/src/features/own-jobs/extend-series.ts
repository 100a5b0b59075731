import { canWorkInTrade } from "@doorstep/domain/permissions";
import { getHorizonWallTime } from "@doorstep/domain/series";
import type { Context } from "../../platform/context";
import { processInBatches } from "../../platform/database/batches";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { getOwnerId, lockUsers } from "../accounts/users";
import { getBusinessRow } from "../businesses/businesses";
import { lockContactForKeyShare } from "./book-own-job";
import { bookDueOccurrences, updateSeries } from "./series";

/** Locks one series together with its business, which then cannot close until `tx` ends. */
function lockDueSeries(tx: Transaction): Promise<Row<"jobSeries"> | undefined> {
  return tx.db
    .selectFrom("businesses")
    .innerJoin("jobSeries", "jobSeries.businessId", "businesses.id")
    .selectAll("jobSeries")
    .where("endedAt", "is", null)
    .where("nextWallTimeMs", "<=", getHorizonWallTime(tx.now))
    .orderBy("nextWallTimeMs")
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
}

/** Returns the id of the series' person or, once they have left or lost the trade, of the owner. */
async function lockAssignee(
  tx: Transaction,
  series: Row<"jobSeries">,
): Promise<string> {
  const ownerId = await getOwnerId(tx.db, series.businessId);
  const users = await lockUsers(tx, [series.assigneeId, ownerId]);

  const isAssigneeEligible = users.some(
    (user) =>
      user.id === series.assigneeId &&
      user.businessId === series.businessId &&
      canWorkInTrade(user, series.trade),
  );

  return isAssigneeEligible ? series.assigneeId : ownerId;
}

async function extendSeries(
  tx: Transaction,
  series: Row<"jobSeries">,
): Promise<void> {
  const business = await getBusinessRow(tx.db, series.businessId);
  const contact =
    series.contactId &&
    (await lockContactForKeyShare(tx, business.id, series.contactId));
  if (business.closedAt || !contact)
    return updateSeries(tx, series.id, { endedAt: tx.now });

  const assigneeId = await lockAssignee(tx, series);
  await bookDueOccurrences(tx, business, contact, { ...series, assigneeId });
}

/** Books the occurrences that have entered the horizon. One series per transaction keeps people locked in id order. */
export function extendDueSeries(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const series = await lockDueSeries(tx);
    if (!series) return 0;

    await extendSeries(tx, series);

    return 1;
  });
}
