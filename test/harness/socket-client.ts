import { LIVE_PATH, serverFrameSchema } from "@doorstep/contract/live";
import { EventEmitter, once } from "node:events";
import { WebSocket } from "ws";

const FRAME_TIMEOUT_MS = 15_000;

/** A device's WebSocket. It records each frame in `frames`, after checking it against the contract. */
class SocketClient {
  frames = [];
  closeCode = null;
  #updates = new EventEmitter().setMaxListeners(0);

  constructor(socket) {
    this.socket = socket;
    socket.on("message", (data) => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(data)));
      this.#updates.emit("update");
    });
    socket.on("close", (code) => {
      this.closeCode = code;
      this.#updates.emit("update");
    });
    // A close event follows each error.
    socket.on("error", () => {});
  }

  sendFrame(frame) {
    this.socket.send(JSON.stringify(frame));
  }

  getFrames(type) {
    return this.frames.filter((frame) => frame.type === type);
  }

  /** Resolves to the first frame from `startIndex` on that has the given type or satisfies the given predicate. */
  async waitForFrame(expected, startIndex = 0) {
    const isExpected =
      typeof expected === "string" ? ({ type }) => type === expected : expected;
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);

    for (;;) {
      const frame = this.frames.slice(startIndex).find(isExpected);
      if (frame) return frame;
      if (this.closeCode !== null)
        throw new Error(`Socket closed with code ${this.closeCode}`);

      await once(this.#updates, "update", { signal });
    }
  }

  waitForChange(topic, id) {
    return this.waitForFrame((frame) =>
      frame.changes?.some(
        (change) => change.topic === topic && change.id === id,
      ),
    );
  }

  async waitForClose() {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (this.closeCode === null)
      await once(this.#updates, "update", { signal });

    return this.closeCode;
  }

  /** Sends `frame` and resolves to the next frame that matches `expected`. */
  requestFrame(frame, expected) {
    this.sendFrame(frame);

    return this.waitForFrame(expected, this.frames.length);
  }

  /** Resolves once the server has handled every frame sent so far, and all that it sent before has arrived. */
  waitForPong() {
    return this.requestFrame({ type: "ping" }, "pong");
  }

  /** Resolves to the stored message. A refusal rejects with its `code`, `message` and `field`. */
  async sendMessage(
    channelUrl,
    text,
    { id = crypto.randomUUID(), photoId } = {},
  ) {
    const answer = await this.requestFrame(
      { type: "send_message", id, channelUrl, text, photoId },
      (frame) =>
        frame.messageId === id ||
        (frame.type === "message_ack" && frame.message.id === id),
    );
    if (answer.type === "error") throw Object.assign(new Error(), answer);

    return answer.message;
  }

  async markRead(channelUrl, sequence) {
    this.sendFrame({ type: "mark_read", channelUrl, sequence });
    await this.waitForPong();
  }

  /** Drops the connection without a closing handshake. */
  disconnect() {
    this.socket.terminate();
  }
}

/** Opens a socket that has not authenticated. `server` is the system or a further server process. */
export async function openSocket(server) {
  const socket = new WebSocket(server.url.replace(/^http/, "ws") + LIVE_PATH);
  const client = new SocketClient(socket);
  await once(socket, "open");

  return client;
}

export async function connectSocket(server, account) {
  const client = await openSocket(server);
  await client.requestFrame(
    { type: "authenticate", token: account.token },
    "ready",
  );

  return client;
}
