import { expect, test } from "vitest";
import { JOB_ACTIONS, getNextJobStatus } from "./job-machine";
import { MINUTE_MS, addMilliseconds } from "./time";

const SLOT_START = new Date("2027-01-11T15:00Z");

function listTransitions(overrides, minutesAfterSlotStart = 0) {
  const job = {
    offerId: "offer-1",
    slotStart: SLOT_START,
    needsRescheduling: false,
    noShowAt: SLOT_START,
    ...overrides,
  };
  const now = addMilliseconds(SLOT_START, minutesAfterSlotStart * MINUTE_MS);
  const transitions = JOB_ACTIONS.map((action) => [
    action,
    getNextJobStatus(job, action, now),
  ]);

  return Object.fromEntries(
    transitions.filter(([, status]) => status !== null),
  );
}

test.each([
  [
    "booked",
    {
      depart: "en_route",
      start: "in_progress",
      cancel: "cancelled",
      cancel_by_client: "cancelled",
    },
  ],
  ["en_route", { start: "in_progress", cancel: "cancelled" }],
  ["in_progress", { complete: "completed", close_without_charge: "cancelled" }],
  ["completed", { settle: "paid" }],
  [
    "no_show",
    { correct_to_worked: "in_progress", correct_to_absent: "cancelled" },
  ],
  ["paid", {}],
  ["cancelled", {}],
])(
  "at the slot start, a %s job allows exactly %j",
  (status, expectedTransitions) => {
    expect(listTransitions({ status })).toEqual(expectedTransitions);
  },
);

test.each([
  ["booked", "time_out"],
  ["en_route", "report_nobody_home"],
])(
  "a %s job allows %s from 30 minutes after the slot start",
  (status, action) => {
    expect(listTransitions({ status }, 29)[action]).toBeUndefined();
    expect(listTransitions({ status }, 30)[action]).toBe("no_show");
  },
);

test("a job with the business's own client never times out", () => {
  expect(
    listTransitions({ status: "booked", offerId: null }, 600).time_out,
  ).toBeUndefined();
});

test("a no-show cannot be corrected after 48 hours", () => {
  expect(listTransitions({ status: "no_show" }, 48 * 60)).toEqual({});
});
