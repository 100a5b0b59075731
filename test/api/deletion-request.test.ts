import { describe, expect, test } from "vitest";
import { createClient, createOwner, signInUser } from "../factories/accounts";
import { listEmailSubjects } from "../factories/client-emails";
import { deleteClient, deleteUser } from "../factories/deletion";
import {
  createBookedJob,
  createMemberJob,
  createPaidJob,
  createStartedJob,
  getJob,
  performJobAction,
  reassignJob,
} from "../factories/jobs";
import { createMember, sendInvitation } from "../factories/members";
import {
  listNotifications,
  registerClientDevice,
  registerDevice,
} from "../factories/notifications";
import { createOwnJob, listUpcomingJobs } from "../factories/own-jobs";
import { createBilledJob, requestPayment } from "../factories/payments";
import { createOffer, getJanuaryTime, listOffers } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";
import { START_TIME } from "../harness/start-time";

const system = setUpSystem();

function getClientJob(client, job) {
  return client.get(`/v1/client/jobs/${job.id}`);
}

describe("any account", () => {
  test("gets an open request", async () => {
    const user = await signInUser(system);

    expect(await deleteUser(user)).toEqual({
      id: expect.any(String),
      userId: user.id,
      requestedAt: START_TIME,
      status: "open",
    });
  });

  test("loses its other sessions, sockets and devices at once", async () => {
    const owner = await createOwner(system);
    const otherSession = await signInUser(system, owner.email);
    const socket = await connectSocket(system, otherSession);
    await registerDevice(system, otherSession);

    await deleteUser(owner);

    await socket.waitForClose();
    await expect(otherSession.get("/v1/me")).rejects.toMatchObject({
      status: 401,
    });
    expect(await system.query("select from devices")).toEqual([]);
  });

  test("is refused at sign-in, unlike the client with the same address", async () => {
    const user = await signInUser(system);

    await deleteUser(user);

    await expect(signInUser(system, user.email)).rejects.toMatchObject({
      code: "account_deleted",
    });
    await expect(createClient(system, user)).resolves.toHaveProperty("token");
  });
});

describe("an owner", () => {
  test("is first told what would end", async () => {
    const { owner } = await createMemberJob(system);
    await createStartedJob(system, { owner });
    await createBilledJob(system, {
      owner,
      outcome: "fail",
      slotStart: getJanuaryTime("12:00"),
    });
    await createOffer(system, { owner });
    await sendInvitation(system, owner);

    expect(await owner.get("/v1/me/deletion-preview")).toEqual({
      businessClosure: {
        pendingOfferCount: 1,
        cancelledJobCount: 1,
        unbilledJobCount: 1,
        seriesCount: 0,
        memberCount: 1,
        invitationCount: 1,
        unpaidCents: 18000,
      },
      teamRemoval: null,
    });
  });

  test("with a job tomorrow is disabled at once, the job is cancelled and its client told", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await system.setClock(getJanuaryTime("09:00", 10));
    const device = await registerClientDevice(system, client);

    await deleteUser(owner);

    await expect(owner.get("/v1/me")).rejects.toMatchObject({ status: 401 });
    expect(await getClientJob(client, job)).toMatchObject({
      status: "cancelled",
      cancelledBy: "pro",
    });
    expect(await device.listTitles()).toEqual(["Your job was cancelled"]);
  });

  test.each(["depart", "start"])(
    "leaves no job open after %s",
    async (action) => {
      const { owner, client, job } = await createBookedJob(system);
      await performJobAction(owner, job, action);

      await deleteUser(owner);

      expect(await getClientJob(client, job)).toMatchObject({
        status: "cancelled",
      });
    },
  );

  test("takes the profile and the calendar feed offline", async () => {
    const owner = await createOwner(system);
    const feed = await owner.post("/v1/me/calendar-feed");

    await deleteUser(owner);

    expect(
      await fetch(`${system.url}/pros/${owner.business.slug}`),
    ).toHaveProperty("status", 404);
    expect(await fetch(feed.url)).toHaveProperty("status", 404);
  });

  test("ends pending offers, and a client with none left is told", async () => {
    const { owner, client } = await createOffer(system);
    const device = await registerClientDevice(system, client);

    await deleteUser(owner);

    expect(await device.listTitles()).toEqual([
      "No professional has taken your job",
    ]);
  });

  test("ends a series with one e-mail to its client", async () => {
    const { owner, contact } = await createOwnJob(system, { intervalWeeks: 1 });
    await system.waitForTasks();

    await deleteUser(owner);
    await system.advanceClock({ minutes: 1 });

    const [, ...laterSubjects] = await listEmailSubjects(system, contact);
    expect(laterSubjects).toEqual([
      expect.stringContaining("No longer repeating"),
    ]);
    expect(await system.query("select distinct status from jobs")).toEqual([
      { status: "cancelled" },
    ]);
  });

  test("releases members without deleting them", async () => {
    const { owner, member } = await createMemberJob(system);

    await deleteUser(owner);
    await system.advanceClock({ days: 30 });

    const formerMember = await signInUser(system, member.email);
    expect(await formerMember.get("/v1/me")).toMatchObject({
      user: { id: member.id, displayName: "Sam Okafor" },
      business: null,
    });
  });

  test("withdraws invitations", async () => {
    const owner = await createOwner(system);
    await sendInvitation(system, owner);

    await deleteUser(owner);

    expect(await system.query("select from invitations")).toEqual([]);
  });

  test("is still paid by a payment that was pending", async () => {
    const { owner, client, job } = await createBilledJob(system, {
      outcome: "client_action",
    });
    const [attempt] = await system.query("select id from payment_attempts");

    await deleteUser(owner);
    await system.ports.paymentProvider.completeClientAction(attempt.id);
    await system.advanceClock({ minutes: 1 });

    expect(await getClientJob(client, job)).toMatchObject({ status: "paid" });
  });

  test("can still be paid with a new card on day 26", async () => {
    const { owner, client, job } = await createBilledJob(system, {
      outcome: "fail",
    });
    await deleteUser(owner);
    await system.advanceClock({ days: 26 });

    system.ports.paymentProvider.nextOutcome = "succeed";
    await client.post(`/v1/client/jobs/${job.id}/pay`, {
      cardToken: "tok_new",
    });
    await system.waitForTasks();

    expect(await getClientJob(client, job)).toMatchObject({ status: "paid" });
  });
});

describe("a member", () => {
  test("is first told only of their own open jobs", async () => {
    const { owner, member } = await createMemberJob(system);
    await createBookedJob(system, { owner });

    expect(await member.get("/v1/me/deletion-preview")).toEqual({
      businessClosure: null,
      teamRemoval: { openJobCount: 1 },
    });
  });

  test("leaves the team, and their job goes to the owner", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await deleteUser(member);

    expect(await owner.get("/v1/team")).toMatchObject({ members: [] });
    expect(await getJob(owner, job)).toMatchObject({
      status: "booked",
      assigneeId: owner.id,
    });
  });
});

describe("a client", () => {
  test("is refused at sign-in", async () => {
    const client = await createClient(system);

    await deleteClient(client);

    await expect(createClient(system, client)).rejects.toMatchObject({
      code: "account_deleted",
    });
  });

  test("withdraws open requests", async () => {
    const { owner, client } = await createOffer(system);

    await deleteClient(client);

    expect(await listOffers(owner)).toEqual([]);
  });

  test("cancels booked jobs, and the business is told", async () => {
    const { owner, client, job } = await createBookedJob(system);

    await deleteClient(client);

    expect(await getJob(owner, job)).toMatchObject({
      status: "cancelled",
      cancelledBy: "client",
    });
    expect(await listNotifications(system, owner)).toContainEqual(
      expect.objectContaining({ title: "Client cancelled" }),
    );
  });

  test("is still charged for a job that was in progress", async () => {
    const { owner, client, job } = await createStartedJob(system);

    await deleteClient(client);

    expect(await requestPayment(system, owner, job)).toMatchObject({
      payment: { status: "succeeded" },
    });
  });
});

describe("a client for whom a business has booked a series", () => {
  async function createClientSeries() {
    const { owner, client, job } = await createPaidJob(system);
    const contact = { id: job.contactId };
    await createOwnJob(system, { owner, contact, intervalWeeks: 4 });

    return { owner, client, jobs: await listUpcomingJobs(owner) };
  }

  test("leaves only its next job in Done, as cancelled", async () => {
    const { owner, client, jobs } = await createClientSeries();

    await deleteClient(client);

    const { items } = await owner.get("/v1/jobs?segment=done");
    expect(items.filter((job) => job.seriesId)).toMatchObject([
      { id: jobs[0].id, status: "cancelled" },
    ]);
  });

  test("causes one push to the owner and one to each assignee", async () => {
    const { owner, client, jobs } = await createClientSeries();
    const member = await createMember(system, owner);
    await reassignJob(owner, jobs.at(-1), member);
    const ownerDevice = await registerDevice(system, owner);
    const memberDevice = await registerDevice(system, member);

    await deleteClient(client);

    const expectedTitles = ["Client cancelled a repeating job"];
    expect(await ownerDevice.listTitles()).toEqual(expectedTitles);
    expect(await memberDevice.listTitles()).toEqual(expectedTitles);
  });

  test("causes one push for the remaining jobs of a series that has ended", async () => {
    const { owner, client, jobs } = await createClientSeries();
    await owner.post(`/v1/jobs/${jobs.at(-1).id}/end-series`);
    await system.advanceClock({ minutes: 1 });
    const device = await registerDevice(system, owner);

    await deleteClient(client);

    expect(await device.listPushes()).toHaveLength(1);
  });
});
