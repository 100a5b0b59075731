import { getChannelUrl } from "@doorstep/contract/channel-url";
import { describe, expect, test } from "vitest";
import { createClient, createOwner, signInUser } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { deleteUser } from "../factories/deletion";
import {
  createBookedJob,
  createPaidJob,
  performJobAction,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { sendMessage } from "../factories/messages";
import { rateBusiness, rateClient } from "../factories/ratings";
import {
  createOffer,
  getJanuaryTime,
  postRequest,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";

const system = setUpSystem();

/** Events are delivered in commit order, so once a new change has arrived, every earlier one has been sent. */
async function waitForDelivery() {
  await system.waitForTasks();
  const sentinelUser = await signInUser(system);
  const socket = await connectSocket(system, sentinelUser);
  await sentinelUser.patch("/v1/me", { displayName: "Sentinel" });
  await socket.waitForChange("account", sentinelUser.id);
}

/** Runs `action`, and returns the names of the accounts whose sockets got a frame with the id of the record that it returns. */
async function listRecipients(accountsByName, action) {
  await waitForDelivery();
  const names = Object.keys(accountsByName);
  const sockets = await Promise.all(
    names.map((name) => connectSocket(system, accountsByName[name])),
  );

  const { id } = await action();
  await waitForDelivery();
  await Promise.all(sockets.map((socket) => socket.waitForPong()));

  return names.filter((_name, index) =>
    JSON.stringify(sockets[index].frames).includes(id),
  );
}

async function createAssignedJob() {
  const owner = await createOwner(system);
  const assignee = await createMember(system, owner);

  return {
    assignee,
    ...(await createBookedJob(system, { owner, assigneeId: assignee.id })),
  };
}

async function createUnrelatedAccounts(owner) {
  return {
    otherMember: await createMember(system, owner),
    otherOwner: await createOwner(system, { trades: ["roofing"], prices: [] }),
    otherClient: await createClient(system),
  };
}

describe("recipients", () => {
  test("a new request reaches its client and the owners who got an offer", async () => {
    const owner = await createOwner(system);
    const client = await createClient(system);

    const recipients = await listRecipients(
      { owner, client, ...(await createUnrelatedAccounts(owner)) },
      () => postRequest(system, client),
    );

    expect(recipients).toEqual(["owner", "client"]);
  });

  test("a business is told when another one takes the job", async () => {
    const otherOwner = await createOwner(system, { name: "Hudson Pipeworks" });
    const { owner, offer, request } = await createOffer(system);

    const recipients = await listRecipients({ otherOwner }, async () => {
      await owner.post(`/v1/offers/${offer.id}/accept`, {
        slotStart: getJanuaryTime("10:00"),
      });

      return request;
    });

    expect(recipients).toEqual(["otherOwner"]);
  });

  test.each([
    [
      "a job's change",
      ({ assignee, job }) => performJobAction(assignee, job, "depart"),
    ],
    [
      "a message",
      ({ client, offer }) => sendMessage(system, client, offer, "Hello"),
    ],
  ])(
    "%s reaches the owner, the assignee and the client",
    async (_name, action) => {
      const scenario = await createAssignedJob();
      const { owner, assignee, client } = scenario;

      const recipients = await listRecipients(
        { owner, assignee, client, ...(await createUnrelatedAccounts(owner)) },
        () => action(scenario),
      );

      expect(recipients).toEqual(["owner", "assignee", "client"]);
    },
  );

  test("a business's change reaches its team", async () => {
    const owner = await createOwner(system);

    const recipients = await listRecipients(
      { owner, ...(await createUnrelatedAccounts(owner)) },
      async () => {
        await owner.patch("/v1/business", { bio: "Family run" });

        return owner.business;
      },
    );

    expect(recipients).toEqual(["owner", "otherMember"]);
  });
});

describe("lost access", () => {
  test("signing out closes that device's socket and no other", async () => {
    const phone = await signInUser(system);
    const tablet = await signInUser(system, phone.email);
    const phoneSocket = await connectSocket(system, phone);
    const tabletSocket = await connectSocket(system, tablet);

    await phone.post("/v1/auth/sign-out");

    expect(await phoneSocket.waitForClose()).toBe(1008);
    expect(await tabletSocket.waitForPong()).toEqual({ type: "pong" });
  });

  test("an expired session gets no further event", async () => {
    const { owner, client, offer } = await createBookedJob(system);
    await waitForDelivery();
    const ownerSocket = await connectSocket(system, owner);
    await system.advanceClock({ days: 90 });

    await sendMessage(
      system,
      await createClient(system, { email: client.email }),
      offer,
      "Hello",
    );

    expect(await ownerSocket.waitForFrame("error")).toMatchObject({
      code: "unauthenticated",
    });
    expect(ownerSocket.getFrames("message")).toEqual([]);
  });

  test("removal from the team closes the member's socket", async () => {
    const { owner, assignee } = await createAssignedJob();
    const socket = await connectSocket(system, assignee);

    await owner.delete(`/v1/team/members/${assignee.id}`);

    expect(await socket.waitForClose()).toBe(1008);
  });

  test("reassignment ends the former assignee's chat on a socket that stays open", async () => {
    const { owner, assignee, client, offer, job } = await createAssignedJob();
    await sendMessage(system, client, offer, "Before");
    await waitForDelivery();
    const socket = await connectSocket(system, assignee);

    await owner.post(`/v1/jobs/${job.id}/reassign`, { assigneeId: owner.id });
    await sendMessage(system, client, offer, "After");
    await waitForDelivery();

    await expect(
      socket.sendMessage(getChannelUrl(offer.id), "Hi"),
    ).rejects.toMatchObject({ code: "access_denied" });
    expect(socket.getFrames("message")).toEqual([]);
    expect(await assignee.get("/v1/chats/unread-count")).toEqual({
      unreadCount: 0,
    });
  });
});

describe("after the server loses its listening connection", () => {
  function terminateListener() {
    return system.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and application_name = 'doorstep_changes'`,
    );
  }

  test("sockets are told to resync, and events resume", async () => {
    const { owner, client, offer } = await createOffer(system);
    const socket = await connectSocket(system, owner);

    await terminateListener();
    await socket.waitForFrame("resync");
    await sendMessage(system, client, offer, "Hello");

    expect(await socket.waitForFrame("message")).toMatchObject({
      message: { text: "Hello" },
    });
  });

  test("a sign-out during the gap still closes the socket", async () => {
    const user = await signInUser(system);
    const socket = await connectSocket(system, user);

    await terminateListener();
    await user.post("/v1/auth/sign-out");

    expect(await socket.waitForClose()).toBe(1008);
  });
});

test.each([
  ["client", "owner", rateBusiness],
  ["owner", "client", rateClient],
])(
  "a hidden rating by the %s sends the %s no live event",
  async (raterRole, ratedRole, submitRating) => {
    const scenario = await createPaidJob(system);
    await waitForDelivery();
    const socket = await connectSocket(system, scenario[ratedRole]);

    await submitRating(scenario[raterRole], scenario.job);
    await waitForDelivery();
    await socket.waitForPong();

    expect(socket.frames).toEqual([{ type: "ready" }, { type: "pong" }]);
  },
);

test("erasing a sender's messages reports the thread's offer to the client", async () => {
  const { owner, client, offer } = await createOffer(system);
  await sendMessage(system, owner, offer, "Which floor?");
  await deleteUser(owner);

  const recipients = await listRecipients({ client }, async () => {
    await system.advanceClock({ days: 30 });

    return offer;
  });

  expect(recipients).toEqual(["client"]);
});

test("a change to the client list reaches the owner's other devices", async () => {
  const owner = await createOwner(system);
  const { business } = await owner.get("/v1/me");

  const recipients = await listRecipients({ owner }, async () => {
    await createContact(owner);

    return business;
  });

  expect(recipients).toEqual(["owner"]);
});
