import { LIVE_PATH, MAX_FRAME_BYTES } from "@doorstep/contract/live";
import { WebSocketServer } from "ws";
import type { Feature } from "../../platform/feature";
import { listenForAnnouncements } from "../../platform/live/listener";
import { acceptSocket } from "./accept-socket";
import type { Connection } from "./connection";
import {
  deliverAnnouncements,
  resyncConnections,
} from "./deliver-announcements";
import { HEARTBEAT_INTERVAL_MS, checkHeartbeats } from "./heartbeat";
import { Hub } from "./hub";

const GOING_AWAY_CLOSE_CODE = 1001;

/** Lets a frame in progress finish, but does not wait for the device to answer the close frame. */
async function shutDownConnection(connection: Connection): Promise<void> {
  connection.socket.close(GOING_AWAY_CLOSE_CODE);
  await connection.frameQueue;
  connection.socket.terminate();
}

export const liveFeature: Feature = {
  start(context, httpServer) {
    const hub = new Hub(context);
    const socketServer = new WebSocketServer({
      noServer: true,
      path: LIVE_PATH,
      maxPayload: MAX_FRAME_BYTES,
      clientTracking: false,
    });

    // Upgrades bypass Fastify, so that no request or reply object is retained per socket.
    httpServer.on("upgrade", (request, stream, head) =>
      socketServer.handleUpgrade(request, stream, head, (socket) =>
        acceptSocket(hub, socket),
      ),
    );

    const heartbeatTimer = setInterval(
      checkHeartbeats,
      HEARTBEAT_INTERVAL_MS,
      hub,
    );
    const shutdown = new AbortController();
    const listening = listenForAnnouncements(
      context,
      {
        handleGap: () => resyncConnections(hub),
        handleAnnouncements: (batch) => deliverAnnouncements(hub, batch),
      },
      shutdown.signal,
    );

    return async () => {
      clearInterval(heartbeatTimer);
      shutdown.abort();
      socketServer.close();
      await Promise.all([
        listening,
        ...[...hub.connections].map(shutDownConnection),
      ]);
    };
  },
};
