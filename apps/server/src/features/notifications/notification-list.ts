import type { UnreadCount } from "@doorstep/contract/fields";
import type { Notification } from "@doorstep/contract/notifications";
import type { Page, PageQuery } from "@doorstep/contract/pagination";
import { addMilliseconds, DAY_MS } from "@doorstep/domain/time";
import { sql } from "kysely";
import { z } from "zod";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { fetchPage } from "../../platform/database/pagination";
import type { Transaction } from "../../platform/database/transaction";
import { IS_ACCESSIBLE_TO_RECIPIENT } from "./notification-access";

/** Notifications quote other people's names and messages, so none may outlast a deletion's 30 days. */
const RETENTION_MS = 28 * DAY_MS;

/** Bounds the cost of counting for an account that never opens its list. */
const MAX_UNREAD_COUNT = 100;

const sortKeySchema = z.tuple([z.int()]);

function selectListedNotifications(db: Database, accountId: string) {
  return db
    .selectFrom("notifications")
    .where("accountId", "=", accountId)
    .where("isSuperseded", "=", sql.lit(false))
    .where(IS_ACCESSIBLE_TO_RECIPIENT);
}

/** Lists the newest first. */
export function listNotifications(
  db: Database,
  accountId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = selectListedNotifications(db, accountId).selectAll();

  return fetchPage(query, pageQuery, {
    columns: ["position"],
    direction: "desc",
    keySchema: sortKeySchema,
    getSortKey: ({ position }) => [position],
  });
}

export async function countUnreadNotifications(
  db: Database,
  accountId: string,
): Promise<UnreadCount> {
  const unreadRows = await selectListedNotifications(db, accountId)
    .select("id")
    .where("readAt", "is", null)
    .limit(MAX_UNREAD_COUNT)
    .execute();

  return { unreadCount: unreadRows.length };
}

/** Marks the notifications that lead to `path`, or all of them without one. */
export async function markNotificationsRead(
  tx: Transaction,
  accountId: string,
  path: string | undefined,
): Promise<UnreadCount> {
  const unreadIds = selectListedNotifications(tx.db, accountId)
    .select("id")
    .where("readAt", "is", null)
    .orderBy("id")
    .forNoKeyUpdate();

  const { numUpdatedRows } = await tx.db
    .updateTable("notifications")
    .set({ readAt: tx.now })
    .where("id", "in", path ? unreadIds.where("path", "=", path) : unreadIds)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n)
    tx.announceChange({ topic: "account", id: accountId });

  return countUnreadNotifications(tx.db, accountId);
}

export async function deleteExpiredNotifications({
  db,
  ports,
}: Context): Promise<void> {
  const cutoff = addMilliseconds(ports.clock.getNow(), -RETENTION_MS);

  await db
    .deleteFrom("notifications")
    .where("createdAt", "<=", cutoff)
    .execute();
}
