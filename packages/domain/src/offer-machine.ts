import { setup, transition } from "xstate";
import { DAY_MS } from "./time";

export const OFFER_STATUSES = [
  "pending",
  "accepted",
  "declined",
  "expired",
  "taken",
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export type OfferAction = "accept" | "decline" | "expire" | "take";

/** Only `timeout` counts against the acceptance rate. */
export type OfferExpiryCause =
  "timeout" | "window_passed" | "request_withdrawn" | "business_closed";

const OFFER_LIFETIME_MS = DAY_MS;

const offerMachine = setup({
  types: { events: {} as { type: OfferAction } },
}).createMachine({
  id: "offer",
  initial: "pending",
  states: {
    pending: {
      on: {
        accept: "accepted",
        decline: "declined",
        expire: "expired",
        take: "taken",
      },
    },
    accepted: { type: "final" },
    declined: { type: "final" },
    expired: { type: "final" },
    taken: { type: "final" },
  },
});

/** Returns the status after `action`, or null when `status` does not allow it. */
export function getNextOfferStatus(
  status: OfferStatus,
  action: OfferAction,
): OfferStatus | null {
  const snapshot = offerMachine.resolveState({ value: status });
  const [nextSnapshot] = transition(offerMachine, snapshot, { type: action });

  return nextSnapshot.value === status ? null : nextSnapshot.value;
}

/** An offer lasts 24 hours, or until the client's window ends if that is sooner. */
export function planOfferExpiry(
  createdAt: Date,
  windowEnd: Date,
): { expiresAt: Date; expiryCause: OfferExpiryCause } {
  const timeoutAt = new Date(createdAt.getTime() + OFFER_LIFETIME_MS);

  return windowEnd < timeoutAt
    ? { expiresAt: windowEnd, expiryCause: "window_passed" }
    : { expiresAt: timeoutAt, expiryCause: "timeout" };
}

/** Returns the status at `now`, including an expiry that is due but not yet stored. */
export function getOfferStatus(
  offer: { status: OfferStatus; expiresAt: Date },
  now: Date,
): OfferStatus {
  const expiredStatus =
    offer.expiresAt <= now ? getNextOfferStatus(offer.status, "expire") : null;

  return expiredStatus ?? offer.status;
}
