import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import {
  createBookedJob,
  createStartedJob,
  performJobAction,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const FEED_PATH = "/v1/me/calendar-feed";

const system = setUpSystem();

/** Returns the properties of each VEVENT, after unfolding long lines. */
async function fetchEvents(url) {
  const text = await (await fetch(url)).text();
  const blocks =
    text
      .replaceAll("\r\n ", "")
      .match(/(?<=BEGIN:VEVENT\r\n).*?(?=\r\nEND:VEVENT)/gs) ?? [];

  return blocks.map((block) =>
    Object.fromEntries(
      block.split("\r\n").map((line) => /^(.*?):(.*)$/.exec(line).slice(1)),
    ),
  );
}

test("the feed is off until it is asked for", async () => {
  const owner = await createOwner(system);

  expect(await owner.get(FEED_PATH)).toEqual({ url: null });
});

test("an event holds only the time, the job type and a link into the app", async () => {
  const { owner, job } = await createBookedJob(system);

  const { url } = await owner.post(FEED_PATH);

  expect(await fetchEvents(url)).toEqual([
    {
      UID: expect.any(String),
      SEQUENCE: "0",
      DTSTAMP: "20270108T140000Z",
      DTSTART: "20270111T150000Z",
      DTEND: "20270111T160000Z",
      SUMMARY: "Leak repair",
      DESCRIPTION: `Open in Doorstep: doorstep://jobs/${job.id}`,
      "URL;VALUE=URI": `doorstep://jobs/${job.id}`,
    },
  ]);
});

test("a job moved twice keeps one UID with SEQUENCE 0, 1 and 2", async () => {
  const { owner, job } = await createBookedJob(system);
  const { url } = await owner.post(FEED_PATH);

  const events = await fetchEvents(url);
  for (const time of ["11:00", "13:00"]) {
    await owner.post(`/v1/jobs/${job.id}/move`, {
      slotStart: getJanuaryTime(time),
    });
    events.push(...(await fetchEvents(url)));
  }

  const { UID } = events[0];
  expect(events).toMatchObject([
    { UID, SEQUENCE: "0", DTSTART: "20270111T150000Z" },
    { UID, SEQUENCE: "1", DTSTART: "20270111T160000Z" },
    { UID, SEQUENCE: "2", DTSTART: "20270111T180000Z" },
  ]);
});

test("a further visit is an event of its own", async () => {
  const { owner, job } = await createStartedJob(system);
  const { url } = await owner.post(FEED_PATH);

  await owner.put(`/v1/jobs/${job.id}/visits/${crypto.randomUUID()}`, {
    slotStart: getJanuaryTime("09:00", 12),
  });

  expect(await fetchEvents(url)).toMatchObject([
    { DTSTART: "20270111T150000Z" },
    { DTSTART: "20270112T140000Z" },
  ]);
});

test("a cancelled job leaves the feed", async () => {
  const { owner, job } = await createBookedJob(system);
  const { url } = await owner.post(FEED_PATH);

  await performJobAction(owner, job, "cancel");

  expect(await fetchEvents(url)).toEqual([]);
});

test("a member's feed holds only their own jobs", async () => {
  const { owner } = await createBookedJob(system);
  const member = await createMember(system, owner);
  const { job } = await createBookedJob(system, {
    owner,
    assigneeId: member.id,
  });

  const { url } = await member.post(FEED_PATH);

  expect(await fetchEvents(url)).toMatchObject([
    { "URL;VALUE=URI": `doorstep://jobs/${job.id}` },
  ]);
});

test("a revoked link stays invalid when the feed is turned on again", async () => {
  const owner = await createOwner(system);
  const { url } = await owner.post(FEED_PATH);

  await owner.delete(FEED_PATH);
  await owner.post(FEED_PATH);

  expect((await fetch(url)).status).toBe(404);
});

test("a removed member's link stays invalid in their next business", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);
  const { url } = await member.post(FEED_PATH);

  await owner.delete(`/v1/team/members/${member.id}`);
  await createOwner(system, { email: member.email });

  expect((await fetch(url)).status).toBe(404);
});

test("a visit that ends early gets a higher SEQUENCE", async () => {
  const { owner, job } = await createStartedJob(system);
  const { url } = await owner.post(FEED_PATH);
  await system.setClock(getJanuaryTime("10:20"));

  await owner.post(`/v1/jobs/${job.id}/complete`);

  expect(await fetchEvents(url)).toMatchObject([
    { SEQUENCE: "1", DTEND: "20270111T152000Z" },
  ]);
});
