import { getChannelUrl } from "@doorstep/contract/channel-url";
import { connectSocket } from "./socket-client";

/** A member of one thread that follows the protocol as the app does: it resends by id, and refetches after a gap. */
export class ChatDevice {
  /** Every socket that it has had, oldest first. */
  sockets = [];
  #fetchedMessages = [];

  /** `getServer` returns the server for the next connection, as a load balancer would. */
  constructor({ account, chatsPath, offer, getServer }) {
    Object.assign(this, { account, chatsPath, getServer });
    this.channelUrl = getChannelUrl(offer.id);
  }

  get socket() {
    return this.sockets.at(-1);
  }

  async connect() {
    const openSocket = () => connectSocket(this.getServer(), this.account);
    // The first attempt can reach a process that is being killed.
    this.sockets.push(await openSocket().catch(openSocket));

    const page = await this.account.get(
      `${this.chatsPath}/${this.channelUrl}/messages?limit=200`,
    );
    this.#fetchedMessages.push(...page.items);
  }

  async sendMessage(text, id = crypto.randomUUID()) {
    try {
      await this.socket.sendMessage(this.channelUrl, text, { id });
    } catch (error) {
      if (this.socket.closeCode === null) throw error;

      await this.connect();
      await this.sendMessage(text, id);
    }
  }

  /** Returns, for each of its sockets, the messages that were pushed to it in order of arrival. */
  getPushedMessages() {
    return this.sockets.map((socket) =>
      socket.getFrames("message").map(({ message }) => message),
    );
  }

  /** Returns the thread as the device would show it, oldest first. */
  getMessages() {
    const messages = [
      ...this.#fetchedMessages,
      ...this.getPushedMessages().flat(),
    ];
    const messagesById = new Map(
      messages.map((message) => [message.id, message]),
    );

    return [...messagesById.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
  }
}
