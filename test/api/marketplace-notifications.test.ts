import { describe, expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createBookedJob, createPaidJob } from "../factories/jobs";
import { sendMessage } from "../factories/messages";
import {
  addDevices,
  listNotifications,
  registerClientDevice,
  registerDevice,
} from "../factories/notifications";
import {
  createOffer,
  getJanuaryTime,
  postRequest,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

describe("offers", () => {
  test("the owner gets the issue and the quote, and not the address", async () => {
    const owner = await createOwner(system);
    const device = await registerDevice(system, owner);
    const { offer } = await createOffer(system, { owner });

    expect(await device.listPushes()).toMatchObject([
      {
        title: "New job offer",
        body: "Leaking sink trap · $150–$200",
        data: { kind: "offer", path: `/offers/${offer.id}` },
      },
    ]);
  });

  test("the quote of a business that adds tax says so", async () => {
    const owner = await createOwner(system, { taxRatePpm: 88750 });
    const device = await registerDevice(system, owner);
    await createOffer(system, { owner });

    expect(await device.listPushes()).toMatchObject([
      { body: "Leaking sink trap · $150–$200 plus tax" },
    ]);
  });

  test("a client whose request is still open is told to withdraw it before posting again", async () => {
    const { clientDevice } = await addDevices(
      system,
      await createOffer(system),
    );

    await system.advanceClock({ hours: 24 });

    const [push] = await clientDevice.listPushes();
    expect(push.body).toMatch(
      /It stays open until Mon, Jan 11, 5:00\sPM EST\. To try other times, withdraw it and post again\.$/,
    );
  });

  test("the client is told when a request that reached nobody expires", async () => {
    const client = await createClient(system);
    const device = await registerClientDevice(system, client);
    await postRequest(system, client);

    await system.setClock(getJanuaryTime("17:00"));

    expect(await device.listPushes()).toMatchObject([
      {
        body: "Leaking sink trap · Post it again with other times to reach more businesses.",
      },
    ]);
  });

  test("the client is told when no offer is left", async () => {
    const { owner, offer, clientDevice } = await addDevices(
      system,
      await createOffer(system),
    );
    await owner.post(`/v1/offers/${offer.id}/decline`, {
      declineReason: "Too busy",
    });

    expect(await clientDevice.listTitles()).toEqual([
      "No professional has taken your job",
    ]);
  });
});

describe("messages", () => {
  test("a message reaches the other side and leads to its chat", async () => {
    const { client, offer, ownerDevice, clientDevice } = await addDevices(
      system,
      await createBookedJob(system),
    );
    await sendMessage(system, client, offer, "Use the side door");

    expect(await ownerDevice.listPushes()).toMatchObject([
      {
        title: "Maya",
        body: "Use the side door",
        data: { path: `/chat/offer-${offer.id}` },
      },
    ]);
    expect(await clientDevice.listPushes()).toEqual([]);
  });

  test("each message is pushed, and only the latest is listed", async () => {
    const { owner, client, offer, ownerDevice } = await addDevices(
      system,
      await createBookedJob(system),
    );
    for (const text of ["A", "B", "C"])
      await sendMessage(system, client, offer, text);

    const notifications = await listNotifications(system, owner);
    expect(
      notifications.filter(({ kind }) => kind === "message"),
    ).toMatchObject([{ body: "C" }]);
    expect(await ownerDevice.listPushes()).toHaveLength(3);
  });

  test("a long message is shortened", async () => {
    const { client, offer, ownerDevice } = await addDevices(
      system,
      await createBookedJob(system),
    );
    await sendMessage(system, client, offer, "水".repeat(2000));

    expect(await ownerDevice.listPushes()).toMatchObject([
      { body: `${"水".repeat(199)}…` },
    ]);
  });
});

test("a rating is pushed only once it is revealed", async () => {
  const { owner, client, job, ownerDevice } = await addDevices(
    system,
    await createPaidJob(system),
  );

  await client.post(`/v1/client/jobs/${job.id}/ratings`, { stars: 4 });
  expect(await ownerDevice.listPushes()).toEqual([]);

  await owner.post(`/v1/jobs/${job.id}/ratings`, { stars: 5 });
  expect(await ownerDevice.listPushes()).toMatchObject([
    { title: "New review", body: "Leaking sink trap · Maya · 4 of 5 stars" },
  ]);
});
