import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { addLineItem, createStartedJob } from "../factories/jobs";
import {
  countTimelineEntries,
  createStartedOwnJob,
  getBill,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("any total is requested without approval, also with payouts off", async () => {
  const owner = await createOwner(system, { hasPayouts: false });
  const { job } = await createStartedOwnJob(system, { owner });
  await addLineItem(owner, job, { unitCents: 500_000 });

  expect(await requestPayment(system, owner, job)).toMatchObject({
    approvals: [],
    payment: { status: "requested", amountCents: 518_000 },
  });
});

test("recording a check twice pays it once", async () => {
  const { owner, job } = await createStartedOwnJob(system);

  await Promise.all(
    [1, 2].map(() =>
      performPaymentAction(system, { owner, job }, "record", {
        method: "check",
      }),
    ),
  );

  expect(await getBill(owner, job)).toMatchObject({
    payment: { status: "succeeded", method: "check" },
  });
  expect(await countTimelineEntries(owner, job, "paid")).toBe(1);
});

test("cash is refunded without a provider", async () => {
  const scenario = await createStartedOwnJob(system);
  system.ports.paymentProvider = null;
  await performPaymentAction(system, scenario, "record", { method: "cash" });

  expect(await performPaymentAction(system, scenario, "refund")).toMatchObject({
    status: "refunded",
  });
});

test("cash cannot settle a marketplace job", async () => {
  const scenario = await createStartedJob(system);

  await expect(
    performPaymentAction(system, scenario, "record", { method: "cash" }),
  ).rejects.toMatchObject({ code: "payment_not_recordable" });
});

test("a total that changed after the sender saw it is not recorded as paid", async () => {
  const { owner, job } = await createStartedOwnJob(system);
  await addLineItem(owner, job, { unitCents: 5000 });

  await expect(
    performPaymentAction(system, { owner, job }, "record", {
      method: "cash",
      expectedTotalCents: 18000,
    }),
  ).rejects.toMatchObject({ code: "total_changed" });
  expect(await getBill(owner, job)).toMatchObject({ payment: null });
});
