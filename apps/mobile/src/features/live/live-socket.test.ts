import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { LiveSocket } from "./live-socket";

let webSockets;

class RecordingWebSocket {
  sentFrames = [];

  constructor(url) {
    this.url = url;
    this.createdAtMs = Date.now();
    webSockets.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close = vi.fn();
}

beforeEach(() => {
  webSockets = [];
  vi.useFakeTimers();
  vi.stubGlobal("WebSocket", RecordingWebSocket);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function startReadySocket() {
  const socket = new LiveSocket("https://api.example.com", "secret");
  socket.start();
  webSockets[0].onopen();
  webSockets[0].onmessage({ data: '{"type":"ready"}' });

  return socket;
}

test("the token goes in the first frame and not in the URL", () => {
  startReadySocket();

  expect(webSockets).toMatchObject([
    {
      url: "wss://api.example.com/v1/live",
      sentFrames: [{ type: "authenticate", token: "secret" }],
    },
  ]);
});

test("an unanswered heartbeat drops the connection", () => {
  const socket = startReadySocket();

  vi.advanceTimersByTime(30_000);

  expect(webSockets[0].sentFrames.at(-1)).toEqual({ type: "ping" });
  expect(socket.isReady).toBe(false);
});

test("the reconnect delay doubles up to 15 seconds", () => {
  vi.spyOn(Math, "random").mockReturnValue(1);
  startReadySocket();

  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAtMs = Date.now();
    webSockets.at(-1).onclose();
    vi.advanceTimersToNextTimer();

    return webSockets.at(-1).createdAtMs - closedAtMs;
  });

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test("a stopped socket does not reconnect", () => {
  startReadySocket().stop();

  webSockets[0].onclose();
  vi.advanceTimersByTime(60_000);

  expect(webSockets).toHaveLength(1);
});

test("a socket that opens after it was stopped is closed without authenticating", () => {
  const socket = new LiveSocket("https://api.example.com", "secret");
  socket.start();
  socket.stop();

  webSockets[0].onopen();

  expect(webSockets[0].sentFrames).toEqual([]);
  expect(webSockets[0].close).toHaveBeenCalledTimes(2);
});
