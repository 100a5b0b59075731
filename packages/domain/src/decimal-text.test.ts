import fc from "fast-check";
import { expect, test } from "vitest";
import {
  detectDecimalSeparator,
  formatDecimal,
  parseDecimal,
} from "./decimal-text";

test.each([
  ["123,00", ",", 12300],
  ["1,5", ",", 150],
  ["1.250,00 €", ",", 125000],
  ["1.250", ",", 125000],
  ["1\u202f250,5", ",", 125050],
  ["89.50", ",", 8950],
  ["$1,250", ".", 125000],
  [" 1250.00 ", ".", 125000],
  ["12,50", ".", 1250],
  ["USD 45", ".", 4500],
  ["1,25,000", ".", 12500000],
  [".5", ".", 50],
  ["89.5000", ".", 8950],
  ["-$20", ".", -2000],
])(
  "%j with decimal separator %j is %i hundredths",
  (text, decimalSeparator, value) => {
    expect(parseDecimal(text, { decimalSeparator, scale: 2 })).toEqual({
      isValid: true,
      value,
    });
  },
);

test.each([
  "",
  "$",
  "abc",
  "1e3",
  "12-15",
  "1.2.3",
  "1,2,3",
  "12 5",
  "9".repeat(20),
])("%j is not a number", (text) => {
  expect(parseDecimal(text, { decimalSeparator: ".", scale: 2 }).cause).toBe(
    "not_a_number",
  );
});

test.each(["1.250", "0.125", "0,125"])("%j has too many decimals", (text) => {
  expect(parseDecimal(text, { decimalSeparator: ".", scale: 2 }).cause).toBe(
    "too_many_decimals",
  );
});

test("parseDecimal inverts formatDecimal", () => {
  const formats = fc.record({
    decimalSeparator: fc.constantFrom(".", ","),
    scale: fc.constantFrom(0, 2, 3),
  });

  fc.assert(
    fc.property(fc.integer(), formats, (value, format) => {
      expect(parseDecimal(formatDecimal(value, format), format)).toEqual({
        isValid: true,
        value,
      });
    }),
  );
});

test.each([
  [["1,250", "89.5"], "."],
  [["1,25,000"], undefined],
  [["1,250,000"], "."],
  [["1.250", "89,50 €"], ","],
  [["1.250,00"], ","],
  [["1.250", "45"], undefined],
  [["89.50", "12,50"], undefined],
])("the decimal separator of %j is %j", (texts, expected) => {
  expect(detectDecimalSeparator(texts)).toBe(expected);
});
