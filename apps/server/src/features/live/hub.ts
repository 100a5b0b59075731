import { FRAME_RATE_LIMIT, type ServerFrame } from "@doorstep/contract/live";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Context } from "../../platform/context";
import type { Connection } from "./connection";

/** The sockets of one server process. */
export class Hub {
  /** Includes those that have not authenticated. */
  readonly connections = new Set<Connection>();
  readonly frameLimiter = new RateLimiterMemory({
    points: FRAME_RATE_LIMIT.maxCount,
    duration: FRAME_RATE_LIMIT.windowMs / 1000,
  });
  private readonly connectionsByAccountId = new Map<string, Connection[]>();

  constructor(readonly context: Context) {}

  getConnections(accountId: string): readonly Connection[] {
    return this.connectionsByAccountId.get(accountId) ?? [];
  }

  isConnected(accountId: string): boolean {
    return this.connectionsByAccountId.has(accountId);
  }

  subscribeConnection(connection: Connection, accountId: string): void {
    this.connectionsByAccountId.set(
      accountId,
      this.getConnections(accountId).concat(connection),
    );
  }

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    if (!connection.session) return;

    const accountId = connection.session.actor.id;
    const remaining = this.getConnections(accountId).filter(
      (other) => other !== connection,
    );
    if (remaining.length === 0) this.connectionsByAccountId.delete(accountId);
    else this.connectionsByAccountId.set(accountId, remaining);
  }

  sendToAccounts(accountIds: readonly string[], frame: ServerFrame): void {
    const now = this.context.ports.clock.getNow();

    for (const accountId of accountIds) {
      for (const connection of this.getConnections(accountId)) {
        connection.closeIfExpired(now);
        connection.sendFrame(frame);
      }
    }
  }
}
