import fc from "fast-check";
import { expect, test } from "vitest";
import {
  getDueReminder,
  getFirstReminderTime,
  getNextReminderTime,
} from "./reminders";
import { HOUR_MS, addMilliseconds } from "./time";

const VISIT_START = new Date("2027-01-11T15:00Z");

function getTimeBeforeVisit(hours) {
  return addMilliseconds(VISIT_START, -hours * HOUR_MS);
}

test.each([
  [72, 24],
  [24, 24],
  [23.9, 2],
  [2, 2],
])(
  "a visit booked %d h ahead is first reminded %d h ahead",
  (leadHours, expectedHours) => {
    expect(
      getFirstReminderTime(VISIT_START, getTimeBeforeVisit(leadHours)),
    ).toEqual(getTimeBeforeVisit(expectedHours));
  },
);

test("a visit booked under 2 h ahead gets no reminder", () => {
  expect(getFirstReminderTime(VISIT_START, getTimeBeforeVisit(1.9))).toBeNull();
});

test.each([
  [24.1, null],
  [24, 24],
  [3.1, 24],
  [3, null],
  [2, 2],
  [0.1, 2],
  [0, null],
  [-5, null],
])(
  "%d h before a visit, the due reminder is %s",
  (hoursLeft, expectedReminder) => {
    expect(getDueReminder(VISIT_START, getTimeBeforeVisit(hoursLeft))).toBe(
      expectedReminder,
    );
  },
);

test("the next reminder is never the one that is due now", () => {
  fc.assert(
    fc.property(fc.integer({ min: 121, max: 3000 }), (minutesLeft) => {
      const now = getTimeBeforeVisit(minutesLeft / 60);
      const nextTime = getNextReminderTime(VISIT_START, now);

      expect(getDueReminder(VISIT_START, nextTime)).not.toBe(
        getDueReminder(VISIT_START, now),
      );
    }),
  );
});
