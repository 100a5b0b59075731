import { expect, test } from "vitest";
import {
  formatExactMoney,
  formatMoney,
  formatMoneyRange,
} from "./money-format";

const US_DOLLARS = { currency: "USD", locale: "en-US" };

test("a range of whole amounts has no decimals", () => {
  expect(formatMoneyRange(15000, 20000, US_DOLLARS)).toBe("$150–$200");
});

test("a range with equal bounds is one amount", () => {
  expect(formatMoneyRange(8950, 8950, US_DOLLARS)).toBe("$89.50");
});

test("an exact amount keeps its zero decimals", () => {
  expect(formatExactMoney(15000, US_DOLLARS)).toBe("$150.00");
});

test("yen have no decimals", () => {
  expect(formatExactMoney(8000, { currency: "JPY", locale: "en-US" })).toBe(
    "¥8,000",
  );
});

test("the locale sets the separators and keeps the currency", () => {
  expect(formatMoney(125050, { currency: "USD", locale: "de-DE" })).toBe(
    "1.250,50\u00a0$",
  );
});
