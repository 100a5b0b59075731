import { expect, test } from "vitest";
import { createClient } from "../factories/accounts";
import {
  createBookedJob,
  createStartedJob,
  listReservations,
  listTimelineTypes,
  performJobAction,
} from "../factories/jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function createJobAfter(actions) {
  const scenario = await createBookedJob(system);
  for (const action of actions)
    await performJobAction(scenario.owner, scenario.job, action);

  return scenario;
}

function cancelAsClient(client, job) {
  return client.post(`/v1/client/jobs/${job.id}/cancel`);
}

test.each([
  [[], "depart", { status: "en_route" }],
  [[], "start", { status: "in_progress" }],
  [[], "cancel", { status: "cancelled", cancelledBy: "pro" }],
  [["depart"], "start", { status: "in_progress" }],
  [["depart"], "cancel", { status: "cancelled", cancelledBy: "pro" }],
  [
    ["start"],
    "close_without_charge",
    { status: "cancelled", cancelledBy: "pro" },
  ],
])("after %j, %s gives %j", async (earlierActions, action, expectedJob) => {
  const { owner, job } = await createJobAfter(earlierActions);

  expect(await performJobAction(owner, job, action)).toMatchObject(expectedJob);
});

test.each([
  [[], "close_without_charge"],
  [["depart"], "report_nobody_home"],
  [["start"], "cancel"],
  [["depart", "start"], "depart"],
  [["cancel"], "start"],
])("after %j, %s is rejected", async (earlierActions, action) => {
  const { owner, job } = await createJobAfter(earlierActions);

  await expect(performJobAction(owner, job, action)).rejects.toMatchObject({
    code: "job_action_not_allowed",
  });
});

test("starting a booked job records no departure", async () => {
  const { owner, job } = await createJobAfter(["start"]);

  expect(await listTimelineTypes(owner, job)).toEqual(["booked", "started"]);
});

test("a repeated action succeeds and is recorded once", async () => {
  const { owner, job } = await createBookedJob(system);

  await Promise.all([
    performJobAction(owner, job, "depart"),
    performJobAction(owner, job, "depart"),
  ]);

  expect(await listTimelineTypes(owner, job)).toEqual(["booked", "departed"]);
});

test("cancelling frees the slot", async () => {
  const { job } = await createJobAfter(["cancel"]);

  expect(await listReservations(system, job)).toEqual([]);
});

test("completing early frees the rest of the slot", async () => {
  const { owner, job } = await createStartedJob(system);
  await system.setClock(getJanuaryTime("10:20"));

  await owner.post(`/v1/jobs/${job.id}/complete`);

  expect(await listReservations(system, job)).toMatchObject([
    { end: getJanuaryTime("10:20") },
  ]);
});

test("a client cancels a booked job", async () => {
  const { client, job } = await createBookedJob(system);

  expect(await cancelAsClient(client, job)).toMatchObject({
    status: "cancelled",
    cancelledBy: "client",
  });
});

test("a client's repeated cancellation is recorded once", async () => {
  const { owner, client, job } = await createBookedJob(system);

  await cancelAsClient(client, job);
  await cancelAsClient(client, job);

  expect(await listTimelineTypes(owner, job)).toEqual([
    "booked",
    "cancelled_by_client",
  ]);
});

test("a client cannot cancel once the professional is on the way", async () => {
  const { client, job } = await createJobAfter(["depart"]);

  await expect(cancelAsClient(client, job)).rejects.toMatchObject({
    code: "job_action_not_allowed",
  });
});

test("a client cannot cancel another client's job", async () => {
  const { job } = await createBookedJob(system);

  await expect(
    cancelAsClient(await createClient(system), job),
  ).rejects.toMatchObject({ code: "access_denied" });
});

test("a client is refused another client's job in their own terms", async () => {
  const { job } = await createBookedJob(system);

  await expect(
    cancelAsClient(await createClient(system), job),
  ).rejects.toMatchObject({ message: "This isn't one of your jobs." });
});
