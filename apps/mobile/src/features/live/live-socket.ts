import {
  LIVE_PATH,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from "@doorstep/contract/live";
import { random } from "es-toolkit/math";

export type LiveEvent = ServerFrame | { type: "disconnected" };

type Timer = ReturnType<typeof setTimeout> | undefined;

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter spreads out the devices that lost the same server. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );

  return random(delayMs / 2, delayMs);
}

/** The device's one WebSocket. Between `start` and `stop` it authenticates, sends heartbeats and reconnects. */
export class LiveSocket {
  /** True from the server's `ready` frame until the connection is lost. */
  isReady = false;
  private isStarted = false;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** Runs the next `checkConnection`: a heartbeat while connected, and a new attempt otherwise. */
  private checkTimer: Timer;
  private responseTimer: Timer;
  private readonly listeners = new Set<(event: LiveEvent) => void>();

  constructor(
    private readonly apiUrl: string,
    private readonly token: string,
  ) {}

  start(): void {
    this.isStarted = true;
    this.checkConnection();
  }

  stop(): void {
    this.isStarted = false;
    this.dropConnection();
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (event: LiveEvent) => void): () => void {
    this.listeners.add(listener);

    return () => void this.listeners.delete(listener);
  }

  /** Discards `frame` unless the socket is ready. */
  sendFrame(frame: ClientFrame): void {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
  }

  /** Sends a frame that the server answers. If no frame arrives in time, the connection counts as lost. */
  sendRequest(frame: ClientFrame): void {
    this.sendFrame(frame);
    if (this.isReady) this.expectResponse();
  }

  /** Pings the server, or connects at once if there is no connection. */
  checkConnection(): void {
    if (this.socket) this.sendRequest({ type: "ping" });
    else if (this.isStarted) this.openConnection();
  }

  /** Closes the connection and, unless stopped, schedules the next attempt. */
  dropConnection(): void {
    const { socket } = this;
    this.socket = null;
    this.isReady = false;
    this.clearTimers();
    socket?.close();

    if (this.isStarted)
      this.scheduleCheck(getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
    this.emitEvent({ type: "disconnected" });
  }

  private openConnection(): void {
    const socket = new WebSocket(
      this.apiUrl.replace(/^http/, "ws") + LIVE_PATH,
    );
    const firstFrame: ClientFrame = { type: "authenticate", token: this.token };
    this.socket = socket;
    this.clearTimers();
    this.expectResponse();

    // A socket that was dropped can still emit events, which are ignored.
    socket.onopen = () => {
      // On Android, closing a socket that is still connecting has no effect.
      if (this.socket === socket) socket.send(JSON.stringify(firstFrame));
      else socket.close();
    };
    socket.onmessage = (event) => {
      if (this.socket === socket) this.receiveFrame(String(event.data));
    };
    socket.onclose = () => {
      if (this.socket === socket) this.dropConnection();
    };
  }

  private receiveFrame(text: string): void {
    this.clearTimers();
    this.scheduleCheck(HEARTBEAT_INTERVAL_MS);

    // A newer server may send frames that this version cannot read. Refetching covers them.
    const frame = serverFrameSchema.safeParse(JSON.parse(text)).data;
    if (frame?.type === "ready") {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.emitEvent(frame ?? { type: "resync" });
  }

  private expectResponse(): void {
    this.responseTimer ??= setTimeout(
      () => this.dropConnection(),
      RESPONSE_TIMEOUT_MS,
    );
  }

  private scheduleCheck(delayMs: number): void {
    this.checkTimer = setTimeout(() => this.checkConnection(), delayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.checkTimer);
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }

  private emitEvent(event: LiveEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
