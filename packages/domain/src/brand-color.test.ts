import fc from "fast-check";
import { expect, test } from "vitest";
import {
  adjustForContrast,
  getContrastRatio,
  getTextColorOn,
} from "./brand-color";

const colors = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
  ["#FF0000", 4],
  ["#0000FF", 8.59],
])("%s has a contrast of %d on white", (color, expectedRatio) => {
  expect(getContrastRatio(color, "#FFFFFF")).toBeCloseTo(expectedRatio, 2);
});

test("text is readable on any brand color", () => {
  fc.assert(
    fc.property(colors, (color) => {
      expect(
        getContrastRatio(getTextColorOn(color), color),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test("any adjusted color is readable on any background", () => {
  fc.assert(
    fc.property(colors, colors, (color, background) => {
      expect(
        getContrastRatio(adjustForContrast(color, background), background),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test("a readable color is not adjusted", () => {
  expect(adjustForContrast("#0B45A8", "#FFFFFF")).toBe("#0B45A8");
});
