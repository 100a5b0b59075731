import { getChannelUrl } from "@doorstep/contract/channel-url";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { sendAnnouncements } from "../../platform/live/changes";
import { buildMessageAppend, type MessageAppend } from "./append-message";
import { MEMBER_IDS, selectThreads, type ThreadKey } from "./threads";

/** Locks the thread's row, creating it if it does not exist. */
async function lockThread(tx: Transaction, thread: ThreadKey): Promise<void> {
  await tx.db
    .insertInto("chatThreads")
    .values({ ...thread, lastMessageAt: tx.now })
    .onConflict((conflict) =>
      conflict.column("offerId").doUpdateSet({ clientId: thread.clientId }),
    )
    .execute();
}

function listMissingJobEvents(
  tx: Transaction,
  jobId: string,
): Promise<Row<"jobEvents">[]> {
  return tx.db
    .selectFrom("jobEvents")
    .leftJoin("messages", "messages.jobEventId", "jobEvents.id")
    .selectAll("jobEvents")
    .where("jobEvents.jobId", "=", jobId)
    .where("messages.id", "is", null)
    .orderBy("jobEvents.id")
    .execute();
}

/** Returns the id of the new message. */
async function appendJobEvent(
  tx: Transaction,
  thread: ThreadKey,
  jobEvent: Row<"jobEvents">,
): Promise<string> {
  const message: MessageAppend = {
    ...thread,
    id: randomUUID(),
    senderId: null,
    text: "",
    photoId: null,
    jobEventId: jobEvent.id,
    createdAt: jobEvent.occurredAt,
  };
  await buildMessageAppend(tx.db, (key) => sql.val(message[key]))
    .selectFrom("message")
    .selectAll()
    .execute();

  return message.id;
}

/**
 * Appends every timeline entry of the job that its thread lacks. Tasks can repeat and overtake each other,
 * so appending only the entry that triggered the task would not keep the lines unique and in order.
 */
export async function appendJobEvents(
  context: Context,
  { jobId }: { jobId: string },
): Promise<void> {
  const thread = await selectThreads(context.db)
    .select(MEMBER_IDS)
    .where("jobs.id", "=", jobId)
    .executeTakeFirst();
  // A job with the business's own client has no offer and no thread.
  if (!thread) return;

  const { offerId, businessId, clientId, memberIds } = thread;
  const channelUrl = getChannelUrl(offerId);
  const threadKey = { offerId, businessId, clientId, channelUrl };

  await runTransaction(context, async (tx) => {
    await lockThread(tx, threadKey);

    for (const jobEvent of await listMissingJobEvents(tx, jobId)) {
      const messageId = await appendJobEvent(tx, threadKey, jobEvent);
      await sendAnnouncements(tx.db, [
        { topic: "message", messageId, memberIds },
      ]);
    }
  });
}
