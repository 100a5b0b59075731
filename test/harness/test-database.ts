import { createTemporaryDatabase, runAsMaintenance } from "../../dev/database";

/** Copies the run's template database. Without one, the database is empty and the server migrates it. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE);

  // Neither changes a result. They save a disk flush per commit, and planning that costs more than reading these few rows.
  await runAsMaintenance((client) =>
    client.query(`
      alter database ${database.name} set synchronous_commit = off;
      alter database ${database.name} set plan_cache_mode = force_generic_plan`),
  );

  return database;
}
