/**
 * Makes the seed all-or-nothing across its many transactions. The row in `demo.seed` is written
 * before the first and completed after the last, and a start that finds it incomplete begins again.
 */
import {
  createDatabase,
  createPool,
  type Database,
} from "@doorstep/server/platform/database/connection";
import { migrateDatabase } from "@doorstep/server/platform/database/migrate";
import { sql } from "kysely";
import { pino } from "pino";
import { PROFESSIONALS } from "./data/businesses";
import { HOMEOWNERS } from "./data/homeowners";

export interface CompletedSeed {
  businessId: string;
  /** The day of the latest seed or top-up. */
  dayIndex: number;
}

const DEMO_EMAILS = [...PROFESSIONALS, ...HOMEOWNERS].map(({ email }) => email);

export async function runOnMigratedDatabase<Result>(
  databaseUrl: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const logger = pino({ level: "error" });
  const pool = createPool(databaseUrl, (error) => logger.error(error));

  try {
    await migrateDatabase(pool, logger);
    await pool.query(`
      create schema if not exists demo;
      create table if not exists demo.seed (business_id uuid, day_index integer);
    `);

    return await work(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

export async function findCompletedSeed(
  db: Database,
): Promise<CompletedSeed | undefined> {
  const { rows } = await sql<CompletedSeed>`
    select business_id, day_index from demo.seed where business_id is not null
  `.execute(db);

  return rows[0];
}

export async function saveCompletedSeed(
  db: Database,
  { businessId, dayIndex }: CompletedSeed,
): Promise<void> {
  await sql`
    update demo.seed set business_id = ${businessId}, day_index = ${dayIndex}
  `.execute(db);
}

/** Empties every table. The next migration run recreates the task queue. */
async function discardPartialSeed(db: Database): Promise<void> {
  const tables = (await db.introspection.getTables())
    .filter((table) => table.schema === "public" && !table.isView)
    .map((table) => sql.table(table.name));

  await sql`
    truncate ${sql.join(tables)} restart identity;
    drop schema graphile_worker cascade;
  `.execute(db);
}

/** Prepares the database for seeding. Returns false if it holds an account that no seed created. */
export async function beginSeed(db: Database): Promise<boolean> {
  const { rows: seeds } = await sql`select from demo.seed`.execute(db);
  const { rows: accounts } = await sql<{ email: string }>`
    select email from users union select email from clients
  `.execute(db);

  const wasInterrupted = seeds.length > 0;
  const hasOtherAccounts = accounts.some(
    ({ email }) => !wasInterrupted || !DEMO_EMAILS.includes(email),
  );
  if (hasOtherAccounts) return false;

  if (wasInterrupted) await discardPartialSeed(db);
  else await sql`insert into demo.seed default values`.execute(db);

  return true;
}
