import { describe, expect, test } from "vitest";
import {
  createBookedJob,
  createMemberJob,
  getJob,
  listReservations,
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

const TUESDAY_START = getJanuaryTime("14:00", 12);
const WEDNESDAY_START = getJanuaryTime("14:00", 13);

function removeMember(owner, member) {
  return owner.delete(`/v1/team/members/${member.id}`);
}

describe("reassigning", () => {
  test("ends the former assignee's access", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await reassignJob(owner, job, owner);

    await expect(getJob(member, job)).rejects.toMatchObject({
      code: "access_denied",
    });
  });

  test("transfers the remaining visits and leaves the worked ones", async () => {
    const { owner, member, job } = await createMemberJob(system);
    await performJobAction(member, job, "start");
    await saveVisit(member, job, TUESDAY_START);
    await system.setClock(getJanuaryTime("17:00"));

    await reassignJob(owner, job, owner);

    expect(await listReservations(system, job)).toMatchObject([
      { userId: member.id },
      { userId: owner.id },
    ]);
  });

  test("twice to the same person is recorded once", async () => {
    const { owner, job } = await createMemberJob(system);

    await reassignJob(owner, job, owner);
    await reassignJob(owner, job, owner);

    expect(await listTimelineTypes(owner, job)).toEqual([
      "booked",
      "reassigned",
    ]);
  });

  test("lists those who have the trade, and whether they are free", async () => {
    const { owner, member, job } = await createMemberJob(system);
    await createMember(system, owner, { trades: ["electrical"] });
    await createOwnJob(system, { owner });

    expect(await owner.get(`/v1/jobs/${job.id}/assignees`)).toMatchObject({
      people: [
        { id: owner.id, isFree: false },
        { id: member.id, isFree: true },
      ],
    });
  });

  test("to a busy person is rejected", async () => {
    const { owner, job } = await createMemberJob(system);
    await createOwnJob(system, { owner });

    await expect(reassignJob(owner, job, owner)).rejects.toMatchObject({
      code: "assignee_busy",
    });
  });

  test("to a person without the trade is rejected", async () => {
    const { owner, job } = await createBookedJob(system);
    const electrician = await createMember(system, owner, {
      trades: ["electrical"],
    });

    await expect(reassignJob(owner, job, electrician)).rejects.toMatchObject({
      code: "assignee_lacks_trade",
    });
  });

  test("is denied to a member", async () => {
    const { owner, member, job } = await createMemberJob(system);

    await expect(reassignJob(member, job, owner)).rejects.toMatchObject({
      code: "access_denied",
    });
  });
});

describe("a handed-over job that conflicts with the owner's calendar", () => {
  async function createConflictingJob() {
    const scenario = await createMemberJob(system);
    await createOwnJob(system, { owner: scenario.owner });
    await removeMember(scenario.owner, scenario.member);

    return scenario;
  }

  test("needs rescheduling and holds no slot", async () => {
    const { owner, job } = await createConflictingJob();

    expect(await getJob(owner, job)).toMatchObject({
      assigneeId: owner.id,
      needsRescheduling: true,
    });
    expect(await listReservations(system, job)).toEqual([]);
  });

  test("does not become a no-show", async () => {
    const { owner, job } = await createConflictingJob();

    await system.setClock(getJanuaryTime("12:00"));

    expect(await getJob(owner, job)).toMatchObject({ status: "booked" });
  });

  test.each([
    ["a move", ({ owner, job }) => moveJob(owner, job, TUESDAY_START)],
    [
      "a reassignment",
      async ({ owner, job }) =>
        reassignJob(owner, job, await createMember(system, owner)),
    ],
    ["starting", ({ owner, job }) => performJobAction(owner, job, "start")],
    ["cancelling", ({ owner, job }) => performJobAction(owner, job, "cancel")],
  ])("is resolved by %s", async (_name, resolveConflict) => {
    expect(await resolveConflict(await createConflictingJob())).toMatchObject({
      needsRescheduling: false,
    });
  });

  test("cannot be reassigned once its time has passed", async () => {
    const { owner, job } = await createConflictingJob();
    const member = await createMember(system, owner);
    await system.setClock(getJanuaryTime("12:00"));

    await expect(reassignJob(owner, job, member)).rejects.toMatchObject({
      code: "job_time_passed",
    });
  });
});

describe("a handed-over job in progress", () => {
  /** The job has visits on Monday and Tuesday, and the owner is busy at `conflictStart`. */
  async function handOverStartedJob(conflictStart) {
    const { owner, member, job } = await createMemberJob(system);
    await performJobAction(member, job, "start");
    await saveVisit(member, job, TUESDAY_START);
    await createOwnJob(system, { owner, slotStart: conflictStart });
    await removeMember(owner, member);

    return { owner, job: await getJob(owner, job) };
  }

  test("keeps a conflicting further visit without a slot", async () => {
    const { owner, job } = await handOverStartedJob(TUESDAY_START);

    expect(job).toMatchObject({
      needsRescheduling: true,
      furtherVisits: [{ start: TUESDAY_START, needsRescheduling: true }],
    });
    expect(await listReservations(system, job)).toMatchObject([
      { userId: owner.id, start: job.slotStart },
    ]);
  });

  test.each([
    ["further", TUESDAY_START],
    ["first", getJanuaryTime("10:00")],
  ])(
    "is resolved by moving its conflicting %s visit",
    async (_name, conflictStart) => {
      const { owner, job } = await handOverStartedJob(conflictStart);
      const visit = job.furtherVisits.find(
        ({ needsRescheduling }) => needsRescheduling,
      );

      expect(
        await saveVisit(owner, job, WEDNESDAY_START, visit.id),
      ).toMatchObject({ needsRescheduling: false });
    },
  );
});
