import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
} from "kysely";
import { randomUUID } from "node:crypto";
import pg from "pg";

/** These bound the memory of each connection. Longer statements are bulk inserts, whose text rarely repeats. */
const MAX_STATEMENT_COUNT = 1000;
const MAX_STATEMENT_LENGTH = 5000;

/** PostgreSQL's "cached plan must not change result type", after a migration has altered a table. */
const STALE_STATEMENT_CODE = "0A000";

const UNPREPARED_COMMENT = "/* unprepared */";

/** Pass it to `modifyEnd` of a query whose best plan depends on its values. PostgreSQL then plans each execution. */
export const UNPREPARED = sql.raw(UNPREPARED_COMMENT);

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (text.endsWith(UNPREPARED_COMMENT)) return undefined;

  const hasCapacity =
    text.length <= MAX_STATEMENT_LENGTH &&
    statementNamesByText.size < MAX_STATEMENT_COUNT;
  if (hasCapacity && !statementNamesByText.has(text))
    statementNamesByText.set(text, randomUUID());

  return statementNamesByText.get(text);
}

class PreparingClient implements PostgresPoolClient {
  constructor(private readonly client: pg.PoolClient) {}

  query<Row>(
    text: string,
    values: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>>;
  query(cursor: PostgresCursor<unknown>): never;
  async query(
    text: unknown,
    values: readonly unknown[] = [],
  ): Promise<unknown> {
    if (typeof text !== "string") throw new Error("Cursors are not supported");

    try {
      const name = values.length > 0 ? getStatementName(text) : undefined;

      return await this.client.query({ name, text, values: [...values] });
    } catch (error) {
      // New names make every connection prepare its statements again.
      if (
        error instanceof pg.DatabaseError &&
        error.code === STALE_STATEMENT_CODE
      )
        statementNamesByText.clear();
      throw error;
    }
  }

  release(shouldDestroy?: boolean): void {
    this.client.release(shouldDestroy);
  }
}

/** Adapts `pool` for Kysely so that queries run as named prepared statements, which each connection parses once. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => new PreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}
