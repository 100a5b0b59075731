import { describe, expect, test } from "vitest";
import {
  createBookedJob,
  createMemberJob,
  createStartedJob,
  listReservations,
  listTimelineTypes,
  moveJob,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const NEW_START = getJanuaryTime("14:00", 12);

function getSlotOptions(professional, job, query) {
  return professional.get(
    `/v1/jobs/${job.id}/slots?${new URLSearchParams(query)}`,
  );
}

test("a move keeps the job's length", async () => {
  const { owner, job } = await createOwnJob(system, { durationMinutes: 45 });

  expect(await moveJob(owner, job, NEW_START)).toMatchObject({
    slotStart: NEW_START,
    slotEnd: getJanuaryTime("14:45", 12),
  });
});

test("a move keeps the reservation's id and increments its revision", async () => {
  const { owner, job } = await createBookedJob(system);
  const [{ id }] = await listReservations(system, job);

  await moveJob(owner, job, NEW_START);

  expect(await listReservations(system, job)).toMatchObject([
    { id, revision: 1, start: NEW_START },
  ]);
});

test("a repeated move is recorded once", async () => {
  const { owner, job } = await createBookedJob(system);

  await moveJob(owner, job, NEW_START);
  await moveJob(owner, job, NEW_START);

  expect(await listTimelineTypes(owner, job)).toEqual([
    "booked",
    "rescheduled",
  ]);
});

test("a job's own slot does not block its move", async () => {
  const { owner, job } = await createBookedJob(system);
  const slotStart = getJanuaryTime("10:30");

  const { slots } = await getSlotOptions(owner, job);

  expect(slots.map((slot) => slot.start)).toContain(slotStart);
  expect(await moveJob(owner, job, slotStart)).toMatchObject({ slotStart });
});

test("of two jobs moved to one slot at once, one is rejected", async () => {
  const { owner, job } = await createBookedJob(system);
  const { job: otherJob } = await createOwnJob(system, {
    owner,
    slotStart: getJanuaryTime("13:00"),
  });

  const results = await Promise.allSettled([
    moveJob(owner, job, NEW_START),
    moveJob(owner, otherJob, NEW_START),
  ]);

  expect(results.flatMap((result) => result.reason?.message ?? [])).toEqual([
    "Slot no longer free",
  ]);
});

test("a job that has started cannot be moved", async () => {
  const { owner, job } = await createStartedJob(system);

  await expect(moveJob(owner, job, NEW_START)).rejects.toMatchObject({
    code: "job_action_not_allowed",
  });
});

test("the owner moves a job to another person's slot", async () => {
  const { owner, job } = await createBookedJob(system);
  const member = await createMember(system, owner);

  expect(
    await moveJob(owner, job, NEW_START, { assigneeId: member.id }),
  ).toMatchObject({ assigneeId: member.id });
  expect(await listReservations(system, job)).toMatchObject([
    { userId: member.id, start: NEW_START },
  ]);
});

test("the slot search covers the week that begins at from", async () => {
  const { owner, job } = await createBookedJob(system);

  const { slots } = await getSlotOptions(owner, job, {
    from: getJanuaryTime("00:00", 20),
  });

  expect([slots[0].start, slots.at(-1).start]).toEqual([
    getJanuaryTime("08:00", 20),
    getJanuaryTime("16:00", 26),
  ]);
});

describe("a member", () => {
  test("moves their own job", async () => {
    const { member, job } = await createMemberJob(system);

    expect(await moveJob(member, job, NEW_START)).toMatchObject({
      slotStart: NEW_START,
    });
  });

  test("cannot move their job to someone else", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await expect(
      moveJob(member, job, NEW_START, { assigneeId: owner.id }),
    ).rejects.toMatchObject({ code: "access_denied" });
  });

  test("is shown no colleague in the slot options", async () => {
    const { member, job } = await createMemberJob(system);

    expect(await getSlotOptions(member, job)).toMatchObject({
      people: [{ id: member.id }],
    });
  });

  test("cannot list a colleague's slots", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await expect(
      getSlotOptions(member, job, { assigneeId: owner.id }),
    ).rejects.toMatchObject({ code: "access_denied" });
  });
});

test("a member who has lost the job's trade can still move it", async () => {
  const { owner, member, job } = await createMemberJob(system);
  await owner.patch("/v1/business", { trades: ["plumbing", "roofing"] });
  await owner.patch(`/v1/team/members/${member.id}`, { trades: ["roofing"] });

  const { slots } = await getSlotOptions(member, job, { from: NEW_START });

  expect(await moveJob(member, job, slots[0].start)).toMatchObject({
    assigneeId: member.id,
    slotStart: NEW_START,
  });
});
