import { expect, onTestFinished, test, vi } from "vitest";
import { createDateFormat } from "./date-format";

// Times without an offset are local, so these tests hold in any time zone.
const NOW = new Date("2027-01-08T09:00");
const format = createDateFormat({
  locale: "en-US",
  uses24HourClock: null,
  now: NOW,
});

test.each([
  ["2027-01-09T09:00", "2027-01-09T11:00", "Tomorrow 9:00–11:00 AM"],
  ["2027-01-08T11:00", "2027-01-08T13:30", "Today 11:00 AM–1:30 PM"],
  ["2027-01-11T23:00", "2027-01-12T00:00", "Mon, Jan 11, 11:00 PM–12:00 AM"],
  ["2027-01-11T09:00", "2027-01-12T00:00", "Mon, Jan 11, 9:00 AM–12:00 AM"],
  [
    "2026-12-30T08:00",
    "2027-01-07T17:00",
    "Wed, Dec 30, 2026, 8:00 AM – Yesterday 5:00 PM",
  ],
])("%s to %s reads %j", (start, end, expectedText) => {
  expect(format.formatPeriod(start, end).replace(/\s/g, " ")).toBe(
    expectedText,
  );
});

test("the device's 24-hour setting overrides the locale", () => {
  const { formatTime } = createDateFormat({
    locale: "en-US",
    uses24HourClock: true,
    now: NOW,
  });

  expect(formatTime("2027-01-08T00:30")).toBe("00:30");
});

test("remaining time is rounded down to whole hours", () => {
  expect(format.formatTimeUntil("2027-01-08T12:50")).toBe("3 h");
});

test.each([
  [0, "12 AM"],
  [13, "1 PM"],
  [24, "Midnight"],
])("hour %i reads %j", (hour, expectedText) => {
  expect(format.formatHour(hour).replace(/\s/g, " ")).toBe(expectedText);
});

test("a range across a clock change names both zones", () => {
  vi.stubEnv("TZ", "America/New_York");
  onTestFinished(() => void vi.unstubAllEnvs());

  const text = format.formatTimeRange("2027-11-07T05:00Z", "2027-11-07T06:00Z");

  expect(text.replace(/\s/g, " ")).toBe("1:00 AM EDT–1:00 AM EST");
});
