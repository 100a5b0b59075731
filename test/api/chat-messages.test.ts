import { getChannelUrl } from "@doorstep/contract/channel-url";
import { appendJobEvents } from "@doorstep/server/features/chat/append-job-events";
import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { createBookedJob, createPaidJob } from "../factories/jobs";
import { createMember } from "../factories/members";
import {
  listMessageTexts,
  listMessages,
  sendMessage,
} from "../factories/messages";
import { uploadPhoto } from "../factories/photos";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";

const system = setUpSystem();

test("a question on an offer reaches the client's socket", async () => {
  const { owner, client, offer } = await createOffer(system);
  const clientSocket = await connectSocket(system, client);

  await sendMessage(system, owner, offer, " Is the water off? 🚰 ");

  const { message } = await clientSocket.waitForFrame("message");
  expect(message).toMatchObject({
    channelUrl: getChannelUrl(offer.id),
    sequence: 1,
    text: "Is the water off? 🚰",
    sender: { id: owner.id, name: "Rosa Rivera", side: "pro" },
  });
});

test("a message that is sent again after a lost acknowledgement is stored and counted once", async () => {
  const { owner, client, offer } = await createOffer(system);
  const first = await sendMessage(system, owner, offer, "Hello");

  const second = await sendMessage(system, owner, offer, "Hello", {
    id: first.id,
  });

  expect(second).toEqual(first);
  expect(await listMessageTexts(client, offer)).toEqual(["Hello"]);
  expect(await client.get("/v1/client/chats/unread-count")).toEqual({
    unreadCount: 1,
  });
});

test("racing sends of one id store one message and leave no gap in the sequence", async () => {
  const { owner, offer } = await createOffer(system);
  const sockets = await Promise.all(
    Array.from({ length: 6 }, () => connectSocket(system, owner)),
  );
  const id = crypto.randomUUID();

  const answers = await Promise.all(
    sockets.map((socket) =>
      socket.sendMessage(getChannelUrl(offer.id), "Hello", { id }),
    ),
  );

  expect(answers.map(({ sequence }) => sequence)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(await sendMessage(system, owner, offer, "Next")).toMatchObject({
    sequence: 2,
  });
});

test("a resend is acknowledged even after the thread became read-only", async () => {
  const { owner, offer } = await createOffer(system);
  const message = await sendMessage(system, owner, offer, "Hello");
  await system.advanceClock({ hours: 24 });

  expect(
    await sendMessage(system, owner, offer, "Hello", { id: message.id }),
  ).toEqual(message);
});

test("the id of another sender's message is refused", async () => {
  const { owner, client, offer } = await createOffer(system);
  const { id } = await sendMessage(system, owner, offer, "Hello");

  await expect(
    sendMessage(system, client, offer, "Hi", { id }),
  ).rejects.toMatchObject({
    code: "message_id_taken",
  });
});

test("messages sent without waiting for acknowledgements keep their order", async () => {
  const { owner, client, offer } = await createOffer(system);
  const socket = await connectSocket(system, owner);
  const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

  await Promise.all(
    texts.map((text) => socket.sendMessage(getChannelUrl(offer.id), text)),
  );

  expect(await listMessageTexts(client, offer)).toEqual(texts);
});

test("history is paged from the newest message", async () => {
  const { owner, offer } = await createOffer(system);
  for (const text of ["A", "B", "C"])
    await sendMessage(system, owner, offer, text);
  const path = `/v1/chats/${getChannelUrl(offer.id)}/messages?limit=2`;

  const firstPage = await owner.get(path);
  const secondPage = await owner.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items.map(({ text }) => text)).toEqual(["C", "B"]);
  expect(secondPage).toMatchObject({
    items: [{ text: "A" }],
    nextCursor: null,
  });
});

test("a chat photo is served to the thread's members only", async () => {
  const owner = await createOwner(system);
  const otherOwner = await createOwner(system, { name: "Hudson Pipeworks" });
  const unassignedMember = await createMember(system, owner);
  const { client, offer } = await createBookedJob(system, { owner });
  const photo = await uploadPhoto(client);

  const message = await sendMessage(system, client, offer, "", {
    photoId: photo.id,
  });

  expect(message.photo).toEqual(photo);
  const responses = await Promise.all(
    [owner, otherOwner, unassignedMember].map((account) =>
      account.sendRequest("GET", photo.url),
    ),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 403, 403]);
});

test("a photo that someone else uploaded cannot be sent", async () => {
  const { owner, client, offer } = await createOffer(system);
  const photo = await uploadPhoto(client);

  await expect(
    sendMessage(system, owner, offer, "", { photoId: photo.id }),
  ).rejects.toMatchObject({ code: "photo_unknown" });
});

test("the job's timeline appears in the thread once and in order, even when tasks repeat", async () => {
  const { client, offer, job } = await createPaidJob(system);

  await appendJobEvents(system.server.context, { jobId: job.id });

  const messages = await listMessages(client, offer);
  expect(messages.map(({ jobEvent }) => jobEvent)).toEqual(
    job.timeline.map(({ id, type }) => ({ id, type, jobId: job.id })),
  );
});
