import { describe, expect, test } from "vitest";
import {
  confirmJob,
  createBookedJob,
  createMemberJob,
  getJob,
  listReservations,
  listTimelineTypes,
  moveJob,
  performJobAction,
} from "../factories/jobs";
import { createOwnJob } from "../factories/own-jobs";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const NO_SHOW_TIME = getJanuaryTime("10:30");

async function createNoShow() {
  const scenario = await createBookedJob(system);
  await system.setClock(NO_SHOW_TIME);

  return scenario;
}

/** Reads the client's record from a new offer. */
async function getNoShowCount({ owner, client }) {
  const { offer } = await createOffer(system, {
    owner,
    client,
    windowStart: getJanuaryTime("08:00", 18),
    windowEnd: getJanuaryTime("17:00", 18),
  });

  return offer.clientRecord.noShowCount;
}

function disputeNoShow({ client, job }) {
  return client.post(`/v1/client/jobs/${job.id}/dispute-no-show`);
}

test("a job is still booked 29 minutes after its start", async () => {
  const { owner, job } = await createBookedJob(system);

  await system.setClock(getJanuaryTime("10:29"));

  expect(await getJob(owner, job)).toMatchObject({ status: "booked" });
});

test("the deadline processor frees the slot 30 minutes after its start", async () => {
  const { job } = await createNoShow();

  expect(await listReservations(system, job)).toEqual([]);
});

test("an own-client job never becomes a no-show by itself", async () => {
  const { owner, job } = await createOwnJob(system);

  await system.setClock(getJanuaryTime("10:00", 12));

  expect(await getJob(owner, job)).toMatchObject({ status: "booked" });
});

test("a job on the way becomes a no-show only when nobody home is reported", async () => {
  const { owner, job } = await createBookedJob(system);
  await performJobAction(owner, job, "depart");
  await system.setClock(NO_SHOW_TIME);
  expect(await getJob(owner, job)).toMatchObject({ status: "en_route" });

  expect(
    await performJobAction(owner, job, "report_nobody_home"),
  ).toMatchObject({
    status: "no_show",
    noShowMark: "counted",
  });
});

describe("past the deadline, before the deadline processor has run", () => {
  async function createOverdueJob() {
    const scenario = await createBookedJob(system);
    system.ports.clock.setNow(new Date(NO_SHOW_TIME));

    return scenario;
  }

  test("the job is listed under Done", async () => {
    const { owner } = await createOverdueJob();

    expect(await owner.get("/v1/jobs?segment=done")).toMatchObject({
      items: [{ status: "no_show" }],
    });
  });

  test("the client reads it as a no-show", async () => {
    const { client, job } = await createOverdueJob();

    expect(await client.get(`/v1/client/jobs/${job.id}`)).toMatchObject({
      status: "no_show",
    });
  });

  test.each([
    ["starting", ({ owner, job }) => performJobAction(owner, job, "start")],
    [
      "moving",
      ({ owner, job }) => moveJob(owner, job, getJanuaryTime("14:00")),
    ],
    [
      "the client's cancellation",
      ({ client, job }) => client.post(`/v1/client/jobs/${job.id}/cancel`),
    ],
  ])("%s is rejected", async (_name, sendCommand) => {
    await expect(sendCommand(await createOverdueJob())).rejects.toMatchObject({
      message: "This job has been marked as a no-show.",
    });
  });

  test("concurrent workers and readers record one no-show", async () => {
    const { owner, job } = await createOverdueJob();

    await Promise.all([
      system.server.processDeadlines(),
      system.server.processDeadlines(),
      getJob(owner, job),
    ]);

    expect(await listTimelineTypes(owner, job)).toEqual(["booked", "no_show"]);
  });
});

describe("the client's record", () => {
  test("counts a no-show inside their window", async () => {
    expect(await getNoShowCount(await createNoShow())).toBe(1);
  });

  test("omits a no-show outside their window that they never confirmed", async () => {
    const scenario = await createBookedJob(system);
    await moveJob(scenario.owner, scenario.job, getJanuaryTime("08:00"));

    await system.setClock(NO_SHOW_TIME);

    expect(await getNoShowCount(scenario)).toBe(0);
  });

  test("counts a no-show outside their window that they confirmed", async () => {
    const scenario = await createBookedJob(system);
    const { owner, client, job } = scenario;
    const movedJob = await moveJob(owner, job, getJanuaryTime("08:00"));
    await confirmJob(client, movedJob);

    await system.setClock(NO_SHOW_TIME);

    expect(await getNoShowCount(scenario)).toBe(1);
  });

  test("omits a disputed no-show", async () => {
    const scenario = await createNoShow();

    await disputeNoShow(scenario);

    expect(await getNoShowCount(scenario)).toBe(0);
  });
});

describe("a dispute", () => {
  test("e-mails support once, however often it is sent", async () => {
    const scenario = await createNoShow();

    await disputeNoShow(scenario);
    await disputeNoShow(scenario);
    await system.waitForTasks();

    expect(
      system.ports.mailer.listMessages(system.settings.supportEmail),
    ).toHaveLength(1);
  });

  test("is rejected for a job that is not a no-show", async () => {
    await expect(
      disputeNoShow(await createBookedJob(system)),
    ).rejects.toMatchObject({ code: "job_action_not_allowed" });
  });
});

describe("a correction", () => {
  test.each([
    ["correct_to_worked", { status: "in_progress", noShowMark: null }],
    [
      "correct_to_absent",
      { status: "cancelled", cancelledBy: "pro", noShowMark: null },
    ],
  ])("by %s within 48 hours gives %j", async (action, expectedJob) => {
    const { owner, job } = await createNoShow();
    await system.advanceClock({ hours: 47, minutes: 59 });

    expect(await performJobAction(owner, job, action)).toMatchObject(
      expectedJob,
    );
  });

  test("to worked takes no slot", async () => {
    const { owner, job } = await createNoShow();

    await performJobAction(owner, job, "correct_to_worked");

    expect(await listReservations(system, job)).toEqual([]);
  });

  test("to worked gives the job to the owner once its assignee has been removed", async () => {
    const { owner, member, job } = await createMemberJob(system);
    await system.setClock(NO_SHOW_TIME);
    await owner.delete(`/v1/team/members/${member.id}`);

    expect(
      await performJobAction(owner, job, "correct_to_worked"),
    ).toMatchObject({ status: "in_progress", assigneeId: owner.id });
  });

  test("is rejected after 48 hours", async () => {
    const { owner, job } = await createNoShow();
    await system.advanceClock({ hours: 48 });

    await expect(
      performJobAction(owner, job, "correct_to_worked"),
    ).rejects.toMatchObject({ code: "job_action_not_allowed" });
  });
});
