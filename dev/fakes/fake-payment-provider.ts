import type {
  AttemptState,
  CreatePaymentInput,
  LinkAccountInput,
  PaymentProvider,
  ProviderEvent,
} from "@doorstep/server/ports/payment-provider";
import { createHmac } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

/**
 * - `timeout`: the card is charged, but neither a reply nor an event reaches the server.
 * - `client_action`: the charge stays pending until `completeClientAction`.
 */
export type PaymentOutcome = "succeed" | "fail" | "timeout" | "client_action";

/** A charge to this card token fails, whatever `nextOutcome` is. */
export const DECLINED_CARD_TOKEN = "tok_declined";

export const VALID_CARD_TOKEN = "tok_visa";

const SIGNATURE_HEADER = "x-fake-signature";

function signBody(body: Buffer | string): string {
  return createHmac("sha256", "fake-provider-secret")
    .update(body)
    .digest("hex");
}

function getAttemptIds(
  attemptId: string,
): Pick<AttemptState, "attemptId" | "providerPaymentId"> {
  return { attemptId, providerPaymentId: `pay_${attemptId}` };
}

function buildState(attemptId: string, outcome: PaymentOutcome): AttemptState {
  const ids = getAttemptIds(attemptId);

  switch (outcome) {
    case "succeed":
    case "timeout":
      return { ...ids, status: "succeeded" };
    case "fail":
      return {
        ...ids,
        status: "failed",
        failureReason: "The card was declined.",
      };
    case "client_action":
      return {
        ...ids,
        status: "pending",
        clientActionUrl: `https://bank.example/confirm/${attemptId}`,
      };
  }
}

/** Links accounts at once, and settles each payment through a signed event to `eventUrl`. */
export class FakePaymentProvider implements PaymentProvider {
  /** Applies to the next new attempt only. */
  nextOutcome: PaymentOutcome = "succeed";
  eventUrl = "";
  readonly charges = new Map<
    string,
    CreatePaymentInput & { state: AttemptState }
  >();
  readonly pendingDeliveries = new Set<Promise<unknown>>();

  linkAccount({
    businessId,
  }: LinkAccountInput): ReturnType<PaymentProvider["linkAccount"]> {
    return Promise.resolve({
      businessId,
      accountId: `acct_${businessId}`,
      payoutsEnabled: true,
      changedAt: new Date(),
      onboardingUrl: null,
    });
  }

  createPayment(input: CreatePaymentInput): Promise<AttemptState> {
    const { attemptId, cardToken } = input;
    const existingCharge = this.charges.get(attemptId);
    if (existingCharge) return Promise.resolve(existingCharge.state);

    const outcome =
      cardToken === DECLINED_CARD_TOKEN ? "fail" : this.nextOutcome;
    this.nextOutcome = "succeed";

    const state = buildState(attemptId, outcome);
    this.charges.set(attemptId, { ...input, state });
    if (outcome === "timeout")
      return Promise.reject(
        new Error(`createPayment timed out for attemptId ${attemptId}`),
      );

    this.reportState(state);

    return Promise.resolve({ ...getAttemptIds(attemptId), status: "pending" });
  }

  getStatus(attemptId: string): Promise<AttemptState | null> {
    return Promise.resolve(this.charges.get(attemptId)?.state ?? null);
  }

  /** `charges` does not survive a restart, so an unknown `attemptId` is refunded too. */
  refundPayment(attemptId: string): Promise<AttemptState> {
    const charge = this.charges.get(attemptId);
    if (charge?.state.status === "failed" || charge?.state.status === "pending")
      return Promise.reject(
        new Error(`No succeeded charge for attemptId ${attemptId}`),
      );

    const state: AttemptState = {
      ...getAttemptIds(attemptId),
      status: "refunded",
    };
    if (charge) charge.state = state;

    return Promise.resolve(state);
  }

  verifyEvent(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
  ): ProviderEvent | null {
    if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) return null;

    return JSON.parse(rawBody.toString(), (key, value: unknown) =>
      key === "changedAt" ? new Date(String(value)) : value,
    ) as ProviderEvent;
  }

  listPendingAttemptIds(): string[] {
    return [...this.charges.values()]
      .filter(({ state }) => state.status === "pending")
      .map(({ attemptId }) => attemptId);
  }

  /** Acts as the client who confirms a pending charge with their bank. */
  completeClientAction(attemptId: string): void {
    const charge = this.charges.get(attemptId);
    if (charge?.state.status !== "pending")
      throw new Error(`No pending charge for attemptId ${attemptId}`);

    charge.state = buildState(attemptId, "succeed");
    this.reportState(charge.state);
  }

  signEvent(event: ProviderEvent): {
    body: string;
    headers: Record<string, string>;
  } {
    const body = JSON.stringify(event);

    return {
      body,
      headers: {
        "content-type": "application/json",
        [SIGNATURE_HEADER]: signBody(body),
      },
    };
  }

  /** Posts a signed event to the server and returns the response's status code. */
  async sendEvent(event: ProviderEvent): Promise<number> {
    const response = await fetch(this.eventUrl, {
      method: "POST",
      ...this.signEvent(event),
    });
    await response.body?.cancel();

    return response.status;
  }

  /** An undeliverable event is dropped; the server then learns the state by polling. */
  private reportState(attempt: AttemptState): void {
    const delivery: Promise<unknown> = this.sendEvent({
      type: "payment",
      attempt,
    })
      .catch(() => null)
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }
}
