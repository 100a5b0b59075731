import { existsSync, readdirSync } from "node:fs";

export function listStoredFiles(system) {
  if (!existsSync(system.fileDirectory)) return [];

  return readdirSync(system.fileDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

/** Lists the tables, the task queue's included, in which some row contains `text` in any case. */
export async function listTablesContaining(system, text) {
  const tables = await system.query(
    "select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const searches = tables.map(
    ({ schemaname, tablename }) =>
      `select '${tablename}' as name from ${schemaname}.${tablename} as entry
       where strpos(lower(entry::text), lower($1)) > 0`,
  );
  const matches = await system.query(
    `${searches.join(" union ")} order by name`,
    [text],
  );

  return matches.map((match) => match.name);
}

/** Returns "<marker> in <table or file>" for each occurrence of `markers`. */
export async function findTraces(system, markers) {
  const filenames = listStoredFiles(system);
  const traces = [];

  for (const marker of markers) {
    const locations = [
      ...(await listTablesContaining(system, marker)),
      ...filenames.filter((filename) => filename.includes(marker)),
    ];
    traces.push(...locations.map((location) => `${marker} in ${location}`));
  }

  return traces;
}
