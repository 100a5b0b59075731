import pg from "pg";
import { vi } from "vitest";

const WAIT_TIMEOUT_MS = 20_000;

/** Suspends every transaction at its first write to `tableName`, until `release` is called. */
export async function blockWrites(system, tableName) {
  const connection = new pg.Client(system.database.url);
  await connection.connect();
  await connection.query(`begin; lock table ${tableName} in share mode`);

  async function countBlockedTransactions() {
    await connection.query("select pg_stat_clear_snapshot()");
    const { rowCount } = await connection.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );

    return rowCount;
  }

  return {
    waitForBlockedTransactions: (expectedCount) =>
      vi.waitUntil(
        async () => (await countBlockedTransactions()) >= expectedCount,
        {
          timeout: WAIT_TIMEOUT_MS,
        },
      ),
    release: () => connection.end(),
  };
}
