/** The values that a price list's cells can name, by label key. */
import {
  getJobTypeLabel,
  getTradeLabel,
  JOB_TYPES,
  TRADES,
} from "@doorstep/domain/catalog";
import type { PriceUnit } from "@doorstep/domain/quotes";
import { getLabelKey } from "@doorstep/domain/text-keys";

function indexByLabel<Value>(
  entries: [Value, string[]][],
): ReadonlyMap<string, Value> {
  return new Map(
    entries.flatMap(([value, labels]) =>
      labels.map((label) => [getLabelKey(label), value] as const),
    ),
  );
}

export const TRADES_BY_LABEL = indexByLabel(
  TRADES.map((trade) => [trade, [getTradeLabel(trade)]]),
);

export const JOB_TYPES_BY_LABEL = indexByLabel(
  JOB_TYPES.map((jobType) => [jobType, [getJobTypeLabel(jobType)]]),
);

export const UNITS_BY_LABEL = indexByLabel<PriceUnit>([
  [
    "job",
    [
      "job",
      "each",
      "ea",
      "item",
      "unit",
      "piece",
      "pc",
      "pcs",
      "visit",
      "service",
      "flat",
      "flat rate",
      "fixed",
    ],
  ],
  ["hour", ["hour", "hours", "hourly", "hr", "hrs", "h"]],
  [
    "sqm",
    [
      "sqm",
      "m²",
      "square meter",
      "square meters",
      "square metre",
      "square metres",
    ],
  ],
]);

export const BOOLEANS_BY_LABEL = indexByLabel([
  [true, ["yes", "y", "true", "t", "1", "on", "active"]],
  [
    false,
    ["no", "n", "false", "f", "0", "off", "inactive", "not active", "archived"],
  ],
]);
