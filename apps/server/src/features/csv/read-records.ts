import type {
  ColumnMapping,
  ImportPreview,
  RowMessage,
} from "@doorstep/contract/csv";
import { getExcerpt, MappedRow, RowError } from "./mapped-row";
import type { CsvRow } from "./parse-csv";
import { readTable, type Table } from "./read-table";
import {
  findMappingError,
  recognizeColumns,
  type ColumnRules,
} from "./recognize-columns";

export interface MappedTable extends Table {
  mapping: ColumnMapping;
  rules: ColumnRules;
}

/** A file as it was read, before any comparison with stored rows. */
export interface ImportFile<Item> extends Omit<
  ImportPreview,
  "newCount" | "duplicateCount"
> {
  records: { line: number; item: Item }[];
}

/** Reads `content` with `chosenMapping`, or else with the columns that are recognized by name. */
export function readMappedTable(
  content: Buffer,
  rules: ColumnRules,
  chosenMapping: ColumnMapping | undefined,
): MappedTable {
  const table = readTable(content, rules);
  const mapping = chosenMapping
    ? table.headers.map((_header, index) => chosenMapping[index] ?? null)
    : recognizeColumns(table.headers, rules);

  return { ...table, mapping, rules };
}

function describeColumns({
  headers,
  rows,
  mapping,
}: MappedTable): ImportPreview["columns"] {
  return headers.map((header, index) => ({
    header: getExcerpt(header) || `Column ${index + 1}`,
    example: getExcerpt(
      rows.find(({ cells }) => cells[index])?.cells[index] ?? "",
    ),
    field: mapping[index] ?? null,
  }));
}

function describeNonDataRow({ line, cells }: CsvRow): RowMessage {
  return {
    line,
    message: `“${getExcerpt(cells.join(" ").trim())}” looks like a heading, a note or a total.`,
  };
}

/**
 * An unquoted delimiter, as in 1,250.00, shifts the cells after it. Extra cells are
 * harmless only if they are empty and every row has them, as with a trailing delimiter.
 */
function assertNoExtraCells(
  cells: string[],
  columnCount: number,
  minCellCount: number,
): void {
  const extraCells = cells.slice(columnCount);
  if (extraCells.length === 0) return;

  if (cells.length > minCellCount || extraCells.some((cell) => cell !== "")) {
    throw new RowError(
      `This row has ${cells.length} cells, but the file has ${columnCount} columns. Put quotation marks around a value that holds a comma or a semicolon.`,
    );
  }
}

/** Converts each row with `readRow`, and collects the `RowError`s that it throws. */
export function readRecords<Item>(
  table: MappedTable,
  readRow: (row: MappedRow) => Item,
): ImportFile<Item> {
  const { headers, rows, mapping, rules } = table;
  const file: ImportFile<Item> = {
    columns: describeColumns(table),
    mappingError: findMappingError(mapping, rules),
    skippedRows: table.nonDataRows.map(describeNonDataRow),
    invalidRows: [],
    records: [],
  };
  if (file.mappingError) return file;

  const minCellCount = Math.min(...rows.map(({ cells }) => cells.length));

  for (const { line, cells } of rows) {
    if (!cells.some((cell, index) => cell !== "" && mapping[index])) {
      file.skippedRows.push({
        line,
        message: "The imported columns are empty.",
      });
      continue;
    }

    try {
      assertNoExtraCells(cells, headers.length, minCellCount);
      file.records.push({
        line,
        item: readRow(new MappedRow(cells, mapping, rules)),
      });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;

      file.invalidRows.push({ line, message: error.message });
    }
  }

  return file;
}
