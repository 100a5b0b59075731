import { MIGRATIONS } from "@doorstep/server/migrations/index";
import { createPool } from "@doorstep/server/platform/database/connection";
import { migrateDatabase } from "@doorstep/server/platform/database/migrate";
import { createLogger } from "@doorstep/server/platform/logging/logger";
import { noop, range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase } from "../../dev/database";
import { createDevSettings } from "../../dev/settings";

test("four servers that migrate an empty database together apply each migration once", async () => {
  const database = await createTemporaryDatabase();
  const logger = createLogger(createDevSettings(database.url));
  const pools = range(4).map(() => createPool(database.url, noop));
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.end()));
    await database.drop();
  });

  await Promise.all(pools.map((pool) => migrateDatabase(pool, logger)));

  const { rows } = await pools[0].query(
    "select name from kysely_migration order by name",
  );
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});
