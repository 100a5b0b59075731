import type { ImportField } from "@doorstep/contract/csv";
import { centsSchema } from "@doorstep/contract/fields";
import {
  detectDecimalSeparator,
  listCurrencyMarks,
  parseDecimal,
  type DecimalFormat,
} from "@doorstep/domain/decimal-text";
import {
  getCurrencyScale,
  type MoneyLocale,
} from "@doorstep/domain/money-format";
import type { MappedRow } from "./mapped-row";

export interface AmountFormat extends DecimalFormat {
  currency: string;
  /** The code and symbols of `currency`, such as "USD", "$" and "US$". */
  currencyMarks: string[];
}

const MAX_AMOUNT_LENGTH = 40;

/** The file's own amounts decide its decimal separator. If they do not show one, the market's locale does. */
export function detectAmountFormat(
  amountCells: readonly string[],
  { currency, locale }: MoneyLocale,
): AmountFormat {
  const symbols = (["narrowSymbol", "symbol"] as const).flatMap(
    (currencyDisplay) =>
      // International English prefixes the country to an ambiguous symbol.
      listCurrencyMarks(
        (0).toLocaleString("en-001", {
          style: "currency",
          currency,
          currencyDisplay,
        }),
      ),
  );

  return {
    currency,
    currencyMarks: [currency, ...symbols],
    scale: getCurrencyScale(currency),
    decimalSeparator:
      detectDecimalSeparator(amountCells) ??
      detectDecimalSeparator([(0.5).toLocaleString(locale)]) ??
      ".",
  };
}

function describeExcessDecimals(text: string, scale: number): string {
  if (/^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(text))
    return `This could be thousands or decimals. Write ${text.replace(/\D/g, "")}, or use at most ${scale} decimals.`;

  return scale === 0 ? "Use a whole amount." : `Round it to ${scale} decimals.`;
}

/** Returns `text`, which is all or part of the row's `field`, in minor units. */
export function readAmount(
  row: MappedRow,
  field: ImportField,
  text: string,
  format: AmountFormat,
): number {
  const upperCaseText = text.toUpperCase();
  const result =
    text.length > MAX_AMOUNT_LENGTH
      ? undefined
      : parseDecimal(upperCaseText, format);

  if (!result?.isValid) {
    throw row.createError(
      field,
      result?.cause === "too_many_decimals"
        ? describeExcessDecimals(text, format.scale)
        : "Enter an amount in digits, like 125.",
    );
  }

  const foreignMark = [upperCaseText, row.getText("currency").toUpperCase()]
    .flatMap(listCurrencyMarks)
    .find((mark) => !format.currencyMarks.includes(mark));
  if (foreignMark)
    throw row.createError(
      field,
      `Enter the amount in ${format.currency}, not ${foreignMark}.`,
    );

  const issue = centsSchema.safeParse(result.value).error?.issues[0];
  if (issue) throw row.createError(field, issue.message);

  return result.value;
}
