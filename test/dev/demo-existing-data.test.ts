import { expect, test } from "vitest";
import { prepareDemoData } from "../../dev/demo";
import { beginSeed, runOnMigratedDatabase } from "../../dev/demo/seed-state";
import { createOwner } from "../factories/accounts";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function listBusinessesAfterStart() {
  await prepareDemoData({
    databaseUrl: system.database.url,
    fileDirectory: system.fileDirectory,
    now: system.ports.clock.getNow(),
  });

  return system.query("select name from businesses");
}

test("a database that was in use before any seed is left alone", async () => {
  await system.query("drop schema if exists demo cascade");
  await createOwner(system, { email: "owner@example.com", name: "Lee & Sons" });

  expect(await listBusinessesAfterStart()).toEqual([{ name: "Lee & Sons" }]);
});

test("an interrupted seed is not discarded once someone else has signed up", async () => {
  await system.query("drop schema if exists demo cascade");
  await runOnMigratedDatabase(system.database.url, beginSeed);
  await createOwner(system, { name: "Lee & Sons" });

  expect(await listBusinessesAfterStart()).toEqual([{ name: "Lee & Sons" }]);
});
