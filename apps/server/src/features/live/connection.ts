import { ApiError } from "@doorstep/contract/api-error";
import type { ServerFrame } from "@doorstep/contract/live";
import { WebSocket } from "ws";
import type { ActiveSession } from "../accounts/find-active-session";

const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** A device that reads more slowly than this backlog allows is disconnected, and refetches when it returns. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One device's socket. Its fields are all that the server retains for an idle device. */
export class Connection {
  /** Null until the socket has authenticated. */
  session: ActiveSession | null = null;
  /** The heartbeat intervals that have begun since the device last sent anything. */
  idleIntervalCount = 0;
  pendingFrameCount = 0;
  /** Settles when every frame received so far has been handled. */
  frameQueue: Promise<void> = Promise.resolve();
  authenticationTimer: NodeJS.Timeout | undefined;

  constructor(readonly socket: WebSocket) {}

  isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Does nothing once the socket is closing. */
  sendFrame(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES)
      this.socket.terminate();
    if (this.isOpen()) this.socket.send(JSON.stringify(frame));
  }

  sendError({ code, message, field }: ApiError, messageId?: string): void {
    this.sendFrame({ type: "error", code, message, field, messageId });
  }

  closeWithError(error: ApiError): void {
    this.sendError(error);
    this.socket.close(POLICY_VIOLATION_CLOSE_CODE, error.code);
  }

  closeIfExpired(now: Date): void {
    if (this.session && this.session.expiresAtMs <= now.getTime())
      this.closeWithError(new ApiError("unauthenticated"));
  }

  clearAuthenticationTimer(): void {
    clearTimeout(this.authenticationTimer);
    this.authenticationTimer = undefined;
  }
}
