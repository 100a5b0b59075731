import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { ColumnNamePlugin } from "./column-name-plugin";
import { createPreparingPool } from "./preparing-pool";
import type { DB } from "./tables.generated";

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** Longer than pg's 10 seconds, because a new connection must prepare every statement again. */
const IDLE_TIMEOUT_MS = 300_000;

// pg returns these types as text. Every stored value fits a JavaScript number.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
// Several times faster than pg's parser, which also handles years BC and infinity. No such value is stored.
typeParsers.setTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
  (text) => new Date(text),
);

export function createPool(
  databaseUrl: string,
  handleConnectionError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Detects a connection that the network dropped without closing it.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // No query here runs long enough to repay just-in-time compilation.
    options: "-c jit=off",
    types: typeParsers,
  });

  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on("error", handleConnectionError);
  pool.on("connect", (client) => client.on("error", handleConnectionError));

  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new ColumnNamePlugin()],
  });
}
