import type { IncomingHttpHeaders } from "node:http";

export interface LinkAccountInput {
  /** Also the idempotency key: a repeated call returns the same account. */
  businessId: string;
  businessName: string;
  /** Where the provider's hosted page sends the owner afterwards. */
  returnUrl: string;
}

export interface PayoutAccountState {
  businessId: string;
  accountId: string;
  payoutsEnabled: boolean;
  /** The provider's time of this state, which orders events that arrive out of order. */
  changedAt: Date;
}

export interface CreatePaymentInput {
  /** The idempotency key: a repeated call charges nothing and returns the current state. */
  attemptId: string;
  accountId: string;
  /** In minor units of `currency`: 8000 is $80.00, or ¥8,000. */
  amountCents: number;
  /** ISO 4217 code in upper case. */
  currency: string;
  cardToken: string;
}

/**
 * An attempt moves from `pending` to `failed`, which is final, or to `succeeded` and then possibly `refunded`.
 * One that waits at `clientActionUrl` must fail once the client has abandoned it. Users see `failureReason`.
 */
export type AttemptState = {
  attemptId: string;
  /** Null when the charge was refused before the provider gave it an id. */
  providerPaymentId: string | null;
} & (
  | { status: "pending"; clientActionUrl?: string }
  | { status: "succeeded" }
  | { status: "failed"; failureReason: string }
  | { status: "refunded" }
);

/** Events may repeat and may arrive in any order. */
export type ProviderEvent =
  | { type: "payment"; attempt: AttemptState }
  | { type: "account"; account: PayoutAccountState }
  | { type: "ignored" };

export interface PaymentProvider {
  /** `onboardingUrl` is set when the owner must finish on the provider's page; an event reports the result. */
  linkAccount(
    input: LinkAccountInput,
  ): Promise<PayoutAccountState & { onboardingUrl: string | null }>;
  /** Resolves to `failed` for any definite refusal. Rejects only when the outcome is unknown. */
  createPayment(input: CreatePaymentInput): Promise<AttemptState>;
  /** Resolves to null when the provider never received `attemptId`. */
  getStatus(attemptId: string): Promise<AttemptState | null>;
  /** Refunds a succeeded attempt in full, at most once. The server repeats the call until it resolves to `refunded`. */
  refundPayment(attemptId: string): Promise<AttemptState>;
  /** Returns null, and never throws, when the signature in `headers` does not match `rawBody`. */
  verifyEvent(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
  ): ProviderEvent | null;
}
