import type { Hub } from "./hub";

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Pings each device that sent nothing for a whole interval, and disconnects those that did not answer. */
export function checkHeartbeats(hub: Hub): void {
  const now = hub.context.ports.clock.getNow();

  for (const connection of hub.connections) {
    connection.closeIfExpired(now);

    if (connection.idleIntervalCount > 1) connection.socket.terminate();
    else if (connection.idleIntervalCount === 1) connection.socket.ping();
    connection.idleIntervalCount += 1;
  }
}
