import { describe, expect, test, vi } from "vitest";
import { createOwner } from "../factories/accounts";
import { createStartedJob } from "../factories/jobs";
import { registerDevice } from "../factories/notifications";
import {
  countTimelineEntries,
  createBilledJob,
  getPayment,
  listCharges,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function sendPaymentEvent(attempt) {
  return system.ports.paymentProvider.sendEvent({ type: "payment", attempt });
}

function spyOnProvider(methodName) {
  return vi.spyOn(system.ports.paymentProvider, methodName);
}

describe("polling", () => {
  test("a timeout is no failure, and no attempt starts while it is pending", async () => {
    const scenario = await createBilledJob(system, { outcome: "timeout" });

    expect(await performPaymentAction(system, scenario, "retry")).toMatchObject(
      { status: "pending", retriesLeft: 3 },
    );
    expect(listCharges(system)).toHaveLength(1);
  });

  test("the poll finds a charge whose reply was lost", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "timeout",
    });

    await system.advanceClock({ minutes: 1 });

    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      status: "paid",
    });
  });

  test("a call that hung before reaching the provider is resent with the same key", async () => {
    const { owner, job } = await createStartedJob(system);
    vi.spyOn(system.settings, "portTimeoutMs", "get").mockReturnValue(50);
    const createPayment = spyOnProvider("createPayment").mockReturnValueOnce(
      new Promise(() => {}),
    );
    await requestPayment(system, owner, job);

    await system.advanceClock({ minutes: 1 });

    const [firstCall, secondCall] = createPayment.mock.calls;
    expect(secondCall).toEqual(firstCall);
    expect(await getPayment(owner, job)).toMatchObject({ status: "succeeded" });
  });

  test("polling continues after the provider was unreachable", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "timeout",
    });
    spyOnProvider("getStatus").mockRejectedValueOnce(
      new Error("Connection refused"),
    );

    await system.advanceClock({ minutes: 1 });
    expect(await getPayment(owner, job)).toMatchObject({ status: "pending" });

    await system.advanceClock({ minutes: 1 });
    expect(await getPayment(owner, job)).toMatchObject({ status: "succeeded" });
  });

  test("an unsent attempt fails once its card token is erased", async () => {
    spyOnProvider("createPayment").mockRejectedValueOnce(
      new Error("Connection refused"),
    );
    const { owner, job } = await createBilledJob(system);
    await system.query("update payments set card_token = null");

    await system.advanceClock({ minutes: 1 });

    expect(await getPayment(owner, job)).toMatchObject({ status: "failed" });
  });

  test("a refund that timed out is sent again", async () => {
    const { owner, job } = await createBilledJob(system);
    spyOnProvider("refundPayment").mockRejectedValueOnce(
      new Error("Timed out"),
    );
    expect(
      await performPaymentAction(system, { owner, job }, "refund"),
    ).toMatchObject({ status: "succeeded" });

    await system.advanceClock({ minutes: 1 });

    expect(await getPayment(owner, job)).toMatchObject({ status: "refunded" });
  });

  test("a refund that is unconfirmed after a day flags support", async () => {
    const scenario = await createBilledJob(system);
    spyOnProvider("refundPayment").mockRejectedValue(
      new Error("Insufficient balance"),
    );
    await performPaymentAction(system, scenario, "refund");

    await system.advanceClock({ days: 1 });

    expect(
      system.ports.mailer.listMessages(system.settings.supportEmail),
    ).toMatchObject([{ subject: expect.stringContaining("refund") }]);
  });
});

describe("a payment that waits on the client", () => {
  test("only the client gets the address at which to confirm it", async () => {
    const { client, job, bill } = await createBilledJob(system, {
      outcome: "client_action",
    });

    const clientBill = await client.get(`/v1/client/jobs/${job.id}/bill`);

    expect(clientBill.payment.clientActionUrl).toBe(
      listCharges(system)[0].state.clientActionUrl,
    );
    expect(bill.payment).toMatchObject({
      status: "pending",
      needsClientAction: true,
      clientActionUrl: null,
    });
  });

  test("it succeeds once the client confirms", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "client_action",
    });

    system.ports.paymentProvider.completeClientAction(
      listCharges(system)[0].attemptId,
    );
    await system.waitForTasks();

    expect(await getPayment(owner, job)).toMatchObject({
      status: "succeeded",
      needsClientAction: false,
    });
  });
});

describe("events", () => {
  test("an old failure that arrives after a successful retry changes nothing", async () => {
    const { owner, job } = await createBilledJob(system, { outcome: "fail" });
    const paidPayment = await performPaymentAction(
      system,
      { owner, job },
      "retry",
    );

    await sendPaymentEvent(listCharges(system)[0].state);

    expect(await getPayment(owner, job)).toEqual({
      ...paidPayment,
      status: "succeeded",
    });
  });

  test("a repeated failure uses up no retry", async () => {
    const { owner, job } = await createBilledJob(system, { outcome: "fail" });

    await Promise.all(
      [1, 2, 3].map(() => sendPaymentEvent(listCharges(system)[0].state)),
    );

    expect(await getPayment(owner, job)).toMatchObject({ retriesLeft: 3 });
  });

  test("a success that both events and the poll report counts once", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "timeout",
    });
    const device = await registerDevice(system, owner);
    const [{ state }] = listCharges(system);

    await Promise.all([
      system.advanceClock({ minutes: 1 }),
      sendPaymentEvent(state),
      sendPaymentEvent(state),
    ]);
    await system.waitForTasks();

    expect(await countTimelineEntries(owner, job, "paid")).toBe(1);
    expect(await device.listPushes()).toHaveLength(1);
    expect((await owner.get("/v1/payments")).items).toHaveLength(1);
  });

  test("a refund that is reported before its success leaves the job paid and refunded", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "timeout",
    });
    const [{ state }] = listCharges(system);

    for (const status of ["refunded", "succeeded", "pending"])
      await sendPaymentEvent({ ...state, status });

    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      status: "paid",
      paymentStatus: "refunded",
    });
  });

  test("an event whose body differs from the signed one is refused", async () => {
    const { owner, job } = await createBilledJob(system, {
      outcome: "timeout",
    });
    const { paymentProvider } = system.ports;
    const { body, headers } = paymentProvider.signEvent({
      type: "payment",
      attempt: listCharges(system)[0].state,
    });

    const response = await fetch(paymentProvider.eventUrl, {
      method: "POST",
      headers,
      body: `${body} `,
    });

    expect(await response.json()).toMatchObject({ code: "signature_invalid" });
    expect(await getPayment(owner, job)).toMatchObject({ status: "pending" });
  });

  test.each(["7b0c1a52-3f5e-4c1d-9a47-2f6d8e9b0c13", "order-17", null])(
    "an event for the unknown id %j is acknowledged",
    async (id) => {
      const account = {
        businessId: id,
        accountId: "acct_1",
        payoutsEnabled: true,
        changedAt: new Date(0),
      };

      expect(
        await sendPaymentEvent({ attemptId: id, status: "succeeded" }),
      ).toBe(200);
      expect(
        await system.ports.paymentProvider.sendEvent({
          type: "account",
          account,
        }),
      ).toBe(200);
    },
  );

  test("a late account event does not turn payouts back on", async () => {
    const owner = await createOwner(system, { hasPayouts: false });
    const sendAccountEvent = (payoutsEnabled, changedAt) =>
      system.ports.paymentProvider.sendEvent({
        type: "account",
        account: {
          businessId: owner.business.id,
          accountId: "acct_1",
          payoutsEnabled,
          changedAt,
        },
      });

    await sendAccountEvent(false, "2027-01-08T13:00:00Z");
    await sendAccountEvent(true, "2027-01-08T12:00:00Z");

    expect(await owner.get("/v1/me")).toMatchObject({
      business: { payoutAccountId: "acct_1", payoutsEnabled: false },
    });
  });
});
