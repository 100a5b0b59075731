import { ApiError } from "@doorstep/contract/api-error";
import { MAX_IMPORT_COLUMN_COUNT } from "@doorstep/contract/csv";
import Papa from "papaparse";
import { unescapeCell } from "./spreadsheet-text";

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  cells: string[];
}

interface ParsedCsv {
  /** Excludes empty rows. */
  rows: CsvRow[];
  /** The line of the first row with an unbalanced quotation mark. Rows from there on are unreliable. */
  quoteErrorLine: number | undefined;
  /** True if content follows the last parsed row. */
  isTruncated: boolean;
}

/** Zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/** Papa Parse treats a cell as quoted only if the quotation mark is its first character. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(
    new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, "gm"),
    "$1$2",
  );
}

function cleanCell(cell: string): string {
  if (cell === "") return cell;

  return unescapeCell(
    cell.replace(INVISIBLE_CHARACTERS, "").normalize().trim(),
  );
}

/** Parses up to `maxRowCount` rows, empty ones included, of `text` whose lines end in LF. */
export function parseCsv(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedCsv {
  const input = removeSpacesBeforeQuotes(text, delimiter);
  const { data, errors, meta } = Papa.parse<string[]>(input, {
    delimiter,
    newline: "\n",
    preview: maxRowCount,
    // Fast mode splits the whole input, and leaves meta.cursor one row past the preview.
    fastMode: false,
  });

  if (data.some((cells) => cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw new ApiError("import_too_large", {
      message: `A file can hold up to ${MAX_IMPORT_COLUMN_COUNT} columns. Delete the ones you don't need.`,
    });
  }

  const rows: CsvRow[] = [];
  let line = 1;
  for (const cells of data) {
    rows.push({ line, cells: cells.map(cleanCell) });
    line += cells.join("").split("\n").length;
  }

  const errorRowIndex = errors[0]?.row;

  return {
    rows: rows.filter((row) => countFilledCells(row) > 0),
    quoteErrorLine:
      errorRowIndex === undefined ? undefined : rows[errorRowIndex]?.line,
    isTruncated: meta.truncated && /[^\s,;|"]/.test(input.slice(meta.cursor)),
  };
}

export function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell !== "").length;
}
