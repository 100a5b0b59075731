import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { BindParameter } from "../../platform/database/precompile-query";
import type { Row } from "../../platform/database/rows";
import type { ThreadKey } from "./threads";

export type MessageAppend = ThreadKey &
  Omit<Row<"messages">, "threadId" | "sequence">;

/**
 * Begins a statement that stores a thread's next message, and exposes it as `message`.
 * The upsert locks the thread's row until commit, so messages commit in sequence order.
 */
export function buildMessageAppend(
  db: Database,
  bindParameter: BindParameter<MessageAppend>,
) {
  return db
    .with("thread", (query) =>
      query
        .insertInto("chatThreads")
        .values({
          offerId: bindParameter("offerId"),
          businessId: bindParameter("businessId"),
          clientId: bindParameter("clientId"),
          channelUrl: bindParameter("channelUrl"),
          lastMessageAt: bindParameter("createdAt"),
          lastSequence: 1,
        })
        .onConflict((conflict) =>
          conflict.column("offerId").doUpdateSet({
            lastSequence: sql`chat_threads.last_sequence + 1`,
            // Times never decrease along the sequence, even when the clocks of two processes differ.
            lastMessageAt: sql`greatest(chat_threads.last_message_at, excluded.last_message_at)`,
          }),
        )
        .returning(["id", "lastSequence", "lastMessageAt"]),
    )
    .with("message", (query) =>
      query
        .insertInto("messages")
        .values({
          id: bindParameter("id"),
          senderId: bindParameter("senderId"),
          text: bindParameter("text"),
          photoId: bindParameter("photoId"),
          jobEventId: bindParameter("jobEventId"),
          threadId: sql`(select id from thread)`,
          sequence: sql`(select last_sequence from thread)`,
          createdAt: sql`(select last_message_at from thread)`,
        })
        .returning("threadId"),
    );
}
