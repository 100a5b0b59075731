import type { Context } from "../context";
import { runTransaction, type Transaction } from "./transaction";

export const BATCH_SIZE = 100;

/** Repeats `processBatch`, each time in its own transaction, until it returns a row count of 0. */
export async function processInBatches(
  context: Context,
  processBatch: (tx: Transaction) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(context, processBatch);
  } while (rowCount > 0);
}
