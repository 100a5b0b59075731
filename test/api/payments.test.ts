import { describe, expect, test } from "vitest";
import { DECLINED_CARD_TOKEN } from "../../dev/fakes/fake-payment-provider";
import { createOwner } from "../factories/accounts";
import {
  addLineItem,
  createPaidJob,
  createStartedJob,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import {
  countTimelineEntries,
  createBilledJob,
  getPayment,
  listCharges,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function payWithCard({ owner, client, job }, cardToken) {
  await client.post(`/v1/client/jobs/${job.id}/pay`, { cardToken });
  await system.waitForTasks();

  return getPayment(owner, job);
}

async function createJobWithFourFailures() {
  const scenario = await createBilledJob(system, {
    cardToken: DECLINED_CARD_TOKEN,
  });
  for (let retryCount = 0; retryCount < 3; retryCount++)
    await performPaymentAction(system, scenario, "retry");

  return scenario;
}

describe("requesting payment", () => {
  test("three requests at once charge once", async () => {
    const { owner, job } = await createStartedJob(system);

    await Promise.all([1, 2, 3].map(() => requestPayment(system, owner, job)));

    expect(listCharges(system)).toMatchObject([
      { amountCents: 18000, currency: "USD" },
    ]);
  });

  test("line items freeze", async () => {
    const { owner, job } = await createBilledJob(system, {
      cardToken: undefined,
    });

    await expect(
      addLineItem(owner, job, { unitCents: 100 }),
    ).rejects.toMatchObject({ code: "bill_frozen" });
  });

  test.each([
    [{ unitCents: -18000 }, "total_not_positive"],
    [{ qty: 100_000, unitCents: 99_999_999 }, "total_too_large"],
  ])(
    "with the extra line %o it is refused, and the job stays in progress",
    async (lineItem, code) => {
      const { owner, job } = await createStartedJob(system);
      await addLineItem(owner, job, lineItem);

      await expect(requestPayment(system, owner, job)).rejects.toMatchObject({
        code,
      });
      expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
        status: "in_progress",
      });
    },
  );

  test("the charge is the sum of the rounded lines", async () => {
    const { owner, job } = await createStartedJob(system, {
      totalCents: 10000,
    });
    for (let index = 0; index < 3; index++)
      await addLineItem(owner, job, { qty: 0.5, unitCents: 3333 });

    await requestPayment(system, owner, job);

    expect(listCharges(system)).toMatchObject([{ amountCents: 15001 }]);
  });

  test("tax is charged at the rate that was quoted", async () => {
    const owner = await createOwner(system, { taxRatePpm: 88750 });
    const { job } = await createStartedJob(system, { owner });
    await owner.patch("/v1/business", { taxRatePpm: 200_000 });

    expect(await requestPayment(system, owner, job)).toMatchObject({
      taxCents: 1598,
      payment: { amountCents: 19598, status: "succeeded" },
    });
  });

  test("a total that changed after the sender saw it is not requested", async () => {
    const { owner, job } = await createStartedJob(system, {
      totalCents: 18000,
    });
    await addLineItem(owner, job, { unitCents: 500 });

    await expect(
      owner.post(`/v1/jobs/${job.id}/complete?expectedTotalCents=18000`),
    ).rejects.toMatchObject({ code: "total_changed" });
    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      status: "in_progress",
      billedCents: null,
    });
  });
});

describe("a card given later", () => {
  test("the payment stays requested until the client pays", async () => {
    const scenario = await createBilledJob(system, { cardToken: undefined });

    expect(scenario.bill.payment.status).toBe("requested");
    expect(await payWithCard(scenario, "tok_later")).toMatchObject({
      status: "succeeded",
    });
  });

  test("a card given before the bill replaces the one from posting", async () => {
    const { owner, client, job } = await createStartedJob(system);
    await client.put(`/v1/client/jobs/${job.id}/card`, {
      cardToken: "tok_later",
    });

    await requestPayment(system, owner, job);

    expect(listCharges(system)).toMatchObject([{ cardToken: "tok_later" }]);
  });

  test("a retry that races the client's new card charges once", async () => {
    const scenario = await createBilledJob(system, { outcome: "fail" });

    await Promise.all([
      performPaymentAction(system, scenario, "retry"),
      payWithCard(scenario, "tok_later"),
    ]);

    expect(listCharges(system).map(({ state }) => state.status)).toEqual([
      "failed",
      "succeeded",
    ]);
  });
});

describe("after the fourth failure", () => {
  test("no retry is left, and support gets one e-mail", async () => {
    const scenario = await createJobWithFourFailures();

    await expect(
      performPaymentAction(system, scenario, "retry"),
    ).rejects.toMatchObject({ code: "payment_not_retryable" });
    expect(
      system.ports.mailer.listMessages(system.settings.supportEmail),
    ).toMatchObject([{ text: expect.stringContaining(scenario.job.id) }]);
  });

  test("the client can pay, but only with a new card", async () => {
    const scenario = await createJobWithFourFailures();

    await expect(
      payWithCard(scenario, DECLINED_CARD_TOKEN),
    ).rejects.toMatchObject({ code: "new_card_required" });
    expect(await payWithCard(scenario, "tok_new")).toMatchObject({
      status: "succeeded",
    });
  });

  test("withdrawing and requesting again does not charge a fifth time", async () => {
    const scenario = await createJobWithFourFailures();
    await performPaymentAction(system, scenario, "withdraw");

    const { payment } = await requestPayment(
      system,
      scenario.owner,
      scenario.job,
    );

    expect(payment.status).toBe("requested");
    expect(listCharges(system)).toHaveLength(4);
  });

  test("after four failures and a withdrawal, a new request charges the client's new card", async () => {
    const scenario = await createJobWithFourFailures();
    const { owner, client, job } = scenario;
    await performPaymentAction(system, scenario, "withdraw");
    await client.put(`/v1/client/jobs/${job.id}/card`, {
      cardToken: "tok_new",
    });

    const bill = await requestPayment(system, owner, job);

    expect(bill.payment.status).toBe("succeeded");
  });
});

describe("withdrawing", () => {
  test("the client cannot pay a withdrawn request", async () => {
    const scenario = await createBilledJob(system, { cardToken: undefined });
    await performPaymentAction(system, scenario, "withdraw");

    await expect(payWithCard(scenario, "tok_later")).rejects.toMatchObject({
      code: "payment_not_requested",
    });
  });

  test("a pending payment cannot be withdrawn", async () => {
    const scenario = await createBilledJob(system, { outcome: "timeout" });

    await expect(
      performPaymentAction(system, scenario, "withdraw"),
    ).rejects.toMatchObject({ code: "payment_not_withdrawable" });
  });
});

describe("refunding", () => {
  test("two refunds at once refund once, and the job stays paid", async () => {
    const { owner, job } = await createPaidJob(system);

    await Promise.all(
      [1, 2].map(() => performPaymentAction(system, { owner, job }, "refund")),
    );

    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      status: "paid",
      paymentStatus: "refunded",
    });
    expect(await countTimelineEntries(owner, job, "refunded")).toBe(1);
  });

  test("a member cannot refund their own job", async () => {
    const owner = await createOwner(system);
    const member = await createMember(system, owner);
    const { job } = await createPaidJob(system, {
      owner,
      assigneeId: member.id,
    });

    await expect(
      member.post(`/v1/jobs/${job.id}/payment/refund`),
    ).rejects.toMatchObject({ code: "access_denied" });
  });

  test("an unpaid job cannot be refunded", async () => {
    const scenario = await createBilledJob(system, { outcome: "timeout" });

    await expect(
      performPaymentAction(system, scenario, "refund"),
    ).rejects.toMatchObject({ code: "payment_not_refundable" });
  });
});

test("the payments list pages through unpaid jobs, oldest first, and then payments, newest first", async () => {
  const owner = await createOwner(system);
  const jobOptions = [
    { totalCents: 16000 },
    { totalCents: 40000 },
    { totalCents: 17000, outcome: "fail" },
    { totalCents: 19000 },
  ];
  for (const [index, options] of jobOptions.entries()) {
    await createBilledJob(system, {
      owner,
      slotStart: getJanuaryTime("10:00", 11 + index),
      ...options,
    });
    await system.advanceClock({ minutes: 1 });
  }
  await createPaidJob(system);

  const pages = [await owner.get("/v1/payments?limit=1")];
  while (pages.at(-1).nextCursor)
    pages.push(
      await owner.get(`/v1/payments?limit=1&cursor=${pages.at(-1).nextCursor}`),
    );

  expect(pages[0]).toMatchObject({ unpaidCount: 2, unpaidCents: 57000 });
  expect(pages.flatMap((page) => page.items)).toMatchObject([
    { status: "awaiting_approval", amountCents: 40000 },
    { status: "failed", amountCents: 17000 },
    { status: "succeeded", amountCents: 19000 },
    { status: "succeeded", amountCents: 16000 },
  ]);
});
