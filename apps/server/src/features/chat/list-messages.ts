import { getChannelOfferId } from "@doorstep/contract/channel-url";
import type { Message, MessageListQuery } from "@doorstep/contract/chat";
import type { Page } from "@doorstep/contract/pagination";
import type { Actor } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import { buildMessageView, selectMessageViews } from "./message-view";
import { authorizeThread, selectThreads } from "./threads";

/** Lists a thread's messages, newest first. */
export async function listMessages(
  db: Database,
  actor: Actor,
  channelUrl: string,
  { cursor, limit }: MessageListQuery,
): Promise<Page<Message>> {
  const { threadId } = authorizeThread(
    actor,
    await selectThreads(db)
      .leftJoin("chatThreads", "chatThreads.offerId", "offers.id")
      .select("chatThreads.id as threadId")
      .where("offers.id", "=", getChannelOfferId(channelUrl))
      .executeTakeFirst(),
  );
  if (threadId === null) return { items: [], nextCursor: null };

  const query = selectMessageViews(db)
    .where("messages.threadId", "=", threadId)
    .orderBy("messages.sequence", "desc")
    .limit(limit + 1);
  const rows = await (
    cursor ? query.where("messages.sequence", "<", cursor) : query
  ).execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    items: rows.slice(0, limit).map(buildMessageView),
    nextCursor: lastRow ? String(lastRow.sequence) : null,
  };
}
