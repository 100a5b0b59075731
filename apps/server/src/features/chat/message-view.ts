import type { Message } from "@doorstep/contract/chat";
import type { InferResult } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import { getPhotoUrl } from "../media/photo-urls";

export function selectMessageViews(db: Database) {
  return db
    .selectFrom("messages")
    .innerJoin("chatThreads", "chatThreads.id", "messages.threadId")
    .leftJoin("users", "users.id", "messages.senderId")
    .leftJoin("clients", "clients.id", "messages.senderId")
    .leftJoin("photos", "photos.id", "messages.photoId")
    .leftJoin("jobEvents", "jobEvents.id", "messages.jobEventId")
    .select([
      "messages.id",
      "messages.sequence",
      "messages.senderId",
      "messages.text",
      "messages.photoId",
      "messages.jobEventId",
      "messages.createdAt",
      "chatThreads.channelUrl",
      "chatThreads.clientId",
      "users.displayName as userName",
      "clients.firstName as clientName",
      "photos.width",
      "photos.height",
      "jobEvents.jobId",
      "jobEvents.type as jobEventType",
    ]);
}

type MessageViewRow = InferResult<
  ReturnType<typeof selectMessageViews>
>[number];

function buildSender(row: MessageViewRow): Message["sender"] {
  if (row.senderId === null) return null;

  return {
    id: row.senderId,
    name: row.userName ?? row.clientName ?? "",
    side: row.senderId === row.clientId ? "client" : "pro",
  };
}

export function buildMessageView(row: MessageViewRow): Message {
  const { photoId, width, height, jobEventId, jobId, jobEventType } = row;

  return {
    id: row.id,
    channelUrl: row.channelUrl,
    sequence: row.sequence,
    sender: buildSender(row),
    text: row.text,
    photo:
      photoId && width && height
        ? { id: photoId, url: getPhotoUrl(photoId), width, height }
        : null,
    jobEvent:
      jobEventId && jobId && jobEventType
        ? { id: jobEventId, jobId, type: jobEventType }
        : null,
    createdAt: row.createdAt.toISOString(),
  };
}

const selectMessageById = precompileQuery(
  (db, bindParameter: BindParameter<{ messageId: string }>) =>
    selectMessageViews(db).where(
      "messages.id",
      "=",
      bindParameter("messageId"),
    ),
);

/** Does not check access. */
export async function findMessage(
  context: Context,
  messageId: string,
): Promise<Message | null> {
  const [row] = await selectMessageById(context.db, { messageId });

  return row ? buildMessageView(row) : null;
}
