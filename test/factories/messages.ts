import { getChannelUrl } from "@doorstep/contract/channel-url";
import { connectSocket } from "../harness/socket-client";

/** Sends one message to the offer's thread, on a socket of its own. `options` may hold `id` and `photoId`. */
export async function sendMessage(system, account, offer, text, options) {
  const socket = await connectSocket(system, account);

  try {
    return await socket.sendMessage(getChannelUrl(offer.id), text, options);
  } finally {
    socket.disconnect();
  }
}

/** Returns the whole thread as its client sees it, oldest first. */
export async function listMessages(client, offer) {
  const path = `/v1/client/chats/${getChannelUrl(offer.id)}/messages?limit=200`;
  let page = await client.get(path);
  const messages = [...page.items];

  while (page.nextCursor) {
    page = await client.get(`${path}&cursor=${page.nextCursor}`);
    messages.push(...page.items);
  }

  return messages.reverse();
}

/** Returns what people wrote in the thread, oldest first. */
export async function listMessageTexts(client, offer) {
  const messages = await listMessages(client, offer);

  return messages.filter(({ sender }) => sender).map(({ text }) => text);
}

/** Fills an empty thread with "Message 1" to "Message N" from `account`, faster than sending them. */
export async function insertMessages(system, account, offer, messageCount) {
  await sendMessage(system, account, offer, "Message 1");
  await system.query(
    `with thread as (update chat_threads set last_sequence = $3 where offer_id = $1 returning *)
     insert into messages (id, thread_id, sequence, sender_id, text, created_at)
     select gen_random_uuid(), thread.id, sequence, $2, 'Message ' || sequence, last_message_at
     from thread, generate_series(2, $3) as sequence`,
    [offer.id, account.id, messageCount],
  );
}
