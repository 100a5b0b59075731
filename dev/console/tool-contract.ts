/** What the console's page and its own server exchange under /dev. */
import { idSchema } from "@doorstep/contract/fields";
import { DAY_MS } from "@doorstep/domain/time";
import { z } from "zod";
import type { PaymentOutcome } from "../fakes/fake-payment-provider";

export interface ConsoleSettings {
  apiUrl: string;
  testCards: { token: string; label: string }[];
}

export interface InboxMail {
  sequence: number;
  to: string;
  subject: string;
  text: string;
  attachments: { filename: string; url: string }[];
}

export interface SentPush {
  sequence: number;
  /** Null once the device has signed out. */
  recipientEmail: string | null;
  title: string;
  body: string;
}

/** Every list is newest first. */
export interface ToolState {
  now: string;
  businesses: { id: string; name: string }[];
  nextPaymentOutcome: PaymentOutcome;
  hasChargeAwaitingBank: boolean;
  mails: InboxMail[];
  pushes: SentPush[];
}

export const clockInputSchema = z.object({
  durationMs: z
    .int()
    .min(1)
    .max(366 * DAY_MS),
});

export const paymentOutcomeInputSchema = z.object({
  outcome: z.enum(["succeed", "fail", "timeout", "client_action"]),
});

export const sampleJobInputSchema = z.object({
  businessId: idSchema,
  /** The session of the homeowner who posts. Without one, a new homeowner signs up. */
  token: z.string().nullish(),
});
export type SampleJobInput = z.output<typeof sampleJobInputSchema>;

export interface SampleJob {
  requestId: string;
  token: string;
}
