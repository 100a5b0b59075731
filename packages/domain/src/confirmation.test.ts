import { expect, test } from "vitest";
import { getInitialConfirmation } from "./confirmation";

const SLOT_START = new Date("2027-01-11T15:00Z");

test.each([
  ["offer-1", "2027-01-10T15:00Z", "pending"],
  ["offer-1", "2027-01-10T15:01Z", "assumed"],
  [null, "2027-01-08T15:00Z", "not_required"],
])(
  "a job with offerId %s booked at %s starts as %s",
  (offerId, bookedAt, expectedState) => {
    expect(
      getInitialConfirmation(
        { offerId, slotStart: SLOT_START },
        new Date(bookedAt),
      ),
    ).toBe(expectedState);
  },
);
