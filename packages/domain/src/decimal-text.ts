export type DecimalSeparator = "." | ",";

export interface DecimalFormat {
  decimalSeparator: DecimalSeparator;
  /** Maximum number of decimals. Values are integers in units of 10^-scale. */
  scale: number;
}

export type DecimalParseResult =
  | { isValid: true; value: number }
  | { isValid: false; cause: "not_a_number" | "too_many_decimals" };

const CURRENCY_MARK = /[A-Z]{0,2}[$€£¥₹₩]|^[A-Z]{3}|[A-Z]{3}$/g;

/** Matches "1250", "1,250", "1 250", "1'250" and the Indian "1,25,000". */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([.,'’\s]\d{2,3})*[.,'’\s]\d{3})$/;

function parseWithSeparator(
  text: string,
  decimalSeparator: DecimalSeparator,
  scale: number,
): DecimalParseResult {
  const [integerPart = "", fraction = "", ...extraParts] =
    text.split(decimalSeparator);
  const digits =
    integerPart.replace(/\D/g, "") +
    fraction.padEnd(scale, "0").slice(0, scale);
  const isWellFormed =
    /\d/.test(text) &&
    extraParts.length === 0 &&
    INTEGER_PART.test(integerPart) &&
    /^\d*$/.test(fraction);

  if (!isWellFormed || !Number.isSafeInteger(Number(digits))) {
    return { isValid: false, cause: "not_a_number" };
  }

  // "1.250" could be a digit group, so three decimals are rejected even with a trailing zero.
  const excessDecimals = fraction.slice(scale);
  if (
    /[1-9]/.test(excessDecimals) ||
    (excessDecimals !== "" && fraction.length === 3)
  ) {
    return { isValid: false, cause: "too_many_decimals" };
  }

  return { isValid: true, value: Number(digits) };
}

/**
 * Parses a typed number such as "$1,250" or "123,00" without floating point.
 * The other decimal separator is accepted where it cannot be a group separator ("12,50").
 */
export function parseDecimal(
  text: string,
  { decimalSeparator, scale }: DecimalFormat,
): DecimalParseResult {
  const signedText = text
    .normalize("NFKC")
    .trim()
    .replace(CURRENCY_MARK, "")
    .trim();
  const unsignedText = signedText.replace(/^[-−–]\s*/, "");

  let result = parseWithSeparator(unsignedText, decimalSeparator, scale);
  if (!result.isValid && result.cause === "not_a_number") {
    result = parseWithSeparator(
      unsignedText,
      decimalSeparator === "." ? "," : ".",
      scale,
    );
  }

  const isNegative = unsignedText !== signedText;

  // 0 - value avoids negative zero.
  return result.isValid && isNegative
    ? { isValid: true, value: 0 - result.value }
    : result;
}

/** Returns the currency symbols and codes in `text` that `parseDecimal` ignores. */
export function listCurrencyMarks(text: string): string[] {
  return text.normalize("NFKC").trim().match(CURRENCY_MARK) ?? [];
}

/** Returns the decimal separator that `texts` show, or undefined if they show both or neither, as "1,250" does. */
export function detectDecimalSeparator(
  texts: readonly string[],
): DecimalSeparator | undefined {
  const hasPoint = texts.some((text) =>
    /\.(\d{1,2}(?!\d)|\d{4})|,\d{3}[.,]\d/.test(text),
  );
  const hasComma = texts.some((text) =>
    /,(\d{1,2}(?![\d,])|\d{4})|\.\d{3}[.,]\d/.test(text),
  );
  if (hasPoint === hasComma) return undefined;

  return hasPoint ? "." : ",";
}

/** Formats `value` for a text input: no digit groups, and no decimals when it is whole. */
export function formatDecimal(
  value: number,
  { decimalSeparator, scale }: DecimalFormat,
): string {
  return (value / 10 ** scale)
    .toFixed(scale)
    .replace(/\.0+$/, "")
    .replace(".", decimalSeparator);
}
