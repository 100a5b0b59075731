import { parseISO } from "date-fns/parseISO";
import { expect, test } from "vitest";
import { listMonthWeeks, shiftMonth } from "./local-days";

test.each([
  ["2027-01-31", 1, "2027-02-01"],
  ["2027-01-01", -1, "2026-12-01"],
])("shifting %s by %i months gives %s", (day, monthCount, expectedDay) => {
  expect(shiftMonth(parseISO(day), monthCount)).toEqual(parseISO(expectedDay));
});

test.each([
  ["2027-01-01", 0, "2026-12-27", "2027-02-06"],
  ["2027-02-01", 1, "2027-02-01", "2027-03-14"],
  ["2027-08-01", 1, "2027-07-26", "2027-09-05"],
])(
  "the grid of %s with first weekday %i runs from %s to %s",
  (monthStart, firstWeekday, expectedFirstDay, expectedLastDay) => {
    const days = listMonthWeeks(parseISO(monthStart), firstWeekday).flat();

    expect(days[0]).toEqual(parseISO(expectedFirstDay));
    expect(days.at(-1)).toEqual(parseISO(expectedLastDay));
  },
);
