import { HOUR_MS } from "@doorstep/domain/time";
import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { addLineItem } from "../factories/jobs";
import {
  createBilledJob,
  getBill,
  getPayment,
  listCharges,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { setUpSystem } from "../harness/set-up-system";

// Every job here is quoted at 15,000-20,000 cents, so 10,000-30,000 needs no approval.
const system = setUpSystem();

async function answerApproval({ client, job, bill }, status) {
  await client.post(
    `/v1/client/jobs/${job.id}/approvals/${bill.approvals[0].id}`,
    { status },
  );
  await system.waitForTasks();
}

test("a total above the limit asks for approval once, and charges nothing", async () => {
  const { owner, job } = await createBilledJob(system, { totalCents: 30001 });

  const bill = await requestPayment(system, owner, job);

  const { timeline } = await owner.get(`/v1/jobs/${job.id}`);
  expect(timeline.at(-1).type).toBe("approval_requested");
  expect(bill).toMatchObject({
    payment: null,
    approvals: [
      { status: "pending", totalCents: 30001, jobEventId: timeline.at(-1).id },
    ],
  });
});

test("the limit applies before tax", async () => {
  const owner = await createOwner(system, { taxRatePpm: 100_000 });

  await createBilledJob(system, { owner, totalCents: 30000 });

  expect(listCharges(system)).toMatchObject([{ amountCents: 33000 }]);
});

test("approving twice charges the total once, with no further request", async () => {
  const scenario = await createBilledJob(system, { totalCents: 40000 });

  await Promise.all([1, 2].map(() => answerApproval(scenario, "approved")));

  expect(listCharges(system)).toMatchObject([{ amountCents: 40000 }]);
});

test("a declined total can be sent again, and is not charged", async () => {
  const scenario = await createBilledJob(system, { totalCents: 40000 });
  await answerApproval(scenario, "declined");

  expect(
    await requestPayment(system, scenario.owner, scenario.job),
  ).toMatchObject({
    payment: null,
    approvals: [{ status: "pending" }, { status: "declined" }],
  });
});

test("a total that has since changed cannot be approved", async () => {
  const scenario = await createBilledJob(system, { totalCents: 40000 });
  await addLineItem(scenario.owner, scenario.job, { unitCents: 1 });

  await expect(answerApproval(scenario, "approved")).rejects.toMatchObject({
    code: "approval_closed",
  });
});

test.each([
  ["the approved total needs no new approval", 0, ["approved"]],
  ["a changed total needs a new approval", 1, ["pending", "approved"]],
])(
  "after a withdrawal, %s",
  async (_description, addedCents, expectedStatuses) => {
    const scenario = await createBilledJob(system, {
      totalCents: 40000,
      cardToken: undefined,
    });
    await answerApproval(scenario, "approved");
    await performPaymentAction(system, scenario, "withdraw");
    await addLineItem(scenario.owner, scenario.job, { unitCents: addedCents });

    const { approvals } = await requestPayment(
      system,
      scenario.owner,
      scenario.job,
    );

    expect(approvals.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);

test("a lower total is charged after 48 hours without an answer", async () => {
  const { owner, job } = await createBilledJob(system, { totalCents: 9999 });

  await system.advanceClock({ hours: 47, minutes: 59 });
  expect(await getPayment(owner, job)).toBeNull();

  await system.advanceClock({ minutes: 1 });
  expect(await getPayment(owner, job)).toMatchObject({
    status: "succeeded",
    amountCents: 9999,
  });
});

test("deadline processors that run at once grant an approval once", async () => {
  await createBilledJob(system, { totalCents: 9999 });
  system.ports.clock.offsetMs += 48 * HOUR_MS;

  await Promise.all([1, 2, 3].map(() => system.server.processDeadlines()));
  await system.waitForTasks();

  expect(listCharges(system)).toHaveLength(1);
});

test("silence never approves a higher total", async () => {
  const { owner, job } = await createBilledJob(system, { totalCents: 40000 });

  await system.advanceClock({ days: 3 });

  expect(await getBill(owner, job)).toMatchObject({
    payment: null,
    approvals: [{ status: "pending" }],
  });
});

test("silence never approves a total under a range that was entered on accepting", async () => {
  const owner = await createOwner(system, { prices: [] });
  const { job } = await createBilledJob(system, {
    owner,
    quote: { minCents: 900_000, maxCents: 1_000_000 },
  });

  await system.advanceClock({ days: 3 });

  expect(await getBill(owner, job)).toMatchObject({
    payment: null,
    approvals: [{ status: "pending", reason: "quote_not_seen" }],
  });
});

test("another client cannot approve", async () => {
  const scenario = await createBilledJob(system, { totalCents: 40000 });
  const client = await createClient(system);

  await expect(
    answerApproval({ ...scenario, client }, "approved"),
  ).rejects.toMatchObject({ code: "access_denied" });
});
