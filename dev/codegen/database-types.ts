import type { Database } from "@doorstep/server/platform/database/connection";
import { sql } from "kysely";
import { generate, getDialect } from "kysely-codegen";

const TYPE_BY_DOMAIN: Record<string, string> = {
  trade: "Trade",
  trade_list: "Trade[]",
  job_type: "JobType",
  job_type_list: "JobType[]",
  job_event_type: "JobEventType",
  // Written as JSON text, because pg would send an array as a PostgreSQL array.
  working_range_list: "ColumnType<WorkingRange[], string, string>",
};

const TYPE_IMPORTS = {
  Trade: "@doorstep/domain/catalog",
  JobType: "@doorstep/domain/catalog",
  JobEventType: "@doorstep/domain/job-events",
  WorkingRange: "@doorstep/domain/working-hours",
};

async function listDomainColumnTypes(
  db: Database,
): Promise<[column: string, type: string][]> {
  const { rows } = await sql<{
    name: string;
    domainName: string;
    isNullable: boolean;
    hasDefault: boolean;
  }>`
    select table_name || '.' || column_name as name, domain_name,
      is_nullable = 'YES' as is_nullable, column_default is not null as has_default
    from information_schema.columns
    where table_schema = 'public' and domain_name is not null
  `.execute(db);

  return rows.map((column) => {
    const type =
      (TYPE_BY_DOMAIN[column.domainName] ?? "unknown") +
      (column.isNullable ? " | null" : "");

    return [column.name, column.hasDefault ? `Generated<${type}>` : type];
  });
}

/** Generates Kysely's table types from a migrated database. */
export async function generateDatabaseTypes(db: Database): Promise<string> {
  return generate({
    db: db.withoutPlugins(),
    dialect: getDialect("postgres"),
    camelCase: true,
    includePattern: "public.*",
    outFile: null,
    customImports: TYPE_IMPORTS,
    typeMapping: { int8: "number", numeric: "number", timestamptz: "Date" },
    overrides: { columns: Object.fromEntries(await listDomainColumnTypes(db)) },
  });
}
