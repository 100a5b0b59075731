import type { ImportField } from "@doorstep/contract/csv";
import {
  priceItemInputSchema,
  type PriceItemInput,
} from "@doorstep/contract/prices";
import type { CentsRange, PriceUnit } from "@doorstep/domain/quotes";
import { getLabelKey } from "@doorstep/domain/text-keys";
import type { MappedRow } from "./mapped-row";
import {
  BOOLEANS_BY_LABEL,
  JOB_TYPES_BY_LABEL,
  TRADES_BY_LABEL,
  UNITS_BY_LABEL,
} from "./price-vocabulary";
import { readAmount, type AmountFormat } from "./read-amount";

/** The "/hr" of "$95/hr", or the " per m²" of "12 per m²". */
const UNIT_SUFFIX = /(?: ?\/ ?| per )(\p{L}.*)$/iu;

/** "80-120", "$80–$120" or "80 to 120". */
const PRICE_RANGE = /^([^-–—]+?)(?:[-–—]| to )(.+)$/i;

const UNIT_ADVICE = "A price is per job, per hour or per m².";

/** Returns the value that the cell names, or undefined for a blank cell. */
function readChoice<Value>(
  row: MappedRow,
  field: ImportField,
  valuesByLabel: ReadonlyMap<string, Value>,
  advice: string,
): Value | undefined {
  const text = row.getText(field);
  if (text === "") return undefined;

  const value = valuesByLabel.get(
    getLabelKey(text.replace(/^per /i, "").replace("&", "and")),
  );
  if (value === undefined)
    throw row.createError(
      field,
      `${advice} Change it, or don't import this column.`,
    );

  return value;
}

function readUnit(row: MappedRow): PriceUnit {
  const columnUnit = readChoice(row, "unit", UNITS_BY_LABEL, UNIT_ADVICE);
  const suffix = UNIT_SUFFIX.exec(row.getText("price"))?.[1];
  if (suffix === undefined) return columnUnit ?? "job";

  const suffixUnit = UNITS_BY_LABEL.get(getLabelKey(suffix));
  if (!suffixUnit) throw row.createError("price", UNIT_ADVICE);
  if (columnUnit && columnUnit !== suffixUnit)
    throw row.createError("unit", "The price names another unit. Keep one.");

  return suffixUnit;
}

function readRange(row: MappedRow, format: AmountFormat): CentsRange {
  const priceText = row.getText("price").replace(UNIT_SUFFIX, "");
  const [, minText = priceText, maxText = priceText] =
    PRICE_RANGE.exec(priceText) ?? [];
  const maxPriceText = row.getText("maxPrice");

  return {
    minCents: readAmount(row, "price", minText, format),
    maxCents: maxPriceText
      ? readAmount(row, "maxPrice", maxPriceText, format)
      : readAmount(row, "price", maxText, format),
  };
}

/** `defaults` apply where the row names no trade or job type. */
export function readPriceRow(
  row: MappedRow,
  defaults: Pick<PriceItemInput, "trade" | "jobType">,
  format: AmountFormat,
): PriceItemInput {
  const name = row.getText("name");
  const trade = readChoice(
    row,
    "trade",
    TRADES_BY_LABEL,
    "Doorstep has no such trade.",
  );
  const jobType = readChoice(
    row,
    "jobType",
    JOB_TYPES_BY_LABEL,
    "Doorstep has no such job type.",
  );
  if (name === "" && !jobType)
    throw row.createError("name", "Say what this price is for.");

  return row.validateRecord(priceItemInputSchema, {
    name,
    trade: trade ?? defaults.trade,
    jobType: jobType ?? defaults.jobType,
    ...readRange(row, format),
    unit: readUnit(row),
    calloutFeeCents: readAmount(
      row,
      "calloutFee",
      row.getText("calloutFee") || "0",
      format,
    ),
    active: readChoice(
      row,
      "active",
      BOOLEANS_BY_LABEL,
      "This must be yes or no.",
    ),
  });
}
