import { ApiError } from "@doorstep/contract/api-error";
import { getChannelOfferId } from "@doorstep/contract/channel-url";
import {
  createReadOnlyError,
  type Message,
  type NewMessage,
} from "@doorstep/contract/chat";
import { getReadOnlyReason } from "@doorstep/domain/chat";
import type { Actor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import { assertOwnPhotos } from "../media/photos";
import { insertMessage } from "./insert-message";
import { findMessage } from "./message-view";
import { MEMBER_IDS, authorizeThread, selectThreads } from "./threads";

const selectThreadForMessage = precompileQuery(
  (
    db,
    bindParameter: BindParameter<{ offerId: string; messageId: string }>,
  ) => {
    const isStored = sql<boolean>`exists (select from messages where id = ${bindParameter("messageId")})`;

    return selectThreads(db)
      .select([MEMBER_IDS, isStored.as("isStored")])
      .where("offers.id", "=", bindParameter("offerId"));
  },
);

/** Idempotent by `input.id`: a resend returns the stored message, even after the thread became read-only. */
export async function sendMessage(
  context: Context,
  actor: Actor,
  input: NewMessage,
): Promise<Message> {
  const { id: messageId, channelUrl } = input;
  const offerId = getChannelOfferId(channelUrl);
  const [row] = await selectThreadForMessage(context.db, {
    offerId,
    messageId,
  });
  const thread = authorizeThread(actor, row);

  if (!thread.isStored) {
    const reason = getReadOnlyReason(thread, context.ports.clock.getNow());
    if (reason) throw createReadOnlyError(reason);
    if (input.photoId)
      await assertOwnPhotos(context.db, actor, [input.photoId], "photoId");

    await insertMessage(context, actor.id, { ...thread, channelUrl }, input);
  }

  const message = await findMessage(context, messageId);
  if (message?.sender?.id !== actor.id || message.channelUrl !== channelUrl)
    throw new ApiError("message_id_taken", { field: "id" });

  return message;
}
