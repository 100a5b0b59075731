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
  addDevices,
  listNotifications,
  registerClientDevice,
  registerDevice,
} from "../factories/notifications";
import { createOwnJob, listUpcomingJobs } from "../factories/own-jobs";
import { requestPayment } from "../factories/payments";
import { getJanuaryTime } from "../factories/requests";
import { runTask } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function createTeam() {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);

  return { owner, member, memberDevice: await registerDevice(system, member) };
}

describe("job events", () => {
  test("each push names the kind of its recipient's account", async () => {
    const { ownerDevice, clientDevice } = await addDevices(
      system,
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
      system,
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
      system,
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
        system,
        await createBookedJob(system),
      );
      await performJobAction(owner, job, action);

      expect(await clientDevice.listTitles()).toEqual([expectedTitle]);
      expect(await ownerDevice.listTitles()).toEqual([]);
    },
  );

  test("a no-show reaches both sides", async () => {
    const { ownerDevice, clientDevice } = await addDevices(
      system,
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
      system,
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
      system,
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
      system,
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
        system,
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
