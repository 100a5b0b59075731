import type { NewMessage } from "@doorstep/contract/chat";
import { sql } from "kysely";
import pg from "pg";
import type { Context } from "../../platform/context";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import {
  buildNotifyExpression,
  serializeAnnouncements,
} from "../../platform/live/changes";
import {
  buildEnqueueExpression,
  buildEventTasks,
} from "../../platform/tasks/task-queue";
import { buildMessageAppend, type MessageAppend } from "./append-message";
import type { ThreadKey } from "./threads";

interface StatementInput extends MessageAppend {
  recipientIds: string[];
  announcementsJson: string;
  tasksJson: string;
}

const executeInsert = precompileQuery(
  (db, bindParameter: BindParameter<StatementInput>) =>
    buildMessageAppend(db, bindParameter)
      .with("unread", (query) =>
        query
          .insertInto("chatReadStates")
          .columns(["threadId", "accountId", "unreadCount"])
          .expression(
            sql`select thread_id, unnest(${bindParameter("recipientIds")}::uuid[]), 1 from message`,
          )
          .onConflict((conflict) =>
            conflict.columns(["threadId", "accountId"]).doUpdateSet({
              unreadCount: sql`chat_read_states.unread_count + 1`,
            }),
          ),
      )
      .selectNoFrom([
        buildNotifyExpression(bindParameter("announcementsJson")).as("notify"),
        buildEnqueueExpression(bindParameter("tasksJson")).as("taskCount"),
      ]),
);

/** A resend can race with the first attempt. The later statement is rolled back whole. */
function ignoreDuplicateId(error: unknown): void {
  const isDuplicateId =
    error instanceof pg.DatabaseError && error.constraint === "messages_pkey";
  if (!isDuplicateId) throw error;
}

/** Stores, counts, announces and publishes the message in one statement, which is one round trip and atomic. */
export async function insertMessage(
  context: Context,
  senderId: string,
  { memberIds, ...thread }: ThreadKey & { memberIds: string[] },
  { id: messageId, text, photoId }: NewMessage,
): Promise<void> {
  const tasks = buildEventTasks(context, "message.sent", { messageId });

  await executeInsert(context.db, {
    ...thread,
    id: messageId,
    senderId,
    text,
    photoId: photoId ?? null,
    jobEventId: null,
    createdAt: context.ports.clock.getNow(),
    recipientIds: memberIds.filter((memberId) => memberId !== senderId),
    announcementsJson: serializeAnnouncements([
      { topic: "message", messageId, memberIds },
    ]),
    tasksJson: JSON.stringify(tasks),
  }).catch(ignoreDuplicateId);
}
