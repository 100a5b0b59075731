import { getChannelOfferId } from "@doorstep/contract/channel-url";
import type { ReadPosition } from "@doorstep/contract/chat";
import { getJobSide, type Actor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { sendAnnouncements } from "../../platform/live/changes";
import { authorizeThread, MEMBER_IDS, selectThreads } from "./threads";

/** Returns false when the account had already read up to `sequence`. */
async function advanceReadState(
  tx: Transaction,
  threadId: string,
  accountId: string,
  sequence: number,
): Promise<boolean> {
  const unreadCount = sql<number>`(
    select count(*) from messages
    where thread_id = ${threadId} and sequence > ${sequence} and sender_id <> ${accountId}
  )`;
  const changes = { lastReadSequence: sequence, unreadCount };

  const readState = await tx.db
    .insertInto("chatReadStates")
    .values({ threadId, accountId, ...changes })
    .onConflict((conflict) =>
      conflict
        .columns(["threadId", "accountId"])
        .doUpdateSet(changes)
        .where("chatReadStates.lastReadSequence", "<", sequence),
    )
    .returning("threadId")
    .executeTakeFirst();

  return readState !== undefined;
}

/** A read receipt never moves back, and never passes the thread's last message. */
export async function markRead(
  context: Context,
  actor: Actor,
  position: ReadPosition,
): Promise<void> {
  const { offerId, memberIds } = authorizeThread(
    actor,
    await selectThreads(context.db)
      .select(MEMBER_IDS)
      .where("offers.id", "=", getChannelOfferId(position.channelUrl))
      .executeTakeFirst(),
  );

  await runTransaction(context, async (tx) => {
    // The lock blocks new messages, so that the unread count misses none.
    const thread = await tx.db
      .selectFrom("chatThreads")
      .select(["id", "lastSequence"])
      .where("offerId", "=", offerId)
      .forShare()
      .executeTakeFirst();
    if (!thread) return;

    const sequence = Math.min(position.sequence, thread.lastSequence);
    if (!(await advanceReadState(tx, thread.id, actor.id, sequence))) return;

    const receipt = {
      channelUrl: position.channelUrl,
      sequence,
      readerId: actor.id,
      readerSide: getJobSide(actor),
    };
    await sendAnnouncements(tx.db, [
      { topic: "read_receipt", receipt, memberIds },
    ]);
  });
}
