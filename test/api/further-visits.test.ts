import { describe, expect, test } from "vitest";
import {
  createBookedJob,
  createMemberJob,
  createStartedJob,
  getJob,
  listReservations,
  listTimelineTypes,
  moveJob,
  performJobAction,
  saveVisit,
} from "../factories/jobs";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const VISIT_START = getJanuaryTime("14:00", 12);

async function createJobWithVisit() {
  const { owner, job } = await createStartedJob(system);
  const visitId = crypto.randomUUID();

  return {
    owner,
    visitId,
    job: await saveVisit(owner, job, VISIT_START, visitId),
  };
}

function removeVisit(professional, job, visitId) {
  return professional.delete(`/v1/jobs/${job.id}/visits/${visitId}`);
}

test("a further visit leaves the job's status and slot unchanged", async () => {
  const { job } = await createJobWithVisit();

  expect(job).toMatchObject({
    status: "in_progress",
    slotStart: getJanuaryTime("10:00"),
    furtherVisits: [{ start: VISIT_START, end: getJanuaryTime("15:00", 12) }],
  });
});

test("a further visit blocks its slot", async () => {
  const { owner } = await createJobWithVisit();

  await expect(
    createOwnJob(system, { owner, slotStart: VISIT_START }),
  ).rejects.toMatchObject({ code: "slot_unavailable" });
});

test("a cancelled job takes no further visit", async () => {
  const { owner, job } = await createBookedJob(system);
  await performJobAction(owner, job, "cancel");

  await expect(saveVisit(owner, job, VISIT_START)).rejects.toMatchObject({
    status: 409,
  });
});

test("a change of length alone is not recorded as a move", async () => {
  const { owner, job, visitId } = await createJobWithVisit();

  await owner.put(`/v1/jobs/${job.id}/visits/${visitId}`, {
    slotStart: VISIT_START,
    durationMinutes: 120,
  });

  expect(await listTimelineTypes(owner, job)).not.toContain("visit_moved");
});

test("a repeated request adds one visit", async () => {
  const { owner, job, visitId } = await createJobWithVisit();

  await saveVisit(owner, job, VISIT_START, visitId);

  expect(await listTimelineTypes(owner, job)).toEqual([
    "booked",
    "started",
    "visit_added",
  ]);
});

test("moving a visit keeps its id and increments its revision", async () => {
  const { owner, job, visitId } = await createJobWithVisit();
  const start = getJanuaryTime("14:30", 12);

  await saveVisit(owner, job, start, visitId);

  expect(await listReservations(system, job)).toMatchObject([
    { start: job.slotStart },
    { id: visitId, revision: 1, start },
  ]);
});

test("removing a visit frees its slot", async () => {
  const { owner, job, visitId } = await createJobWithVisit();

  await removeVisit(owner, job, visitId);

  expect(await listReservations(system, job)).toMatchObject([
    { start: job.slotStart },
  ]);
});

test("a repeated removal is recorded once", async () => {
  const { owner, job, visitId } = await createJobWithVisit();

  await removeVisit(owner, job, visitId);
  await removeVisit(owner, job, visitId);

  expect(await listTimelineTypes(owner, job)).toEqual([
    "booked",
    "started",
    "visit_added",
    "visit_removed",
  ]);
});

test("completing the job frees the visits that lie ahead", async () => {
  const { owner, job } = await createJobWithVisit();
  await system.setClock(getJanuaryTime("12:00"));

  await owner.post(`/v1/jobs/${job.id}/complete`);

  expect(await listReservations(system, job)).toMatchObject([
    { start: job.slotStart },
  ]);
});

test("the id of another job's visit is rejected", async () => {
  const { visitId } = await createJobWithVisit();
  const { owner, job } = await createStartedJob(system);

  await expect(
    saveVisit(owner, job, VISIT_START, visitId),
  ).rejects.toMatchObject({ code: "not_found" });
});

describe("before the job has started", () => {
  async function createBookedJobWithVisit() {
    const scenario = await createMemberJob(system);
    await saveVisit(scenario.owner, scenario.job, VISIT_START);

    return scenario;
  }

  test("a further visit holds its slot", async () => {
    const { job } = await createBookedJobWithVisit();

    expect(await listReservations(system, job)).toMatchObject([
      { start: job.slotStart },
      { start: VISIT_START },
    ]);
  });

  test("the slots for a further visit exclude the first visit's", async () => {
    const { owner, job } = await createBookedJob(system);

    const { slots } = await owner.get(
      `/v1/jobs/${job.id}/slots?from=${job.slotStart}&visitId=${crypto.randomUUID()}`,
    );

    expect(slots[0].start).toBe(job.slotEnd);
  });

  test("a further visit cannot precede the first", async () => {
    const { owner, job } = await createBookedJob(system);

    await expect(
      saveVisit(owner, job, getJanuaryTime("08:00")),
    ).rejects.toMatchObject({ code: "visit_before_job" });
  });

  test("the job cannot move past a further visit", async () => {
    const { owner, job } = await createBookedJobWithVisit();

    await expect(
      moveJob(owner, job, getJanuaryTime("10:00", 13)),
    ).rejects.toMatchObject({ code: "job_after_visit" });
  });

  test("a move to another person takes the further visits along", async () => {
    const { owner, job } = await createBookedJobWithVisit();

    await moveJob(owner, job, getJanuaryTime("11:00"), {
      assigneeId: owner.id,
    });

    expect(await listReservations(system, job)).toMatchObject([
      { userId: owner.id },
      { userId: owner.id },
    ]);
  });

  async function createJobWithUnreservedVisit() {
    const { owner, member, job } = await createBookedJobWithVisit();
    await createOwnJob(system, { owner, slotStart: VISIT_START });
    await owner.delete(`/v1/team/members/${member.id}`);

    return { owner, job };
  }

  test("a further visit that needs a new time does not suspend the confirmation warning", async () => {
    const { owner, job } = await createJobWithUnreservedVisit();

    await system.setClock(getJanuaryTime("08:00"));

    expect(await listTimelineTypes(owner, job)).toContain(
      "confirmation_missed",
    );
  });

  test("a further visit that needs a new time does not suspend the no-show deadline", async () => {
    const { owner, job } = await createJobWithUnreservedVisit();

    await system.setClock(getJanuaryTime("10:30"));

    expect(await getJob(owner, job)).toMatchObject({
      status: "no_show",
      needsRescheduling: false,
    });
  });

  test("a further visit that needs a new time still needs it after Start", async () => {
    const { owner, job } = await createJobWithUnreservedVisit();

    expect(await performJobAction(owner, job, "start")).toMatchObject({
      needsRescheduling: true,
      furtherVisits: [{ start: VISIT_START, needsRescheduling: true }],
    });
  });
});
