import { getChannelUrl } from "@doorstep/contract/channel-url";
import { MAX_FRAME_BYTES, clientFrameSchema } from "@doorstep/contract/live";
import { omit } from "es-toolkit";
import { expect, test } from "vitest";
import { z } from "zod";
import { createClient } from "../factories/accounts";
import { listMessageTexts } from "../factories/messages";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket, openSocket } from "../harness/socket-client";
import { EMOJI, describeValue, listBadJsonValues } from "./bad-values";
import { findErrorBodyProblem } from "./refusals";

const FRAME_SCHEMAS = clientFrameSchema.options.map((schema) => [
  schema.shape.type.value,
  z.toJSONSchema(schema, { io: "input" }),
]);

const system = setUpSystem();

async function openThread() {
  const { client, offer } = await createOffer(system);
  const socket = await connectSocket(system, client);
  const channelUrl = getChannelUrl(offer.id);
  await socket.sendMessage(channelUrl, "Hello");

  return { client, offer, socket, channelUrl };
}

function buildValidFrame(type, { client, channelUrl }) {
  const fieldsByType = {
    authenticate: { token: client.token },
    send_message: { id: crypto.randomUUID(), channelUrl, text: "Hello again" },
    mark_read: { channelUrl, sequence: 1 },
  };

  return { type, ...fieldsByType[type] };
}

function listBadFrames(type, frameSchema, thread) {
  return Object.entries(frameSchema.properties).flatMap(([name, schema]) =>
    listBadJsonValues(schema, buildValidFrame(type, thread)[name]).map(
      ({ value, isInvalid }) => ({
        label: `${name} = ${describeValue(value)}`,
        text: JSON.stringify({
          ...buildValidFrame(type, thread),
          [name]: value,
        }),
        isInvalid,
      }),
    ),
  );
}

/** Sends `data` and returns the error that answers it, if any. Rejects if the socket closes. */
async function sendData(socket, data) {
  const errorCount = socket.getFrames("error").length;
  socket.socket.send(data);
  await socket.waitForPong();
  const frame = socket.getFrames("error")[errorCount];

  return frame && omit(frame, ["type", "messageId"]);
}

test.each(FRAME_SCHEMAS)(
  "a bad %s frame is clearly refused or harmless",
  async (type, frameSchema) => {
    const thread = await openThread();

    for (const { label, text, isInvalid } of listBadFrames(
      type,
      frameSchema,
      thread,
    )) {
      const error = await sendData(thread.socket, text);

      if (error || isInvalid)
        expect.soft(findErrorBodyProblem(error), label).toBeNull();
    }
    await system.waitForTasks();
  },
);

test("a bad first frame is refused and closes the socket", async () => {
  const frameSchema = new Map(FRAME_SCHEMAS).get("authenticate");

  for (const { label, text } of listBadFrames(
    "authenticate",
    frameSchema,
    await openThread(),
  )) {
    const socket = await openSocket(system);
    socket.socket.send(text);
    await socket.waitForClose();

    expect
      .soft(socket.frames, label)
      .toMatchObject([
        { code: expect.toBeOneOf(["invalid_input", "unauthenticated"]) },
      ]);
  }
});

test.each([
  ["an empty frame", ""],
  ["truncated JSON", '{"type":"ping"'],
  ["JSON that is not an object", "null"],
  ["deeply nested JSON", "[".repeat(8000) + "]".repeat(8000)],
  ["a binary frame", Buffer.from([0, 0xff, 0xfe])],
])("%s is clearly refused, and the socket stays open", async (_, data) => {
  const socket = await connectSocket(system, await createClient(system));

  expect(findErrorBodyProblem(await sendData(socket, data))).toBeNull();
});

test.each([
  ["an oversized frame", "x".repeat(MAX_FRAME_BYTES + 1), 1009],
  ["text that is not UTF-8", Buffer.from([0xff, 0xfe]), 1007],
])(
  "%s closes the socket with the protocol's code",
  async (_, data, closeCode) => {
    const socket = await connectSocket(system, await createClient(system));

    socket.socket.send(data, { binary: false });

    expect(await socket.waitForClose()).toBe(closeCode);
  },
);

test("emoji in a message are stored intact", async () => {
  const { client, offer, socket, channelUrl } = await openThread();

  await socket.sendMessage(channelUrl, EMOJI);

  expect(await listMessageTexts(client, offer)).toEqual(["Hello", EMOJI]);
});
