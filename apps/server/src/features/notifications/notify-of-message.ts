import { compact } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { MEMBER_IDS, selectThreads } from "../chat/threads";
import { createNotifications } from "./create-notifications";

function findMessageWithMembers(db: Database, messageId: string) {
  return selectThreads(db)
    .innerJoin("chatThreads", "chatThreads.offerId", "offers.id")
    .innerJoin("messages", "messages.threadId", "chatThreads.id")
    .leftJoin("users as senders", "senders.id", "messages.senderId")
    .select([
      MEMBER_IDS,
      "messages.text",
      "messages.senderId",
      "chatThreads.channelUrl",
      "clients.firstName as clientName",
      "businesses.name as businessName",
      "senders.displayName as senderName",
      "jobs.id as jobId",
    ])
    .where("messages.id", "=", messageId)
    .executeTakeFirst();
}

/** Leaves only the thread's latest message in each recipient's list, in whatever order the tasks ran. */
async function supersedeEarlierMessages(
  { db }: Transaction,
  recipientIds: readonly string[],
  path: string,
): Promise<void> {
  // With the lock, the later of two concurrent tasks sees the other's notification.
  await sql`select pg_advisory_xact_lock(hashtextextended(${path}, 0))`.execute(
    db,
  );
  await sql`
    with listed as (
      select notifications.id, row_number() over (partition by account_id order by sequence desc) as recency
      from notifications join messages on messages.id = notifications.source_id
      where account_id = ${matchAny(recipientIds)} and path = ${path} and kind = 'message' and not is_superseded
    )
    update notifications set is_superseded = true
    where id in (
      select id from notifications where id in (select id from listed where recency > 1)
      order by id for no key update
    )
  `.execute(db);
}

/** Notifies every member of the thread except the sender. */
export async function notifyOfMessage(
  tx: Transaction,
  { messageId }: DomainEvent<"message.sent">,
): Promise<void> {
  const message = await findMessageWithMembers(tx.db, messageId);
  if (!message) return;

  const { clientId, memberIds, senderId } = message;
  const recipientIds = memberIds.filter((memberId) => memberId !== senderId);
  const senderNames =
    senderId === clientId
      ? [message.clientName]
      : [message.senderName, message.businessName];
  const path = `/chat/${message.channelUrl}`;

  await createNotifications(
    tx,
    recipientIds.map((accountId) => ({
      accountId,
      sourceId: messageId,
      kind: "message",
      title: compact(senderNames).join(", ") || "New message",
      body: message.text || "Sent a photo",
      path,
      jobId: message.jobId,
    })),
  );
  await supersedeEarlierMessages(tx, recipientIds, path);
}
