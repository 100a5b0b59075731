import { describe, expect, test } from "vitest";
import { createClient, createOwner, signInUser } from "../factories/accounts";
import {
  confirmJob,
  createBookedJob,
  createMemberJob,
  createPaidJob,
  createStartedJob,
  moveJob,
  performJobAction,
  reassignJob,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { sendMessage } from "../factories/messages";
import {
  listNotifications,
  registerClientDevice,
  registerDevice,
} from "../factories/notifications";
import { createOwnJob, listUpcomingJobs } from "../factories/own-jobs";
import { requestPayment } from "../factories/payments";
import {
  createOffer,
  getJanuaryTime,
  postRequest,
} from "../factories/requests";
import { runTask } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

/** Adds a device for each side, which receives only what happens afterwards. */
async function addDevices(scenario) {
  return {
    ...scenario,
    ownerDevice: await registerDevice(system, scenario.owner),
    clientDevice: await registerClientDevice(system, scenario.client),
  };
}

async function createTeam() {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);

  return { owner, member, memberDevice: await registerDevice(system, member) };
}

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
    const { clientDevice } = await addDevices(await createOffer(system));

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

describe("job events", () => {
  test("each push names the kind of its recipient's account", async () => {
    const { ownerDevice, clientDevice } = await addDevices(
      await createBookedJob(system),
    );

    await system.setClock(getJanuaryTime("10:00", 10));

    expect(await ownerDevice.listPushes()).toMatchObject([
      { accountKind: "user" },
    ]);
    expect(await clientDevice.listPushes()).toMatchObject([
      { accountKind: "client" },
    ]);
  });

  test("a change of length alone notifies nobody", async () => {
    const { owner, job, clientDevice } = await addDevices(
      await createBookedJob(system),
    );

    await moveJob(owner, job, job.slotStart, { durationMinutes: 120 });

    expect(await clientDevice.listTitles()).toEqual([]);
  });

  test("the former assignee is told of a reassignment, without the client's details", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await reassignJob(owner, job, owner);

    expect(await listNotifications(system, member)).toMatchObject([
      {
        title: "Job given to someone else",
        body: expect.stringMatching(
          /^Leak repair · Mon, Jan 11, 10:00\sAM EST$/,
        ),
        path: "/calendar",
      },
    ]);
  });

  test("a payment that waits for the client's bank is pushed once, however often it is polled", async () => {
    const { owner, job, clientDevice } = await addDevices(
      await createStartedJob(system),
    );
    system.ports.paymentProvider.nextOutcome = "client_action";

    await requestPayment(system, owner, job);
    await system.advanceClock({ minutes: 1 });

    expect((await clientDevice.listTitles()).sort()).toEqual([
      "Confirm your payment with your bank",
      "Payment requested",
    ]);
  });

  test("a booking gives the client its time in the business's zone", async () => {
    const client = await createClient(system);
    const device = await registerClientDevice(system, client);
    await createBookedJob(system, { client });

    const [push] = await device.listPushes();
    expect(push.body).toMatch(
      /^Leaking sink trap · Rivera Plumbing · Mon, Jan 11, 10:00\sAM EST$/,
    );
  });

  test.each([
    ["depart", "Your professional is on the way"],
    ["cancel", "Your job was cancelled"],
  ])(
    "%s reaches the client and not the actor",
    async (action, expectedTitle) => {
      const { owner, job, ownerDevice, clientDevice } = await addDevices(
        await createBookedJob(system),
      );
      await performJobAction(owner, job, action);

      expect(await clientDevice.listTitles()).toEqual([expectedTitle]);
      expect(await ownerDevice.listTitles()).toEqual([]);
    },
  );

  test("a no-show reaches both sides", async () => {
    const { ownerDevice, clientDevice } = await addDevices(
      await createBookedJob(system),
    );
    await system.setClock(getJanuaryTime("10:31"));

    expect(await clientDevice.listTitles()).toEqual([
      "Your job was marked as a no-show",
    ]);
    expect(await ownerDevice.listTitles()).toEqual(["Job marked as a no-show"]);
  });

  test("a payment that is reported twice is pushed once", async () => {
    const { owner, job, ownerDevice } = await addDevices(
      await createStartedJob(system),
    );
    await owner.post(`/v1/jobs/${job.id}/complete`);
    await system.waitForTasks();
    const [charge] = system.ports.paymentProvider.charges.values();
    await system.ports.paymentProvider.sendEvent({
      type: "payment",
      attempt: charge.state,
    });

    expect(await ownerDevice.listPushes()).toMatchObject([
      { title: "Payment received", body: "Leaking sink trap · Maya · $180" },
    ]);
  });
});

describe("reminders", () => {
  async function passReminderTimes() {
    await system.setClock(getJanuaryTime("10:00", 10));
    await system.setClock(getJanuaryTime("22:00", 10));
    await system.setClock(getJanuaryTime("08:00"));
  }

  test("an unconfirmed job asks the client and warns the professional", async () => {
    const { ownerDevice, clientDevice } = await addDevices(
      await createBookedJob(system),
    );
    await passReminderTimes();

    expect(await clientDevice.listTitles()).toEqual([
      "Please confirm your appointment",
      "Your appointment starts soon",
    ]);
    expect(await ownerDevice.listTitles()).toEqual([
      "Job coming up",
      "Client hasn't confirmed",
      "Job starting soon",
    ]);
  });

  test("a client who has confirmed is not asked again", async () => {
    const { client, job, clientDevice } = await addDevices(
      await createBookedJob(system),
    );
    await confirmJob(client, job);
    await passReminderTimes();

    expect(await clientDevice.listTitles()).toEqual([
      "Your appointment is coming up",
      "Your appointment starts soon",
    ]);
  });

  test.each([
    ["moved", "move", { slotStart: getJanuaryTime("13:00") }],
    ["cancelled", "actions", { action: "cancel" }],
  ])(
    "a queued reminder is dropped once the job is %s",
    async (_change, route, body) => {
      const { owner, job, ownerDevice } = await addDevices(
        await createBookedJob(system),
      );
      const [{ id, revision }] = await system.query(
        "select id, revision from reservations",
      );
      await owner.post(`/v1/jobs/${job.id}/${route}`, body);

      await runTask(system, "notify_of_reminder", {
        eventId: crypto.randomUUID(),
        reservationId: id,
        revision,
        hoursBefore: 24,
      });

      expect(await ownerDevice.listTitles()).toEqual([]);
    },
  );
});

describe("messages", () => {
  test("a message reaches the other side and leads to its chat", async () => {
    const { client, offer, ownerDevice, clientDevice } = await addDevices(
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
    await createPaidJob(system),
  );

  await client.post(`/v1/client/jobs/${job.id}/ratings`, { stars: 4 });
  expect(await ownerDevice.listPushes()).toEqual([]);

  await owner.post(`/v1/jobs/${job.id}/ratings`, { stars: 5 });
  expect(await ownerDevice.listPushes()).toMatchObject([
    { title: "New review", body: "Leaking sink trap · Maya · 4 of 5 stars" },
  ]);
});

describe("a team member", () => {
  test("is told of their own job and of no other", async () => {
    const { owner, member, memberDevice } = await createTeam();
    await createBookedJob(system, { owner });
    const { job } = await createBookedJob(system, {
      owner,
      assigneeId: member.id,
    });

    expect(await memberDevice.listPushes()).toMatchObject([
      { title: "Job assigned to you", data: { path: `/jobs/${job.id}` } },
    ]);
  });

  test("loses the entries of a job that is reassigned", async () => {
    const { owner, member } = await createTeam();
    const { client, offer, job } = await createBookedJob(system, {
      owner,
      assigneeId: member.id,
    });
    await sendMessage(system, client, offer, "The gate code is 4271");
    expect(await listNotifications(system, member)).toHaveLength(2);

    await owner.post(`/v1/jobs/${job.id}/reassign`, { assigneeId: owner.id });

    expect(await listNotifications(system, member)).toMatchObject([
      { title: "Job given to someone else" },
    ]);
    expect(await member.get("/v1/notifications/unread-count")).toEqual({
      unreadCount: 1,
    });
  });

  test("is told nothing of a finished job after removal from the team", async () => {
    const { owner, member } = await createTeam();
    const { job } = await createPaidJob(system, {
      owner,
      assigneeId: member.id,
    });
    await owner.delete(`/v1/team/members/${member.id}`);
    const formerMember = await signInUser(system, member.email);
    const device = await registerDevice(system, formerMember);

    await owner.post(`/v1/jobs/${job.id}/payment/refund`);

    expect(await device.listPushes()).toEqual([]);
    expect(await listNotifications(system, formerMember)).toEqual([]);
  });

  test("who took over later jobs of a series is told once of its end", async () => {
    const { owner, job } = await createOwnJob(system, { intervalWeeks: 2 });
    const member = await createMember(system, owner);
    for (const laterJob of (await listUpcomingJobs(owner)).slice(-2))
      await reassignJob(owner, laterJob, member);
    const device = await registerDevice(system, member);

    await owner.post(`/v1/jobs/${job.id}/end-series`);

    expect(await device.listTitles()).toEqual(["Job no longer repeats"]);
  });

  test("is told once of a series and once of its end", async () => {
    const { owner, member, memberDevice } = await createTeam();
    const { job } = await createOwnJob(system, {
      owner,
      assigneeId: member.id,
      intervalWeeks: 1,
    });
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${job.id}/end-series`);

    expect(await memberDevice.listTitles()).toEqual([
      "Repeating job assigned to you",
      "Job no longer repeats",
    ]);
  });
});
