import { chunk } from "es-toolkit/array";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_INSERT = 1000;

export function splitIntoInsertChunks<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, MAX_ROWS_PER_INSERT);
}
