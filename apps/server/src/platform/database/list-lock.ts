import { sql } from "kysely";
import type { DB } from "./tables.generated";
import type { Transaction } from "./transaction";

/**
 * Serializes the writers that check a business's rows in `table` for duplicates, until `tx` ends.
 * A row lock cannot cover rows that do not exist yet. Take this lock before any row lock.
 */
export async function lockList(
  tx: Transaction,
  table: keyof DB,
  businessId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${table}), hashtext(${businessId}))`.execute(
    tx.db,
  );
}
