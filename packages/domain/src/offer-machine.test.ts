import { expect, test } from "vitest";
import {
  getNextOfferStatus,
  getOfferStatus,
  planOfferExpiry,
} from "./offer-machine";

const TRANSITIONS = {
  accept: "accepted",
  decline: "declined",
  expire: "expired",
  take: "taken",
};
const CREATED_AT = new Date("2027-01-11T12:00Z");
const ONE_DAY_LATER = new Date("2027-01-12T12:00Z");

test.each(Object.entries(TRANSITIONS))(
  "%s moves a pending offer to %s",
  (action, expectedStatus) => {
    expect(getNextOfferStatus("pending", action)).toBe(expectedStatus);
  },
);

test.each(Object.values(TRANSITIONS))("%s is final", (status) => {
  expect(
    Object.keys(TRANSITIONS).filter((action) =>
      getNextOfferStatus(status, action),
    ),
  ).toEqual([]);
});

test("an offer expires after 24 hours", () => {
  expect(planOfferExpiry(CREATED_AT, new Date("2027-01-20"))).toEqual({
    expiresAt: ONE_DAY_LATER,
    expiryCause: "timeout",
  });
});

test("an offer expires at the end of a window that ends sooner", () => {
  const windowEnd = new Date("2027-01-11T18:00Z");

  expect(planOfferExpiry(CREATED_AT, windowEnd)).toEqual({
    expiresAt: windowEnd,
    expiryCause: "window_passed",
  });
});

test.each([
  ["pending", "expired"],
  ["accepted", "accepted"],
])("at expiresAt, an offer stored as %s is %s", (status, expectedStatus) => {
  expect(
    getOfferStatus({ status, expiresAt: ONE_DAY_LATER }, ONE_DAY_LATER),
  ).toBe(expectedStatus);
});
