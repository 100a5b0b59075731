import { describe, expect, test } from "vitest";
import {
  confirmJob,
  createBookedJob,
  createMemberJob,
  createStartedJob,
  getJob,
  listTimelineTypes,
  moveJob,
  performJobAction,
  reassignJob,
  saveVisit,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

// Relative to the default slot, Monday 11 January at 10:00.
const DAY_BEFORE = getJanuaryTime("10:00", 10);
const TWELVE_HOURS_BEFORE = getJanuaryTime("22:00", 10);
const TWO_HOURS_BEFORE = getJanuaryTime("08:00");

async function stepClockThrough(...times) {
  for (const time of times) await system.setClock(time);
}

/** Returns the times at which `account` was reminded, earliest first. */
async function listReminderTimes(account, path = "/v1/client/notifications") {
  const { items } = await account.get(path);

  return items
    .filter((notification) => notification.kind === "reminder")
    .map((notification) => notification.createdAt)
    .sort();
}

async function runWorkersConcurrently(time) {
  system.ports.clock.setNow(new Date(time));
  await Promise.all(
    Array.from({ length: 4 }, () => system.server.processDeadlines()),
  );
  await system.waitForTasks();
}

describe("reminders", () => {
  test("are sent once at 24 hours and once at 2 hours", async () => {
    const { client } = await createBookedJob(system);

    await stepClockThrough(
      getJanuaryTime("09:59", 10),
      DAY_BEFORE,
      getJanuaryTime("10:01", 10),
      TWO_HOURS_BEFORE,
      getJanuaryTime("08:01"),
    );

    expect(await listReminderTimes(client)).toEqual([
      DAY_BEFORE,
      TWO_HOURS_BEFORE,
    ]);
  });

  test("set reminderSent", async () => {
    const { owner, job } = await createBookedJob(system);
    expect(job.reminderSent).toBe(false);

    await system.setClock(DAY_BEFORE);

    expect(await getJob(owner, job)).toMatchObject({ reminderSent: true });
  });

  test("are sent once by concurrent workers", async () => {
    const { client } = await createBookedJob(system);

    await runWorkersConcurrently(DAY_BEFORE);

    expect(await listReminderTimes(client)).toEqual([DAY_BEFORE]);
  });

  test("skip the one whose time had passed at booking", async () => {
    await system.setClock(getJanuaryTime("11:00", 10));
    const { client } = await createBookedJob(system);

    await stepClockThrough(TWELVE_HOURS_BEFORE, TWO_HOURS_BEFORE);

    expect(await listReminderTimes(client)).toEqual([TWO_HOURS_BEFORE]);
  });

  test("after downtime that spans both, only one is sent", async () => {
    const { client } = await createBookedJob(system);

    await stepClockThrough(getJanuaryTime("09:00"), getJanuaryTime("09:01"));

    expect(await listReminderTimes(client)).toEqual([getJanuaryTime("09:00")]);
  });

  test("after downtime that lasts until the slot, none is sent", async () => {
    const { owner, job } = await createBookedJob(system);

    await system.setClock(getJanuaryTime("10:00"));

    expect(await getJob(owner, job)).toMatchObject({ reminderSent: false });
  });

  test("start afresh after a move", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await system.setClock(DAY_BEFORE);

    await moveJob(owner, job, getJanuaryTime("14:00", 12));
    await stepClockThrough(TWO_HOURS_BEFORE, getJanuaryTime("14:00"));

    expect(await listReminderTimes(client)).toEqual([
      DAY_BEFORE,
      getJanuaryTime("14:00"),
    ]);
  });

  test("are not repeated after a reassignment", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await system.setClock(DAY_BEFORE);

    await reassignJob(owner, job, await createMember(system, owner));
    await system.advanceClock({ minutes: 1 });

    expect(await listReminderTimes(client)).toEqual([DAY_BEFORE]);
  });

  test("of a job in progress are sent for its further visits only", async () => {
    const { owner, client, job } = await createStartedJob(system);
    await saveVisit(owner, job, getJanuaryTime("14:00", 12));
    const expectedTimes = [
      getJanuaryTime("14:00"),
      getJanuaryTime("12:00", 12),
    ];

    await stepClockThrough(DAY_BEFORE, TWO_HOURS_BEFORE, ...expectedTimes);

    expect(await listReminderTimes(client)).toEqual(expectedTimes);
  });

  test("are sent for an own-client job", async () => {
    const { owner } = await createOwnJob(system);

    await stepClockThrough(DAY_BEFORE, TWO_HOURS_BEFORE);

    expect(await listReminderTimes(owner, "/v1/notifications")).toEqual([
      DAY_BEFORE,
      TWO_HOURS_BEFORE,
    ]);
  });
});

test("a job on 12 January that is cancelled on the 10th causes no reminder, warning or no-show", async () => {
  const { owner, client, job } = await createBookedJob(system, {
    slotStart: getJanuaryTime("10:00", 12),
  });
  await system.setClock(getJanuaryTime("12:00", 10));
  await performJobAction(owner, job, "cancel");

  await stepClockThrough(
    getJanuaryTime("10:00"),
    getJanuaryTime("22:00"),
    getJanuaryTime("08:00", 12),
    getJanuaryTime("10:31", 12),
  );

  expect(await listReminderTimes(client)).toEqual([]);
  expect(await listReminderTimes(owner, "/v1/notifications")).toEqual([]);
  expect(await listTimelineTypes(owner, job)).toEqual([
    "booked",
    "cancelled_by_pro",
  ]);
});

describe("confirmation", () => {
  test("is missed from 12 hours before the slot, and the job stays booked", async () => {
    const { owner, job } = await createBookedJob(system);
    await system.setClock(getJanuaryTime("21:59", 10));
    expect(await getJob(owner, job)).toMatchObject({ confirmation: "pending" });

    await system.setClock(TWELVE_HOURS_BEFORE);

    expect(await getJob(owner, job)).toMatchObject({
      confirmation: "missed",
      status: "booked",
    });
  });

  test("is recorded as missed once by concurrent workers", async () => {
    const { owner, job } = await createBookedJob(system);
    await system.setClock(DAY_BEFORE);

    await runWorkersConcurrently(TWELVE_HOURS_BEFORE);

    expect(await listTimelineTypes(owner, job)).toEqual([
      "booked",
      "confirmation_missed",
    ]);
  });

  test("by the client prevents the warning", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await confirmJob(client, job);

    await system.setClock(TWELVE_HOURS_BEFORE);

    expect(await getJob(owner, job)).toMatchObject({
      confirmation: "confirmed",
    });
  });

  test("that is repeated is recorded once", async () => {
    const { owner, client, job } = await createBookedJob(system);

    await confirmJob(client, job);
    await confirmJob(client, job);

    expect(await listTimelineTypes(owner, job)).toEqual([
      "booked",
      "confirmed",
    ]);
  });

  test("that comes late clears the warning", async () => {
    const { client, job } = await createBookedJob(system);
    await system.setClock(TWELVE_HOURS_BEFORE);

    expect(await confirmJob(client, job)).toMatchObject({
      confirmation: "confirmed",
    });
  });

  test("of a time from which the job has moved is refused", async () => {
    const { owner, client, job } = await createBookedJob(system);

    await moveJob(owner, job, getJanuaryTime("14:00", 12));

    await expect(confirmJob(client, job)).rejects.toMatchObject({
      code: "job_moved",
    });
  });

  test("is assumed for a job booked under 24 hours ahead", async () => {
    await system.setClock(getJanuaryTime("10:01", 10));
    const { owner, job } = await createBookedJob(system);

    await system.setClock(TWELVE_HOURS_BEFORE);

    expect(await getJob(owner, job)).toMatchObject({ confirmation: "assumed" });
  });

  test("is not required for an own-client job", async () => {
    const { owner, job } = await createOwnJob(system);

    await system.setClock(TWELVE_HOURS_BEFORE);

    expect(await getJob(owner, job)).toMatchObject({
      confirmation: "not_required",
    });
  });

  test("starts afresh after a move", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await system.setClock(DAY_BEFORE);
    await confirmJob(client, job);

    expect(
      await moveJob(owner, job, getJanuaryTime("14:00", 12)),
    ).toMatchObject({
      confirmation: "pending",
      reminderSent: false,
    });
  });

  test("survives a change of length alone", async () => {
    const { owner, client, job } = await createBookedJob(system);
    await confirmJob(client, job);

    expect(
      await moveJob(owner, job, job.slotStart, { durationMinutes: 120 }),
    ).toMatchObject({
      confirmation: "confirmed",
      slotEnd: getJanuaryTime("12:00"),
    });
  });
});

describe("a job that regains its slot under 24 hours ahead", () => {
  /** Takes a job's slot at `lostAt`, by removing its assignee while the owner is busy. The owner is then free, 20 hours ahead. */
  async function createJobWithoutSlot(lostAt) {
    const { owner, member, job } = await createMemberJob(system);
    const { job: conflictingJob } = await createOwnJob(system, { owner });
    await system.setClock(lostAt);
    await owner.delete(`/v1/team/members/${member.id}`);
    await performJobAction(owner, conflictingJob, "cancel");
    await system.setClock(getJanuaryTime("14:00", 10));

    return { owner, job };
  }

  test.each([
    ["a reassignment", (owner, job) => reassignJob(owner, job, owner)],
    ["a move", (owner, job) => moveJob(owner, job, job.slotStart)],
  ])(
    "by %s needs no confirmation from a client who was never asked",
    async (_change, regainSlot) => {
      const { owner, job } = await createJobWithoutSlot(
        getJanuaryTime("09:00", 10),
      );

      expect(await regainSlot(owner, job)).toMatchObject({
        confirmation: "assumed",
      });
    },
  );

  test("still awaits a client who was asked", async () => {
    const { owner, job } = await createJobWithoutSlot(DAY_BEFORE);

    expect(await reassignJob(owner, job, owner)).toMatchObject({
      confirmation: "pending",
    });
  });
});
