import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from "kysely";

/** Converts a result's column names once and not per row, and leaves the keys inside JSON values alone. */
export class ColumnNamePlugin extends CamelCasePlugin {
  override transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      field: this.camelCase(name),
    }));
    // Copies of one template share their shape, which V8 needs for fast property access.
    const template: UnknownRow = Object.fromEntries(
      columns.map(({ field }) => [field, null]),
    );

    const rows = result.rows.map((row) => {
      const renamedRow = { ...template };
      for (const { name, field } of columns) renamedRow[field] = row[name];

      return renamedRow;
    });

    return Promise.resolve({ ...result, rows });
  }
}
