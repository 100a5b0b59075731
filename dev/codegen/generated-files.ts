import type { RunningServer } from "@doorstep/server/start-server";
import { isPlainObject, pick } from "es-toolkit";
import generateApiTypes, { astToString } from "openapi-typescript";
import { generateDatabaseTypes } from "./database-types";

const API_TYPES_HEADER =
  "// Generated from docs/openapi.json by `npm run generate`. Do not edit.\n\n";

const INPUT_SCHEMA_NAME = /^[A-Z]\w+Input$/;

/**
 * Drops the unreferenced "...Input" copies that the schema library adds, and sorts
 * the named schemas, whose order otherwise depends on the order of module loading.
 */
function serializeOpenApi(document: unknown): string {
  const referencingText = JSON.stringify(document, (key, value: unknown) =>
    INPUT_SCHEMA_NAME.test(key) ? undefined : value,
  );

  function normalizeSchemas(key: string, value: unknown): unknown {
    if (key !== "schemas" || !isPlainObject(value)) return value;

    const names = Object.keys(value).filter(
      (name) =>
        !INPUT_SCHEMA_NAME.test(name) || referencingText.includes(`/${name}"`),
    );

    return pick(value, names.sort());
  }

  return JSON.stringify(document, normalizeSchemas, 2) + "\n";
}

/** Returns the expected content of each generated file, by its path from the project root. */
export async function generateFiles(
  server: RunningServer,
): Promise<Record<string, string>> {
  const openApi = serializeOpenApi(server.app.swagger());
  const apiTypes = astToString(
    await generateApiTypes(openApi, { defaultNonNullable: false }),
  );

  return {
    "docs/openapi.json": openApi,
    "packages/contract/src/openapi.generated.ts": API_TYPES_HEADER + apiTypes,
    "apps/server/src/platform/database/tables.generated.ts":
      await generateDatabaseTypes(server.context.db),
  };
}
