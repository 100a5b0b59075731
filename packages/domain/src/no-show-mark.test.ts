import { expect, test } from "vitest";
import { getNoShowMark } from "./no-show-mark";

const WINDOW = {
  windowStart: new Date("2027-01-11T10:00Z"),
  windowEnd: new Date("2027-01-11T14:00Z"),
};

test.each([
  ["10:00", "missed", "counted"],
  ["13:30", "assumed", "counted"],
  ["09:30", "confirmed", "counted"],
  ["09:30", "missed", "waived"],
  ["14:00", "missed", "waived"],
  ["14:00", "assumed", "waived"],
])(
  "with a 10:00-14:00 window, a no-show at %s with confirmation %s is %s",
  (time, confirmation, expectedMark) => {
    const slotStart = new Date(`2027-01-11T${time}Z`);

    expect(getNoShowMark({ ...WINDOW, slotStart, confirmation })).toBe(
      expectedMark,
    );
  },
);

test("a job without a window leaves no mark", () => {
  expect(
    getNoShowMark({
      slotStart: WINDOW.windowStart,
      windowStart: null,
      windowEnd: null,
      confirmation: "not_required",
    }),
  ).toBeNull();
});
