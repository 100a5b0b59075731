import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../../../platform/database/connection";
import { matchAny } from "../../../platform/database/expressions";
import type { ErasureScope } from "./erasure-scope";

type AnyRow = Record<string, unknown>;

/** Maps columns to lists of the scope. A row matches if any of these columns holds a value of its list. */
type RowMatch<TableRow> = { [Column in keyof TableRow]?: keyof ErasureScope };

type Replacements<TableRow> = {
  [Column in keyof TableRow]?: TableRow[Column] | Expression<TableRow[Column]>;
};

export type TablePolicy<TableRow = AnyRow> =
  | { treatment: "erased"; match: RowMatch<TableRow> }
  | {
      treatment: "anonymized";
      match: RowMatch<TableRow>;
      replacements: Replacements<TableRow>;
    }
  | { treatment: "kept"; reason: string };

function buildCondition(
  match: RowMatch<AnyRow>,
  scope: ErasureScope,
): RawBuilder<unknown> {
  const conditions = Object.entries(match).flatMap(([column, listName]) =>
    listName ? sql`${sql.ref(column)} = ${matchAny(scope[listName])}` : [],
  );

  return sql.join(conditions, sql` or `);
}

function buildAssignments(replacements: AnyRow): RawBuilder<unknown> {
  return sql.join(
    Object.entries(replacements).map(
      ([column, value]) => sql`${sql.ref(column)} = ${value}`,
    ),
  );
}

export async function applyTablePolicy(
  db: Database,
  tableName: string,
  policy: TablePolicy,
  scope: ErasureScope,
): Promise<void> {
  if (policy.treatment === "kept") return;

  const table = sql.table(tableName);
  const command =
    policy.treatment === "erased"
      ? sql`delete from ${table}`
      : sql`update ${table} set ${buildAssignments(policy.replacements)}`;

  await sql`${command} where ${buildCondition(policy.match, scope)}`.execute(
    db,
  );
}
