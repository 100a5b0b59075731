import {
  IMPORT_FIELD_LABELS,
  type ColumnMapping,
  type ImportField,
} from "@doorstep/contract/csv";
import { getLabelKey } from "@doorstep/domain/text-keys";
import { memoize } from "es-toolkit/function";

interface FieldRule {
  field: ImportField;
  /** Column names, most specific first. Case, accents, spaces and punctuation are ignored. */
  headers: string[];
  /** Joins the cells of several columns. Without it, the field takes at most one column. */
  joinWith?: string;
}

export interface ColumnRules {
  fields: FieldRule[];
  /** Rewrites the label keys of all headers before they are looked up. */
  normalizeHeaderKeys?: (headerKeys: string[]) => string[];
  /** Each group needs a column for at least one of its fields. */
  requiredGroups: [ImportField, ...ImportField[]][];
}

const CURRENCY_SUFFIX = new RegExp(
  `[\\s_(\\[](${Intl.supportedValuesOf("currency").join("|")})[)\\]]?$`,
  "i",
);

const listHeaderKeys = memoize((rule: FieldRule) =>
  rule.headers.map(getLabelKey),
);

/** Maps each field to the columns that bear its most specific name, or any of its names if it joins columns. */
export function recognizeColumns(
  headers: readonly string[],
  rules: ColumnRules,
): ColumnMapping {
  const rawKeys = headers.map((header) =>
    getLabelKey(header.replace(CURRENCY_SUFFIX, "")),
  );
  const headerKeys = rules.normalizeHeaderKeys?.(rawKeys) ?? rawKeys;
  const fieldsByKey = new Map<string, ImportField>();

  for (const rule of rules.fields) {
    const matchingKeys = listHeaderKeys(rule).filter((key) =>
      headerKeys.includes(key),
    );

    for (const key of rule.joinWith ? matchingKeys : matchingKeys.slice(0, 1))
      fieldsByKey.set(key, rule.field);
  }

  return headerKeys.map((key) => fieldsByKey.get(key) ?? null);
}

/** Returns the user-facing reason why rows cannot be read with `mapping`, or null. */
export function findMappingError(
  mapping: ColumnMapping,
  rules: ColumnRules,
): string | null {
  const missingGroup = rules.requiredGroups.find(
    (fields) => !fields.some((field) => mapping.includes(field)),
  );
  if (missingGroup)
    return `No column is set to “${IMPORT_FIELD_LABELS[missingGroup[0]]}”. Choose the one that holds it.`;

  const repeatedRule = rules.fields.find(
    ({ field, joinWith }) =>
      !joinWith && mapping.indexOf(field) !== mapping.lastIndexOf(field),
  );

  return repeatedRule
    ? `More than one column is set to “${IMPORT_FIELD_LABELS[repeatedRule.field]}”. Keep one of them.`
    : null;
}
