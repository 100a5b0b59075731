import { createTemporaryDatabase } from "../../dev/database";
import { runOnMigratedDatabase } from "../../dev/demo/seed-state";

/** Vitest's global setup. Copying a migrated database takes a tenth of the time of migrating a new one. */
export default async function createTemplateDatabase() {
  const database = await createTemporaryDatabase();
  await runOnMigratedDatabase(database.url, async () => {});
  process.env.TEMPLATE_DATABASE = database.name;

  return () => database.drop();
}
