import { expect, test } from "vitest";
import {
  DEFAULT_WORKING_RANGES,
  getDefaultSlotMinutes,
  mergeWorkingRanges,
} from "./working-hours";

test("touching and overlapping ranges of one weekday are merged", () => {
  const mergedRanges = mergeWorkingRanges([
    { weekday: 2, startMinute: 480, endMinute: 600 },
    { weekday: 1, startMinute: 720, endMinute: 900 },
    { weekday: 1, startMinute: 480, endMinute: 720 },
    { weekday: 1, startMinute: 500, endMinute: 560 },
  ]);

  expect(mergedRanges).toEqual([
    { weekday: 1, startMinute: 480, endMinute: 900 },
    { weekday: 2, startMinute: 480, endMinute: 600 },
  ]);
});

test("the default slot length is the estimate rounded up to 30 minutes", () => {
  expect(getDefaultSlotMinutes(1.1, DEFAULT_WORKING_RANGES)).toBe(90);
});

test("the default slot length is at most the longest working range", () => {
  expect(getDefaultSlotMinutes(40, DEFAULT_WORKING_RANGES)).toBe(540);
});
