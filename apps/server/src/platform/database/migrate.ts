import { runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { MIGRATIONS } from "../../migrations";
import { createWorkerLogger } from "../tasks/worker-logger";
import { createDatabase } from "./connection";

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Applies pending migrations. An advisory lock makes processes that start together take turns. */
export async function migrateDatabase(
  pool: Pool,
  logger: Logger,
): Promise<void> {
  const db = createDatabase(pool).withoutPlugins();
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      createMigration(statements),
    ]),
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  await db.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(
      lockHolder,
    );
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });

    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error("Database migration failed", { cause: error });
  });
}
