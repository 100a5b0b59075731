import { maxBy, takeWhile } from "es-toolkit/array";
import { countFilledCells, parseCsv, type CsvRow } from "./parse-csv";
import { recognizeColumns, type ColumnRules } from "./recognize-columns";

interface Layout {
  delimiter: string;
  /** Undefined if the file starts with data. */
  headerRow: CsvRow | undefined;
}

/** The start of the file, parsed with one candidate delimiter. */
interface Sample {
  delimiter: string;
  rows: CsvRow[];
}

const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 25;

/** An e-mail address, an amount, a phone number or a street address. */
const DATA_CELL = /@|^\P{L}*\d/u;

function hasDataCell({ cells }: CsvRow): boolean {
  return cells.some((cell) => DATA_CELL.test(cell));
}

function hasSeveralCells(row: CsvRow): boolean {
  return countFilledCells(row) > 1;
}

function scoreHeader(row: CsvRow, rules: ColumnRules): number {
  const knownCount = recognizeColumns(row.cells, rules).filter(
    (field) => field !== null,
  ).length;

  // One known word, such as the category "Service", does not make a data row the header.
  return knownCount === 1 && hasDataCell(row) ? 0 : knownCount;
}

function findKnownHeader(
  samples: Sample[],
  rules: ColumnRules,
): Layout | undefined {
  const candidates = samples.flatMap(({ delimiter, rows }) =>
    rows.filter(hasSeveralCells).map((headerRow) => ({
      delimiter,
      headerRow,
      score: scoreHeader(headerRow, rules),
    })),
  );

  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

function guessLayout(samples: Sample[], rules: ColumnRules): Layout {
  const { delimiter = ",", rows = [] } =
    maxBy(samples, (sample) => sample.rows.filter(hasSeveralCells).length) ??
    {};

  const wideRows = rows.filter(hasSeveralCells);
  const singleCellHeader = takeWhile(
    rows,
    (row) => row.cells.length === 1,
  ).findLast((row) => scoreHeader(row, rules) > 0);

  // In a file of one column, a comma is part of a name. A tab never is.
  if (singleCellHeader && !wideRows.some(hasDataCell))
    return { delimiter: "\t", headerRow: singleCellHeader };

  const [firstWideRow] = wideRows;

  return {
    delimiter,
    headerRow:
      firstWideRow && !hasDataCell(firstWideRow) ? firstWideRow : undefined,
  };
}

/**
 * Picks the delimiter and the row that give the most known column names.
 * Papa Parse's own guess compares cell counts, which title rows and decimal commas distort.
 */
export function detectLayout(text: string, rules: ColumnRules): Layout {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT)
      .rows,
  }));

  return findKnownHeader(samples, rules) ?? guessLayout(samples, rules);
}
