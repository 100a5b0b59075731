import { getChannelUrl } from "@doorstep/contract/channel-url";
import {
  AUTHENTICATION_TIMEOUT_MS,
  FRAME_RATE_LIMIT,
  MAX_FRAME_BYTES,
} from "@doorstep/contract/live";
import { expect, test, vi } from "vitest";
import { createClient } from "../factories/accounts";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket, openSocket } from "../harness/socket-client";

const system = setUpSystem();

const MESSAGE_FRAME = {
  type: "send_message",
  id: crypto.randomUUID(),
  channelUrl: getChannelUrl(crypto.randomUUID()),
  text: "Hello",
};

async function connectNewClient() {
  return connectSocket(system, await createClient(system));
}

test.each([
  [
    "an invalid token",
    { type: "authenticate", token: "invalid" },
    "unauthenticated",
  ],
  ["no token", MESSAGE_FRAME, "invalid_input"],
])(
  "a first frame with %s is refused and closes the socket",
  async (_name, frame, code) => {
    const socket = await openSocket(system);

    expect(await socket.requestFrame(frame, "error")).toMatchObject({ code });
    expect(await socket.waitForClose()).toBe(1008);
  },
);

test("a socket that sends nothing is closed at the authentication timeout", async () => {
  const setTimeoutSpy = vi.spyOn(globalThis, "setTimeout");
  const socket = await openSocket(system);
  const [fireTimeout] = setTimeoutSpy.mock.calls.find(
    ([, delayMs]) => delayMs === AUTHENTICATION_TIMEOUT_MS,
  );

  fireTimeout();

  expect(await socket.waitForClose()).toBe(1008);
});

test.each(["{", "null", "[]", '{"type":"shout"}'])(
  "the frame %s is answered with the frame types, and the socket stays usable",
  async (text) => {
    const client = await connectNewClient();

    client.socket.send(text);
    await client.waitForPong();

    expect(client.getFrames("error")).toMatchObject([
      {
        code: "invalid_input",
        message: expect.stringContaining("send_message"),
      },
    ]);
  },
);

test.each([
  ["blank text", { text: "  " }, "text"],
  ["NUL in the text", { text: "a\0b" }, "text"],
  ["more than 2,000 characters", { text: "a".repeat(2001) }, "text"],
  ["a malformed channelUrl", { channelUrl: "offer-1" }, "channelUrl"],
])(
  "a message with %s is refused, naming the field",
  async (_name, fields, field) => {
    const socket = await connectNewClient();

    expect(
      await socket.requestFrame({ ...MESSAGE_FRAME, ...fields }, "error"),
    ).toMatchObject({
      code: "invalid_input",
      field,
      messageId: MESSAGE_FRAME.id,
    });
  },
);

test("a message to an unknown thread is refused", async () => {
  const socket = await connectNewClient();

  expect(await socket.requestFrame(MESSAGE_FRAME, "error")).toMatchObject({
    code: "not_found",
  });
});

test("an oversized frame closes the socket", async () => {
  const socket = await connectNewClient();

  socket.sendFrame({ ...MESSAGE_FRAME, text: "a".repeat(MAX_FRAME_BYTES) });

  expect(await socket.waitForClose()).toBe(1009);
});

test("frames beyond the rate limit are refused", async () => {
  const socket = await connectNewClient();

  for (let index = 0; index <= FRAME_RATE_LIMIT.maxCount; index++)
    socket.sendFrame({ type: "ping" });

  expect(await socket.waitForFrame("error")).toMatchObject({
    code: "rate_limited",
  });
  expect(socket.getFrames("pong")).toHaveLength(FRAME_RATE_LIMIT.maxCount);
});
