import { expect, test, vi } from "vitest";
import { Connection } from "./connection";
import { checkHeartbeats } from "./heartbeat";
import { Hub } from "./hub";

function runIdleIntervals(intervalCount) {
  const socket = { ping: vi.fn(), terminate: vi.fn() };
  const hub = new Hub({ ports: { clock: { getNow: () => new Date(0) } } });
  hub.connections.add(new Connection(socket));

  for (let count = 0; count <= intervalCount; count++) checkHeartbeats(hub);

  return socket;
}

test("a device that sent nothing for one interval is pinged", () => {
  const socket = runIdleIntervals(1);

  expect(socket.ping).toHaveBeenCalledOnce();
  expect(socket.terminate).not.toHaveBeenCalled();
});

test("a device that does not answer the ping is disconnected", () => {
  expect(runIdleIntervals(2).terminate).toHaveBeenCalledOnce();
});
