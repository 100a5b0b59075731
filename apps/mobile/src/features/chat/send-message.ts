import { ApiError } from "@doorstep/contract/api-error";
import type { NewMessage } from "@doorstep/contract/chat";
import type { LiveSocket } from "../live/live-socket";

/** Resolves on the server's acknowledgement. Rejects with its refusal, or with `offline` when the socket is lost. */
export function sendMessage(
  socket: LiveSocket,
  message: NewMessage,
): Promise<void> {
  if (!socket.isReady) return Promise.reject(new ApiError("offline"));

  return new Promise((resolve, reject) => {
    const unsubscribe = socket.subscribe((event) => {
      if (event.type === "message_ack" && event.message.id === message.id)
        resolve();
      else if (event.type === "error" && event.messageId === message.id)
        reject(new ApiError(event.code, event));
      else if (event.type === "disconnected") reject(new ApiError("offline"));
      else return;

      unsubscribe();
    });

    socket.sendRequest({ type: "send_message", ...message });
  });
}
