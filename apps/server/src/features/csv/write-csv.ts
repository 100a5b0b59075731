import { getCurrencyScale } from "@doorstep/domain/money-format";
import Papa from "papaparse";
import { NEEDS_ESCAPE } from "./spreadsheet-text";

/** The getter of each column's cell, by header. */
type CsvColumns<Item> = Record<string, (item: Item) => string | number | null>;

export function writeCsv<Item>(
  items: readonly Item[],
  columns: CsvColumns<Item>,
): string {
  const getters = Object.values(columns);
  const rows = items.map((item) => getters.map((getCell) => getCell(item)));

  const csv = Papa.unparse([Object.keys(columns), ...rows], {
    escapeFormulae: NEEDS_ESCAPE,
    // Spreadsheets may also split on these, which would start a new cell that is not escaped.
    quotes: (cell) => /[;\t]/.test(String(cell)),
  });

  // Without the byte order mark, Excel reads the file in the system's legacy encoding.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Formats as a plain number with the decimals of `currency`: "-1250.00". */
export function formatAmountCell(cents: number, currency: string): string {
  const scale = getCurrencyScale(currency);

  return (cents / 10 ** scale).toFixed(scale);
}
