import { describe, expect, test } from "vitest";
import {
  confirmJob,
  createBookedJob,
  createMemberJob,
  getJob,
  listTimelineTypes,
  moveJob,
  performJobAction,
  reassignJob,
} from "../factories/jobs";
import { createOwnJob } from "../factories/own-jobs";
import {
  DAY_BEFORE,
  TWELVE_HOURS_BEFORE,
  runWorkersConcurrently,
} from "../factories/reminders";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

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

    await runWorkersConcurrently(system, TWELVE_HOURS_BEFORE);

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
