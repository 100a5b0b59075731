import { ApiError } from "@doorstep/contract/api-error";
import { MAX_IMPORT_ROW_COUNT } from "@doorstep/contract/csv";
import { partition } from "es-toolkit/array";
import { detectLayout } from "./detect-layout";
import { countFilledCells, parseCsv, type CsvRow } from "./parse-csv";
import type { ColumnRules } from "./recognize-columns";

export interface Table {
  delimiter: string;
  /** One per column. A column without a name has an empty string. */
  headers: string[];
  rows: CsvRow[];
  /** Titles, totals, comments, dividers and repeated headers. */
  nonDataRows: CsvRow[];
}

const DIVIDER = /^[-–—=_*~`.\s]*$/;
const TOTAL_LABEL = /^(grand |sub-?)?totals?:?$/i;
const COMMENT =
  /^(# |(generated|exported|printed|source)\b.*[\d:]|page \d+ of \d+$)/i;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw new ApiError("import_not_utf8");
  }
}

function assertNoNul(text: string): void {
  const index = text.indexOf("\0");
  if (index === -1) return;

  const line = text.slice(0, index).split("\n").length;
  throw new ApiError("import_not_utf8", {
    message: `Line ${line} holds a hidden character that can't be read. Open the file in your spreadsheet, save it as “CSV UTF-8” and choose that copy.`,
  });
}

function isDataRow(row: CsvRow, headerRow: CsvRow | undefined): boolean {
  const firstCell = row.cells.find((cell) => cell !== "") ?? "";
  if (row.cells.every((cell) => DIVIDER.test(cell))) return false;
  if (TOTAL_LABEL.test(firstCell)) return false;
  if (countFilledCells(row) === 1 && COMMENT.test(firstCell)) return false;
  if (!headerRow) return true;

  return (
    row.line > headerRow.line &&
    row.cells.some((cell, index) => cell !== headerRow.cells[index])
  );
}

/** Splits an uploaded file into header and rows, or throws an `ApiError` that names the cause. */
export function readTable(content: Buffer, rules: ColumnRules): Table {
  const text = decodeText(content).replace(/\r\n?/g, "\n");
  assertNoNul(text);

  const { delimiter, headerRow } = detectLayout(text, rules);

  // The factor leaves room for titles and for an empty row after each row.
  const csv = parseCsv(text, delimiter, 3 * MAX_IMPORT_ROW_COUNT);
  if (csv.quoteErrorLine !== undefined) {
    throw new ApiError("import_invalid", {
      message: `Line ${csv.quoteErrorLine} has a quotation mark (") without its pair. Close or remove it, and choose the file again.`,
    });
  }

  const [rows, nonDataRows] = partition(
    csv.rows.filter((row) => row.line !== headerRow?.line),
    (row) => isDataRow(row, headerRow),
  );
  if (csv.isTruncated || rows.length > MAX_IMPORT_ROW_COUNT)
    throw new ApiError("import_too_large");

  const [firstRow] = rows;
  if (!firstRow) throw new ApiError("import_empty");

  return {
    delimiter,
    headers: headerRow?.cells ?? firstRow.cells.map(() => ""),
    rows,
    nonDataRows,
  };
}
