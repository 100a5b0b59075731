import { ApiError } from "@doorstep/contract/api-error";
import type { NewMessage, ReadPosition } from "@doorstep/contract/chat";
import {
  LIVE_PATH,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from "@doorstep/contract/live";
import pTimeout from "p-timeout";
import ReconnectingWebSocket from "partysocket/ws";
import { refetchQueries } from "./queries";
import { settings } from "./tool-client";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const socket = new ReconnectingWebSocket(
  settings.apiUrl.replace(/^http/, "ws") + LIVE_PATH,
  null,
  // A queued frame would be sent ahead of `authenticate`.
  { startClosed: true, maxEnqueuedMessages: 0 },
);

const pendingSends = new Map<
  string,
  { resolve: () => void; reject: (error: ApiError) => void }
>();

function sendFrame(frame: ClientFrame): void {
  socket.send(JSON.stringify(frame));
}

function handleFrame(frame: ServerFrame): void {
  if (frame.type === "message_ack")
    pendingSends.get(frame.message.id)?.resolve();
  else if (frame.type === "error" && frame.messageId)
    pendingSends.get(frame.messageId)?.reject(new ApiError(frame.code, frame));
  else void refetchQueries();
}

export function connectSocket(token: string): void {
  socket.onopen = () => sendFrame({ type: "authenticate", token });
  socket.onmessage = (event: MessageEvent<string>) =>
    handleFrame(serverFrameSchema.parse(JSON.parse(event.data)));
  socket.reconnect();
}

/** Resolves once the server has stored `message`. Sending the same id again stores it once. */
export function sendMessage(message: NewMessage): Promise<void> {
  const acknowledgement = new Promise<void>((resolve, reject) => {
    pendingSends.set(message.id, { resolve, reject });
    sendFrame({ type: "send_message", ...message });
  });

  return pTimeout(acknowledgement, {
    milliseconds: ACKNOWLEDGEMENT_TIMEOUT_MS,
  }).finally(() => pendingSends.delete(message.id));
}

export function markRead(position: ReadPosition): void {
  sendFrame({ type: "mark_read", ...position });
}
