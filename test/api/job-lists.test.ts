import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import {
  createBookedJob,
  createStartedJob,
  performJobAction,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

/** Reads every page of `path`, two jobs at a time. */
async function listJobIds(account, path) {
  let page = await account.get(`${path}&limit=2`);
  const jobs = [...page.items];
  while (page.nextCursor) {
    page = await account.get(`${path}&limit=2&cursor=${page.nextCursor}`);
    jobs.push(...page.items);
  }

  return jobs.map((job) => job.id);
}

async function createParties() {
  return {
    owner: await createOwner(system),
    client: await createClient(system),
  };
}

/** Returns the id of a job booked for Monday at `time`, after `action` if one is given. */
async function bookJob(parties, time, action) {
  const { job } = await createBookedJob(system, {
    ...parties,
    slotStart: getJanuaryTime(time),
  });
  if (action) await performJobAction(parties.owner, job, action);

  return job.id;
}

test("each job is listed in the segment of its status", async () => {
  const parties = await createParties();
  const bookedId = await bookJob(parties, "08:00");
  const enRouteId = await bookJob(parties, "09:00", "depart");
  const startedId = await bookJob(parties, "10:00", "start");
  const cancelledId = await bookJob(parties, "11:00", "cancel");

  const listSegment = (segment) =>
    listJobIds(parties.owner, `/v1/jobs?segment=${segment}`);
  expect(await listSegment("upcoming")).toEqual([bookedId]);
  expect(await listSegment("in_progress")).toEqual([enRouteId, startedId]);
  expect(await listSegment("done")).toEqual([cancelledId]);
});

test("Upcoming pages through jobs soonest first", async () => {
  const parties = await createParties();
  const thirdId = await bookJob(parties, "12:00");
  const firstId = await bookJob(parties, "08:00");
  const secondId = await bookJob(parties, "10:00");

  expect(await listJobIds(parties.owner, "/v1/jobs?segment=upcoming")).toEqual([
    firstId,
    secondId,
    thirdId,
  ]);
});

test("Done pages through unpaid jobs first, then the rest latest first", async () => {
  const parties = await createParties();
  const earlierId = await bookJob(parties, "08:00", "cancel");
  const laterId = await bookJob(parties, "12:00", "cancel");
  const { job: unpaidJob } = await createStartedJob(system, {
    ...parties,
    cardToken: undefined,
  });
  await parties.owner.post(`/v1/jobs/${unpaidJob.id}/complete`);

  expect(await listJobIds(parties.owner, "/v1/jobs?segment=done")).toEqual([
    unpaidJob.id,
    laterId,
    earlierId,
  ]);
});

test("paging lists jobs with the same start once each", async () => {
  const parties = await createParties();
  const jobIds = [
    await bookJob(parties, "10:00", "cancel"),
    await bookJob(parties, "10:00", "cancel"),
    await bookJob(parties, "10:00", "cancel"),
  ];

  const listedIds = await listJobIds(parties.owner, "/v1/jobs?segment=done");

  expect(listedIds.sort()).toEqual(jobIds.sort());
});

test("a member's list holds only their own jobs", async () => {
  const parties = await createParties();
  const member = await createMember(system, parties.owner);
  await bookJob(parties, "08:00");
  const jobId = await bookJob({ ...parties, assigneeId: member.id }, "10:00");

  expect(await listJobIds(member, "/v1/jobs?segment=upcoming")).toEqual([
    jobId,
  ]);
});

test("a client's list holds only their own jobs", async () => {
  const parties = await createParties();
  await bookJob({ owner: parties.owner }, "08:00");
  const jobId = await bookJob(parties, "10:00");

  expect(
    await listJobIds(parties.client, "/v1/client/jobs?segment=upcoming"),
  ).toEqual([jobId]);
});
