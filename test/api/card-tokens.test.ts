import { expect, test } from "vitest";
import {
  createBookedJob,
  createPaidJob,
  performJobAction,
} from "../factories/jobs";
import {
  createBilledJob,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { listTablesContaining } from "../harness/stored-data";

const system = setUpSystem();

async function listTablesWithTokenAfter(duration) {
  await system.advanceClock(duration);

  return listTablesContaining(system, "tok_");
}

async function createNoShow() {
  await createBookedJob(system);
  await system.setClock(getJanuaryTime("10:30"));
}

test("a withdrawn request keeps no card token", async () => {
  const { client, request } = await createOffer(system);

  await client.post(`/v1/client/requests/${request.id}/withdraw`);

  expect(await listTablesWithTokenAfter({ minutes: 1 })).toEqual([]);
});

test("a paid job keeps no card token", async () => {
  await createPaidJob(system);

  expect(await listTablesWithTokenAfter({ minutes: 1 })).toEqual([]);
});

test("a withdrawn payment keeps no card token once the job is paid", async () => {
  const scenario = await createBilledJob(system, { outcome: "fail" });
  await performPaymentAction(system, scenario, "withdraw");

  await requestPayment(system, scenario.owner, scenario.job);

  expect(await listTablesWithTokenAfter({ minutes: 1 })).toEqual([]);
});

test("a cancelled job keeps no card token", async () => {
  const { owner, client, job } = await createBookedJob(system);
  await client.put(`/v1/client/jobs/${job.id}/card`, { cardToken: "tok_new" });

  await performJobAction(owner, job, "cancel");

  expect(await listTablesWithTokenAfter({ minutes: 1 })).toEqual([]);
});

test("an unpaid job keeps its card token for a retry", async () => {
  const scenario = await createBilledJob(system, { outcome: "fail" });

  await system.advanceClock({ days: 7 });

  expect(await performPaymentAction(system, scenario, "retry")).toMatchObject({
    status: "succeeded",
  });
});

test("a no-show keeps its card token while it can be corrected", async () => {
  await createNoShow();

  expect(await listTablesWithTokenAfter({ hours: 47 })).toEqual([
    "job_requests",
  ]);
});

test("a no-show keeps no card token after 48 hours", async () => {
  await createNoShow();

  expect(await listTablesWithTokenAfter({ hours: 48 })).toEqual([]);
});
