import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { setWeeklyHours } from "../factories/calendar";
import { performJobAction } from "../factories/jobs";
import { createMember } from "../factories/members";
import {
  createOwnJob,
  listUpcomingJobs,
  listUpcomingStarts,
} from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { blockWrites } from "../harness/table-lock";

const system = setUpSystem();

/** Mondays at 10:00 in New York, four weeks apart. Clocks change on 14 March. */
const STARTS = {
  january11: "2027-01-11T15:00:00.000Z",
  february8: "2027-02-08T15:00:00.000Z",
  march8: "2027-03-08T15:00:00.000Z",
  april5: "2027-04-05T14:00:00.000Z",
};

function createSeries(options) {
  return createOwnJob(system, { intervalWeeks: 4, ...options });
}

test.each([
  [1, 12],
  [2, 6],
  [4, 3],
])(
  "an interval of %i weeks books %i jobs within the horizon",
  async (intervalWeeks, jobCount) => {
    const { owner } = await createSeries({ intervalWeeks });

    expect(await listUpcomingJobs(owner)).toHaveLength(jobCount);
  },
);

test("the horizon rolls forward and keeps the wall-clock time across a clock change", async () => {
  const { owner } = await createSeries();

  await system.advanceClock({ days: 7 });

  expect(await listUpcomingStarts(owner)).toEqual(Object.values(STARTS));
});

test("concurrent deadline runs book an occurrence once", async () => {
  const { owner } = await createSeries();
  system.ports.clock.setNow(new Date(getJanuaryTime("09:00", 15)));

  await Promise.all([
    system.server.processDeadlines(),
    system.server.processDeadlines(),
  ]);

  expect(await listUpcomingStarts(owner)).toEqual(Object.values(STARTS));
});

test("each occurrence has its own line item", async () => {
  const { owner } = await createSeries({ priceCents: 6500 });
  const [, secondJob] = await listUpcomingJobs(owner);

  const bill = await owner.get(`/v1/jobs/${secondJob.id}/bill`);

  expect(bill.lineItems).toMatchObject([{ unitCents: 6500 }]);
});

test("an occurrence that conflicts with a booking is kept and reported", async () => {
  const { owner } = await createOwnJob(system, { slotStart: STARTS.february8 });

  const { job } = await createSeries({ owner });

  const { jobs } = await owner.get(`/v1/jobs/${job.id}/series-conflicts`);
  expect(jobs).toMatchObject([{ slotStart: STARTS.february8 }]);
});

test("an occurrence during time off needs a new time", async () => {
  const { owner } = await createSeries();
  await owner.post(`/v1/users/${owner.id}/time-off`, {
    start: "2027-04-05T00:00:00Z",
    end: "2027-04-10T00:00:00Z",
  });

  await system.advanceClock({ days: 7 });

  expect((await listUpcomingJobs(owner)).at(-1)).toMatchObject({
    slotStart: STARTS.april5,
    needsRescheduling: true,
  });
});

test("a skipped occurrence is not booked again, and the series continues", async () => {
  const { owner } = await createSeries();
  const [, , marchJob] = await listUpcomingJobs(owner);

  await performJobAction(owner, marchJob, "cancel");
  await system.advanceClock({ days: 7 });

  expect(await listUpcomingStarts(owner)).toEqual([
    STARTS.january11,
    STARTS.february8,
    STARTS.april5,
  ]);
});

test("ending a series keeps that job and earlier ones, and books no more", async () => {
  const { owner } = await createSeries();
  const [, februaryJob] = await listUpcomingJobs(owner);

  await owner.post(`/v1/jobs/${februaryJob.id}/end-series`);
  await system.advanceClock({ days: 7 });

  expect(await listUpcomingStarts(owner)).toEqual([
    STARTS.january11,
    STARTS.february8,
  ]);
});

test("ending a series leaves only the next job in Done, as cancelled", async () => {
  const { owner, job } = await createSeries({ intervalWeeks: 1 });

  await owner.post(`/v1/jobs/${job.id}/end-series`);

  const { items } = await owner.get("/v1/jobs?segment=done");
  expect(items).toMatchObject([
    { slotStart: getJanuaryTime("10:00", 18), status: "cancelled" },
  ]);
});

test("another business cannot end a series", async () => {
  const { job } = await createSeries();
  const otherOwner = await createOwner(system);

  await expect(
    otherOwner.post(`/v1/jobs/${job.id}/end-series`),
  ).rejects.toMatchObject({ code: "access_denied" });
});

test("a single job has no series to end", async () => {
  const { owner, job } = await createOwnJob(system);

  await expect(
    owner.post(`/v1/jobs/${job.id}/end-series`),
  ).rejects.toMatchObject({ code: "job_not_repeating" });
});

test("the series of a member who has left goes to the owner", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);
  await createSeries({ owner, assigneeId: member.id });

  await owner.delete(`/v1/team/members/${member.id}`);
  await system.advanceClock({ days: 7 });

  expect((await listUpcomingJobs(owner)).at(-1)).toMatchObject({
    slotStart: STARTS.april5,
    assigneeId: owner.id,
  });
});

test("the series of a closed business stops", async () => {
  await createSeries();
  await system.query("update businesses set closed_at = created_at");

  await system.advanceClock({ days: 7 });

  expect(await system.query("select id from jobs")).toHaveLength(3);
});

test("the series of a deleted client stops", async () => {
  const { owner, contact } = await createSeries();
  for (const job of await listUpcomingJobs(owner))
    await performJobAction(owner, job, "cancel");

  await owner.delete(`/v1/contacts/${contact.id}`);
  await system.advanceClock({ days: 7 });

  expect(await listUpcomingJobs(owner)).toEqual([]);
});

test("an occurrence is reserved although new hours have shifted the slot steps", async () => {
  const { owner } = await createSeries();
  await setWeeklyHours(owner, [
    { weekday: 1, startMinute: 465, endMinute: 1020 },
  ]);

  await system.advanceClock({ days: 7 });

  expect((await listUpcomingJobs(owner)).at(-1)).toMatchObject({
    slotStart: STARTS.april5,
    needsRescheduling: false,
  });
});

test("extending a series does not wait for the deletion of its client", async () => {
  const { owner, contact } = await createSeries();
  for (const job of await listUpcomingJobs(owner))
    await performJobAction(owner, job, "cancel");
  const contactWrites = await blockWrites(system, "contacts");
  const deletion = owner.delete(`/v1/contacts/${contact.id}`);
  await contactWrites.waitForBlockedTransactions(1);

  await system.advanceClock({ days: 7 });
  await contactWrites.release();

  await expect(deletion).resolves.toEqual({});
});
