import { getChannelUrl } from "@doorstep/contract/channel-url";
import { describe, expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createBookedJob } from "../factories/jobs";
import { createMember } from "../factories/members";
import { listMessageTexts, sendMessage } from "../factories/messages";
import { createOffer, getJanuaryTime, listOffers } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";

const system = setUpSystem();

function getThread(professional, offer) {
  return professional.get(`/v1/chats/${getChannelUrl(offer.id)}`);
}

function acceptOffer(owner, offer) {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
  });
}

describe("a thread", () => {
  test("can be opened before its first message, and is not listed until then", async () => {
    const { owner, offer } = await createOffer(system);

    expect(await getThread(owner, offer)).toMatchObject({
      jobId: null,
      clientName: "Maya",
      title: "Leaking sink trap",
      lastMessageAt: null,
      readOnlyReason: null,
    });
    expect(await owner.get("/v1/chats")).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test("becomes the job's on accept and keeps its messages", async () => {
    const { owner, client, offer } = await createOffer(system);
    await sendMessage(system, owner, offer, "Is there parking?");

    const job = await acceptOffer(owner, offer);
    await system.advanceClock({ days: 2 });
    await sendMessage(system, client, offer, "Yes");

    expect(await getThread(owner, offer)).toMatchObject({ jobId: job.id });
    expect(await listMessageTexts(client, offer)).toEqual([
      "Is there parking?",
      "Yes",
    ]);
  });

  test("is read-only once another business took the job", async () => {
    const otherOwner = await createOwner(system, { name: "Hudson Pipeworks" });
    const { owner, offer } = await createOffer(system);

    await acceptOffer(otherOwner, (await listOffers(otherOwner))[0]);

    expect(await getThread(owner, offer)).toMatchObject({
      readOnlyReason: "offer_ended",
    });
    await expect(
      sendMessage(system, owner, offer, "Hello"),
    ).rejects.toMatchObject({
      code: "thread_read_only",
    });
  });

  test("is read-only once the client's account is disabled", async () => {
    const { owner, offer } = await createBookedJob(system);

    await system.query("update clients set disabled_at = created_at");

    await expect(
      sendMessage(system, owner, offer, "Hello"),
    ).rejects.toMatchObject({
      code: "thread_account_closed",
    });
  });

  test.each([
    ["another business", "/v1/chats", () => createOwner(system)],
    [
      "an unassigned member",
      "/v1/chats",
      (owner) => createMember(system, owner),
    ],
    ["another client", "/v1/client/chats", () => createClient(system)],
  ])("is closed to %s", async (_name, basePath, createNonMember) => {
    const { owner, offer } = await createBookedJob(system);
    await sendMessage(system, owner, offer, "Hello");
    const nonMember = await createNonMember(owner);
    const path = `${basePath}/${getChannelUrl(offer.id)}`;
    const denied = { code: "access_denied" };

    expect((await nonMember.get(basePath)).items).toEqual([]);
    await expect(nonMember.get(path)).rejects.toMatchObject(denied);
    await expect(nonMember.get(`${path}/messages`)).rejects.toMatchObject(
      denied,
    );
    await expect(
      sendMessage(system, nonMember, offer, "Hi"),
    ).rejects.toMatchObject(denied);
  });
});

describe("the chat list", () => {
  test("has a thread for a booked job in which nobody wrote, with nothing unread", async () => {
    const { owner, job } = await createBookedJob(system);
    await system.waitForTasks();

    expect((await owner.get("/v1/chats")).items).toMatchObject([
      {
        jobId: job.id,
        unreadCount: 0,
        lastMessage: { jobEvent: { type: "booked" } },
      },
    ]);
  });

  test("is paged with the most recently active thread first", async () => {
    const { owner, client, offer: firstOffer } = await createOffer(system);
    const { offer: secondOffer } = await createOffer(system, { owner });
    await sendMessage(system, owner, secondOffer, "Older");
    await system.advanceClock({ minutes: 1 });
    await sendMessage(system, client, firstOffer, "Newer");

    const firstPage = await owner.get("/v1/chats?limit=1");
    const secondPage = await owner.get(
      `/v1/chats?limit=1&cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { lastMessage: { text: "Newer" }, unreadCount: 1 },
      { lastMessage: { text: "Older" }, unreadCount: 0 },
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe("a read receipt", () => {
  async function createUnreadThread() {
    const { owner, client, offer } = await createOffer(system);
    const channelUrl = getChannelUrl(offer.id);
    const ownerSocket = await connectSocket(system, owner);
    const clientSocket = await connectSocket(system, client);
    for (const text of ["A", "B", "C"])
      await ownerSocket.sendMessage(channelUrl, text);

    return { owner, client, offer, channelUrl, ownerSocket, clientSocket };
  }

  test("reaches the sender's socket", async () => {
    const { client, channelUrl, ownerSocket, clientSocket } =
      await createUnreadThread();

    await clientSocket.markRead(channelUrl, 2);

    const { receipt } = await ownerSocket.waitForFrame("read_receipt");
    expect(receipt).toEqual({
      channelUrl,
      sequence: 2,
      readerId: client.id,
      readerSide: "client",
    });
  });

  test("leaves later messages unread", async () => {
    const { client, channelUrl, clientSocket } = await createUnreadThread();

    await clientSocket.markRead(channelUrl, 2);

    expect(await client.get("/v1/client/chats/unread-count")).toEqual({
      unreadCount: 1,
    });
  });

  test("neither passes the last message nor moves back", async () => {
    const { owner, offer, channelUrl, clientSocket } =
      await createUnreadThread();

    await clientSocket.markRead(channelUrl, 99);
    await clientSocket.markRead(channelUrl, 1);

    expect(await getThread(owner, offer)).toMatchObject({
      otherSideReadSequence: 3,
    });
  });
});
