import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { listWeekDays } from "../../platform/format/local-days";
import {
  createTimeAxis,
  filterByDay,
  getAxisMinute,
  listAxisHours,
} from "./time-axis";

beforeAll(() => {
  vi.stubEnv("TZ", "America/New_York");
});
afterAll(() => {
  vi.unstubAllEnvs();
});

function parseDay(date) {
  return new Date(`${date}T00:00`);
}

test.each([
  ["2027-01-11", [0, 1, 2, 3]],
  ["2027-03-14", [0, 1, 3, 4]],
  ["2027-11-07", [0, 1, 1, 2]],
])("the axis of %s begins with the hours %j", (date, expectedHours) => {
  const hours = listAxisHours(createTimeAxis([parseDay(date)]));

  expect(hours.slice(0, 4).map(({ hour }) => hour)).toEqual(expectedHours);
});

test("the two occurrences of a repeated time are an hour apart in the week view", () => {
  const days = listWeekDays(parseDay("2027-11-01"));
  const axis = createTimeAxis(days);

  expect(getAxisMinute(axis, days[6], "2027-11-07T01:30-04:00")).toBe(90);
  expect(getAxisMinute(axis, days[6], "2027-11-07T01:30-05:00")).toBe(150);
});

test.each(["2027-03-08", "2027-11-01"])(
  "9:00 lies on the 9 AM line on every day of the week of %s",
  (weekStart) => {
    const days = listWeekDays(parseDay(weekStart));
    const axis = createTimeAxis(days);
    const { axisMinute } = listAxisHours(axis).find(({ hour }) => hour === 9);

    const positions = days.map((day) =>
      getAxisMinute(axis, day, new Date(day).setHours(9)),
    );

    expect(positions).toEqual(Array(7).fill(axisMinute));
  },
);

test("a period of several days fills the column of a day in its middle", () => {
  const days = listWeekDays(parseDay("2027-11-01"));
  const axis = createTimeAxis(days);

  expect(getAxisMinute(axis, days[2], "2027-11-01T15:00")).toBe(0);
  expect(getAxisMinute(axis, days[2], "2027-11-05T09:00")).toBe(25 * 60);
});

test("a period that ends at midnight is not part of the next day", () => {
  const periods = [{ start: "2027-01-11T23:00", end: "2027-01-12T00:00" }];

  expect(filterByDay(periods, parseDay("2027-01-12"))).toEqual([]);
});
