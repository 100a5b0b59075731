import {
  IMPORT_FIELD_LABELS,
  importFieldSchema,
  type ColumnMapping,
  type ImportField,
} from "@doorstep/contract/csv";
import { uniq } from "es-toolkit/array";
import type { z } from "zod";
import type { ColumnRules } from "./recognize-columns";

const MAX_EXCERPT_LENGTH = 60;

/** What people and programs write in place of a missing value. */
const NULL_MARKER = /^(#?n\/?a|nan|none|null|unknown|\\N|[-–—?]+)$/i;

/** "Na" and "Null" are surnames, so these fields have no null marker. */
const FREE_TEXT_FIELDS: ImportField[] = [
  "name",
  "firstName",
  "lastName",
  "notes",
];

const SPREADSHEET_ERROR =
  /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|N\/A|##+)$/;

/** The user-facing reason why one row cannot be imported. */
export class RowError extends Error {}

export function getExcerpt(text: string): string {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");

  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** A row whose cells are addressed by field. */
export class MappedRow {
  private readonly textByField = new Map<ImportField, string>();

  constructor(
    readonly cells: readonly string[],
    mapping: ColumnMapping,
    rules: ColumnRules,
  ) {
    for (const { field, joinWith } of rules.fields) {
      const values = cells.filter(
        (cell, index) =>
          mapping[index] === field &&
          cell !== "" &&
          (FREE_TEXT_FIELDS.includes(field) || !NULL_MARKER.test(cell)),
      );
      this.textByField.set(field, uniq(values).join(joinWith));

      if (values.some((value) => SPREADSHEET_ERROR.test(value)))
        throw this.createError(
          field,
          "This is a spreadsheet error. Type the value again.",
        );
    }
  }

  /** Returns an empty string for a blank cell or an unmapped field. */
  getMultilineText(field: ImportField): string {
    return this.textByField.get(field) ?? "";
  }

  getText(field: ImportField): string {
    return this.getMultilineText(field).replace(/\s+/g, " ");
  }

  createError(field: ImportField, advice: string): RowError {
    const text = this.getText(field);
    const subject = text === "" ? "is empty." : `“${getExcerpt(text)}”:`;

    return new RowError(`${IMPORT_FIELD_LABELS[field]} ${subject} ${advice}`);
  }

  /** Applies the same schema as the form does, and throws its first issue as a `RowError`. */
  validateRecord<Output, Input>(
    schema: z.ZodType<Output, Input>,
    record: Input,
  ): Output {
    const result = schema.safeParse(record);
    if (result.success) return result.data;

    const { code, path = [], message = "" } = result.error.issues[0] ?? {};
    const field = importFieldSchema.safeParse(path[0]).data;
    if (!field) throw new RowError(message);

    // A value that is too long may be joined from other cells, so the field's own cell is not quoted.
    throw code === "too_big"
      ? new RowError(`${IMPORT_FIELD_LABELS[field]}: ${message}`)
      : this.createError(field, message);
  }
}
