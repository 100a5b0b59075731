import {
  getChannelOfferId,
  getChannelUrl,
} from "@doorstep/contract/channel-url";
import type { ChatThread, Message } from "@doorstep/contract/chat";
import { getReadOnlyReason } from "@doorstep/domain/chat";
import type { Actor } from "@doorstep/domain/permissions";
import { upperFirst } from "es-toolkit";
import type { InferResult } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { findMessage } from "./message-view";
import { authorizeThread, selectThreads } from "./threads";

/** Selects threads with `actor`'s read state. Callers add filters and check access. */
export function selectThreadViews(db: Database, actor: Actor) {
  return selectThreads(db)
    .leftJoin("chatThreads", "chatThreads.offerId", "offers.id")
    .leftJoin("chatReadStates", (join) =>
      join
        .onRef("chatReadStates.threadId", "=", "chatThreads.id")
        .on("chatReadStates.accountId", "=", actor.id),
    )
    .select((eb) => [
      "chatThreads.id as threadId",
      "chatThreads.lastMessageAt",
      "chatReadStates.unreadCount",
      "chatReadStates.lastReadSequence",
      "offers.trade",
      "jobs.id as jobId",
      "jobRequests.aiIssue",
      "clients.firstName as clientName",
      "businesses.name as businessName",
      eb
        .selectFrom("messages")
        .select("messages.id")
        .whereRef("messages.threadId", "=", "chatThreads.id")
        .orderBy("messages.sequence", "desc")
        .limit(1)
        .as("lastMessageId"),
      eb
        .selectFrom("chatReadStates as otherSide")
        .select(({ fn }) => fn.max("otherSide.lastReadSequence").as("sequence"))
        .whereRef("otherSide.threadId", "=", "chatThreads.id")
        .whereRef(
          "otherSide.accountId",
          actor.kind === "client" ? "<>" : "=",
          "jobRequests.clientId",
        )
        .as("otherSideReadSequence"),
    ]);
}

type ThreadViewRow = InferResult<ReturnType<typeof selectThreadViews>>[number];

export function buildThreadView(
  row: ThreadViewRow,
  lastMessage: Message | null,
  now: Date,
): ChatThread {
  return {
    ...row,
    id: row.offerId,
    channelUrl: getChannelUrl(row.offerId),
    title: upperFirst(row.aiIssue),
    readOnlyReason: getReadOnlyReason(row, now),
    lastMessage,
    unreadCount: row.unreadCount ?? 0,
    lastReadSequence: row.lastReadSequence ?? 0,
    otherSideReadSequence: row.otherSideReadSequence ?? 0,
  };
}

export async function getThread(
  context: Context,
  actor: Actor,
  channelUrl: string,
): Promise<ChatThread> {
  const row = authorizeThread(
    actor,
    await selectThreadViews(context.db, actor)
      .where("offers.id", "=", getChannelOfferId(channelUrl))
      .executeTakeFirst(),
  );
  const lastMessage = row.lastMessageId
    ? await findMessage(context, row.lastMessageId)
    : null;

  return buildThreadView(row, lastMessage, context.ports.clock.getNow());
}
