import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { addTimeOff, getCalendar } from "../factories/calendar";
import {
  createBookedJob,
  createPaidJob,
  createStartedJob,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { getJanuaryTime, listOffers, postRequest } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function createTeam(memberOptions) {
  const owner = await createOwner(system);

  return { owner, member: await createMember(system, owner, memberOptions) };
}

function removeMember(owner, member) {
  return owner.delete(`/v1/team/members/${member.id}`);
}

/** Posts a request for Monday, which `owner` has off. */
async function postUnmatchedRequest(owner) {
  await addTimeOff(owner, "00:00", "24:00");
  await postRequest(system, await createClient(system));
  await system.waitForTasks();
  expect(await listOffers(owner)).toEqual([]);
}

test("a new member's free time matches an open request", async () => {
  const owner = await createOwner(system);
  await postUnmatchedRequest(owner);

  await createMember(system, owner);
  await system.waitForTasks();

  expect(await listOffers(owner)).toHaveLength(1);
});

test("a member's new trade matches an open request", async () => {
  const { owner, member } = await createTeam({ trades: ["electrical"] });
  await postUnmatchedRequest(owner);

  await owner.patch(`/v1/team/members/${member.id}`, { trades: ["plumbing"] });
  await system.waitForTasks();

  expect(await listOffers(owner)).toHaveLength(1);
});

test("a removed member's token is refused at once", async () => {
  const { owner, member } = await createTeam();

  await removeMember(owner, member);

  await expect(member.get("/v1/me")).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("the owner cannot be removed", async () => {
  const owner = await createOwner(system);

  await expect(removeMember(owner, owner)).rejects.toMatchObject({
    code: "access_denied",
  });
});

test("another business's owner cannot remove a member", async () => {
  const { member } = await createTeam();

  await expect(
    removeMember(await createOwner(system), member),
  ).rejects.toMatchObject({ code: "access_denied" });
});

test("a removed member's job moves to the owner's calendar", async () => {
  const { owner, member } = await createTeam();
  const { job } = await createBookedJob(system, {
    owner,
    assigneeId: member.id,
  });

  await removeMember(owner, member);

  expect((await getCalendar(owner)).people).toMatchObject([
    { id: owner.id, bookings: [{ jobId: job.id }] },
  ]);
});

test("a removed member's job that conflicts with the owner's is listed as unreserved", async () => {
  const { owner, member } = await createTeam();
  await createBookedJob(system, { owner });
  const { job } = await createBookedJob(system, {
    owner,
    assigneeId: member.id,
  });

  await removeMember(owner, member);

  expect((await getCalendar(owner)).unreservedVisits).toMatchObject([
    { jobId: job.id, start: job.slotStart },
  ]);
});

test("a removed member's own business has nothing of the old one in its calendar", async () => {
  const { owner, member } = await createTeam();
  const { job } = await createStartedJob(system, {
    owner,
    assigneeId: member.id,
  });
  await system.setClock(getJanuaryTime("10:45"));
  await member.post(`/v1/jobs/${job.id}/complete`);
  await addTimeOff(member, "13:00", "15:00");
  await removeMember(owner, member);

  const newOwner = await createOwner(system, { email: member.email });

  expect((await getCalendar(newOwner)).people).toMatchObject([
    { id: member.id, bookings: [], timeOff: [] },
  ]);
  await expect(newOwner.get(`/v1/jobs/${job.id}`)).rejects.toMatchObject({
    code: "access_denied",
  });
});

test("a removed member's own business lists no job, chat or notification of the old one", async () => {
  const { owner, member } = await createTeam();
  await createPaidJob(system, { owner, assigneeId: member.id });
  await removeMember(owner, member);

  const newOwner = await createOwner(system, { email: member.email });

  for (const path of [
    "/v1/jobs?segment=done",
    "/v1/chats",
    "/v1/notifications",
  ])
    expect((await newOwner.get(path)).items, path).toEqual([]);
});
