import { expect, test } from "vitest";
import { isJobOverdue } from "./job-overdue";

const slotEnd = "2027-01-11T16:00:00Z";

test("a booked job is not overdue before its slot ends", () => {
  const now = new Date("2027-01-11T15:59:59Z");

  expect(isJobOverdue({ status: "booked", slotEnd }, now)).toBe(false);
});

test("a booked job is overdue once its slot ends", () => {
  const now = new Date(slotEnd);

  expect(isJobOverdue({ status: "booked", slotEnd }, now)).toBe(true);
});

test("a started job is not overdue after its slot ends", () => {
  const now = new Date("2027-01-12T16:00:00Z");

  expect(isJobOverdue({ status: "in_progress", slotEnd }, now)).toBe(false);
});
