import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { generateFiles } from "../../dev/codegen/generated-files";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("the OpenAPI document and the generated types match the routes and migrations", async () => {
  const stalePaths = [];
  for (const [path, content] of Object.entries(
    await generateFiles(system.server),
  )) {
    if ((await readFile(path, "utf8")) !== content) stalePaths.push(path);
  }

  expect(stalePaths, "Run `npm run generate`").toEqual([]);
});
