import { expect, test } from "vitest";
import { isSlotFree, listFreeSlots } from "./slots";

function parseInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Monday 11 January 2027 in New York. */
function parseMondayInterval(startTime, endTime) {
  return parseInterval(
    `2027-01-11T${startTime}-05:00`,
    `2027-01-11T${endTime}-05:00`,
  );
}

function buildCalendar({
  weekday = 1,
  hours: [startHour, endHour],
  ...overrides
}) {
  return {
    timeZone: "America/New_York",
    workingRanges: [
      { weekday, startMinute: startHour * 60, endMinute: endHour * 60 },
    ],
    bufferMinutes: 0,
    reservations: [],
    timeOff: [],
    ...overrides,
  };
}

function listStartTimes(
  calendar,
  {
    window = parseMondayInterval("00:00", "24:00"),
    nowMs = 0,
    timeZone = calendar.timeZone,
  } = {},
) {
  return listFreeSlots(calendar, { window, durationMinutes: 60, nowMs }).map(
    (slot) =>
      new Date(slot.startMs).toLocaleTimeString("en-GB", {
        timeZone,
        timeStyle: "short",
      }),
  );
}

function listUtcStartTimes(calendar, date) {
  return listStartTimes(calendar, {
    window: parseInterval(`${date}T00:00Z`, `${date}T24:00Z`),
    timeZone: "UTC",
  });
}

test.each([
  ["2027-03-07", "21:00"],
  ["2027-03-14", "20:00"],
])(
  "hours from 15:00 in Chicago start on %s at %s UTC",
  (date, expectedStart) => {
    const calendar = buildCalendar({
      timeZone: "America/Chicago",
      weekday: 0,
      hours: [15, 18],
    });

    expect(listUtcStartTimes(calendar, date)[0]).toBe(expectedStart);
  },
);

test("a range across the spring clock change loses the skipped hour", () => {
  const calendar = buildCalendar({ weekday: 0, hours: [1, 4] });

  expect(listUtcStartTimes(calendar, "2027-03-14")).toEqual([
    "06:00",
    "06:30",
    "07:00",
  ]);
});

test("a range across the autumn clock change gains the repeated hour", () => {
  const calendar = buildCalendar({ weekday: 0, hours: [1, 2] });

  expect(listUtcStartTimes(calendar, "2027-11-07")).toEqual([
    "05:00",
    "05:30",
    "06:00",
  ]);
});

test.each([
  ["Asia/Kolkata", "03:30"],
  ["Asia/Kathmandu", "03:15"],
])("hours from 09:00 in %s start at %s UTC", (timeZone, expectedStart) => {
  const calendar = buildCalendar({ timeZone, hours: [9, 17] });

  expect(listUtcStartTimes(calendar, "2027-01-11")[0]).toBe(expectedStart);
});

test("a range that ends at midnight has its last slot at 23:00", () => {
  expect(listStartTimes(buildCalendar({ hours: [20, 24] })).at(-1)).toBe(
    "23:00",
  );
});

test("a slot can cross midnight when the next day's hours continue", () => {
  const calendar = buildCalendar({ hours: [23, 24] });
  calendar.workingRanges.push({ weekday: 2, startMinute: 0, endMinute: 60 });

  expect(listStartTimes(calendar)).toEqual(["23:00", "23:30"]);
});

test("a slot can span a break that the spring clock change skips", () => {
  const calendar = buildCalendar({ weekday: 0, hours: [1, 2] });
  calendar.workingRanges.push({ weekday: 0, startMinute: 180, endMinute: 240 });

  expect(listUtcStartTimes(calendar, "2027-03-14")).toEqual([
    "06:00",
    "06:30",
    "07:00",
  ]);
});

test("the buffer applies once on each side of a job", () => {
  const calendar = buildCalendar({
    hours: [9, 15],
    bufferMinutes: 30,
    reservations: [parseMondayInterval("11:00", "12:00")],
  });

  expect(listStartTimes(calendar)).toEqual([
    "09:00",
    "09:30",
    "12:30",
    "13:00",
    "13:30",
    "14:00",
  ]);
});

test("the buffer does not apply to time off", () => {
  const calendar = buildCalendar({
    hours: [8, 13],
    bufferMinutes: 30,
    timeOff: [parseMondayInterval("09:00", "12:00")],
  });

  expect(listStartTimes(calendar)).toEqual(["08:00", "12:00"]);
});

test("slots that have started are not listed", () => {
  const nowMs = Date.parse("2027-01-11T09:01-05:00");

  expect(listStartTimes(buildCalendar({ hours: [8, 11] }), { nowMs })).toEqual([
    "09:30",
    "10:00",
  ]);
});

test("a slot that only touches the window is not listed", () => {
  const window = parseMondayInterval("10:00", "11:00");

  expect(listStartTimes(buildCalendar({ hours: [8, 17] }), { window })).toEqual(
    ["09:30", "10:00", "10:30"],
  );
});

test("a slot that starts between two steps is not free", () => {
  expect(
    isSlotFree(
      buildCalendar({ hours: [8, 17] }),
      parseMondayInterval("09:10", "10:10"),
      0,
    ),
  ).toBe(false);
});
