import {
  AUTHENTICATION_TIMEOUT_MS,
  FRAME_RATE_LIMIT,
} from "@doorstep/contract/live";
import { noop } from "es-toolkit";
import type { WebSocket } from "ws";
import { Connection } from "./connection";
import {
  createMissingTokenError,
  createRateLimitError,
  handleFrame,
} from "./handle-frame";
import type { Hub } from "./hub";

/** Handles a socket's frames one at a time, so that its messages keep their order. */
function enqueueFrame(hub: Hub, connection: Connection, text: string): void {
  if (connection.pendingFrameCount > FRAME_RATE_LIMIT.maxCount) {
    connection.closeWithError(createRateLimitError());

    return;
  }

  connection.pendingFrameCount += 1;
  connection.frameQueue = connection.frameQueue.then(async () => {
    await handleFrame(hub, connection, text);
    connection.pendingFrameCount -= 1;
  });
}

export function acceptSocket(hub: Hub, socket: WebSocket): void {
  const connection = new Connection(socket);
  hub.connections.add(connection);
  connection.authenticationTimer = setTimeout(
    () => connection.closeWithError(createMissingTokenError()),
    AUTHENTICATION_TIMEOUT_MS,
  );

  socket.on("message", (data: Buffer) => {
    connection.idleIntervalCount = 0;
    enqueueFrame(hub, connection, data.toString());
  });
  socket.on("pong", () => {
    connection.idleIntervalCount = 0;
  });
  socket.on("close", () => {
    connection.clearAuthenticationTimer();
    hub.removeConnection(connection);
  });
  // After a protocol violation, such as an oversized frame, ws closes the socket with the matching code.
  socket.on("error", noop);
}
