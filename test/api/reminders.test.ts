import { describe, expect, test } from "vitest";
import {
  createBookedJob,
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
import {
  DAY_BEFORE,
  TWELVE_HOURS_BEFORE,
  TWO_HOURS_BEFORE,
  runWorkersConcurrently,
} from "../factories/reminders";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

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

    await runWorkersConcurrently(system, DAY_BEFORE);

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
