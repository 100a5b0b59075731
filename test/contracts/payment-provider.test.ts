/**
 * What the server requires of a PaymentProvider. To test your own against its sandbox, copy
 * fixtures/fake-payment-provider.ts and run:
 *
 *   PAYMENT_PROVIDER_FIXTURE=path/to/fixture.ts npx vitest run test/contracts/payment-provider
 */
import { describe, expect, test, vi } from "vitest";
import { loadFixture } from "./load-fixture";

const fixture = await loadFixture(
  "PAYMENT_PROVIDER_FIXTURE",
  "test/contracts/fixtures/fake-payment-provider.ts",
);
const { provider, accountId, currency } = fixture;

const POLL_OPTIONS = { timeout: 30_000, interval: 500 };

function buildCharge(cardToken) {
  return {
    attemptId: crypto.randomUUID(),
    accountId,
    amountCents: 18000,
    currency,
    cardToken,
  };
}

function waitForOutcome(attemptId) {
  return vi.waitUntil(async () => {
    const state = await provider.getStatus(attemptId);

    return state?.status !== "pending" && state;
  }, POLL_OPTIONS);
}

async function chargeCard(cardToken) {
  const charge = buildCharge(cardToken);
  await provider.createPayment(charge);

  return { charge, state: await waitForOutcome(charge.attemptId) };
}

async function chargeValidCard() {
  return chargeCard(await fixture.createValidCardToken());
}

function refundUntilConfirmed(attemptId) {
  return vi.waitUntil(
    async () => (await provider.refundPayment(attemptId)).status === "refunded",
    POLL_OPTIONS,
  );
}

describe("linkAccount", () => {
  const input = {
    businessId: crypto.randomUUID(),
    businessName: "Müller & Sons",
    returnUrl: "doorstep://payouts",
  };

  test("enables payouts or returns a page at which to finish", async () => {
    const account = await provider.linkAccount(input);

    expect(account).toMatchObject({
      businessId: input.businessId,
      accountId: expect.any(String),
      changedAt: expect.any(Date),
      onboardingUrl: account.payoutsEnabled
        ? null
        : expect.stringMatching(/^https:\/\//),
    });
  });

  test("returns one account per business", async () => {
    const { accountId: firstAccountId } = await provider.linkAccount(input);
    const repeatedAccount = await provider.linkAccount(input);
    const otherAccount = await provider.linkAccount({
      ...input,
      businessId: crypto.randomUUID(),
    });

    expect(repeatedAccount.accountId).toBe(firstAccountId);
    expect(otherAccount.accountId).not.toBe(firstAccountId);
  });
});

describe("createPayment", () => {
  test("a valid card succeeds", async () => {
    const { charge, state } = await chargeValidCard();

    expect(state).toMatchObject({
      attemptId: charge.attemptId,
      providerPaymentId: expect.any(String),
      status: "succeeded",
    });
  });

  test("a declined card fails with a reason, and does not reject", async () => {
    const { state } = await chargeCard(await fixture.createDeclinedCardToken());

    expect(state).toMatchObject({
      status: "failed",
      failureReason: expect.stringMatching(/\S/),
    });
  });

  test("a repeated attemptId returns the existing payment", async () => {
    const { charge, state } = await chargeValidCard();

    expect(await provider.createPayment(charge)).toEqual(state);
  });

  test("concurrent calls with one attemptId make one payment", async () => {
    const charge = buildCharge(await fixture.createValidCardToken());

    // A provider may reject a call while another with the same key is in flight.
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => provider.createPayment(charge)),
    );

    const paymentIds = results
      .filter(({ status }) => status === "fulfilled")
      .map(({ value }) => value.providerPaymentId);
    expect(new Set(paymentIds).size).toBe(1);
  });
});

test("getStatus resolves to null for an unknown attemptId", async () => {
  expect(await provider.getStatus(crypto.randomUUID())).toBeNull();
});

describe("refundPayment", () => {
  test("getStatus reports a refund", async () => {
    const { charge } = await chargeValidCard();

    await refundUntilConfirmed(charge.attemptId);

    expect(await provider.getStatus(charge.attemptId)).toMatchObject({
      status: "refunded",
    });
  });

  test("a repeated refund resolves to refunded", async () => {
    const {
      charge: { attemptId },
    } = await chargeValidCard();
    await refundUntilConfirmed(attemptId);

    expect(await provider.refundPayment(attemptId)).toMatchObject({
      attemptId,
      status: "refunded",
    });
  });
});

describe("verifyEvent", () => {
  test("reads a signed event", async () => {
    const { state } = await chargeValidCard();
    const { body, headers } = await fixture.createSignedEvent(state);

    expect(provider.verifyEvent(Buffer.from(body), headers)).toEqual({
      type: "payment",
      attempt: state,
    });
  });

  test("returns null when the body differs from the signed one", async () => {
    const { state } = await chargeValidCard();
    const { body, headers } = await fixture.createSignedEvent(state);

    expect(provider.verifyEvent(Buffer.from(`${body} `), headers)).toBeNull();
  });

  test("returns null for an unsigned body that is not JSON", () => {
    expect(provider.verifyEvent(Buffer.from("not JSON"), {})).toBeNull();
  });
});
