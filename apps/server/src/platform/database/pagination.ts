/** Keyset pagination. A cursor encodes the sort key of a page's last row. */
import { ApiError } from "@doorstep/contract/api-error";
import { idSchema, instantSchema } from "@doorstep/contract/fields";
import type { Page, PageQuery } from "@doorstep/contract/pagination";
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type StringReference,
} from "kysely";
import { z } from "zod";

export const timeAndIdKeySchema = z.tuple([instantSchema, idSchema]);

export function decodeCursor<Key>(
  cursor: string,
  keySchema: z.ZodType<Key>,
): Key {
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw new ApiError("invalid_input", {
      field: "cursor",
      message: "Use the nextCursor of the previous page.",
    });
  }
}

/** Builds a page from `rows`, which were selected with `limit + 1` to detect a next page. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (row: Item) => unknown,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString("base64url")
      : null,
  };
}

interface PageOrder<Column, Item> {
  /** Together they must be unique, and match an index. */
  columns: readonly (Column | Expression<unknown>)[];
  direction: "asc" | "desc";
  /** Validates a cursor's values, one per column. */
  keySchema: z.ZodType<unknown[]>;
  getSortKey: (row: Item) => unknown[];
}

/** Sorts `query` and fetches the page that follows `cursor`. */
export async function fetchPage<Tables, Table extends keyof Tables, Item>(
  query: SelectQueryBuilder<Tables, Table, Item>,
  { cursor, limit }: PageQuery,
  order: NoInfer<PageOrder<StringReference<Tables, Table>, Item>>,
): Promise<Page<Item>> {
  const columns = order.columns.map((column) =>
    typeof column === "string" ? sql.ref(column) : column,
  );

  let pageQuery = query.limit(limit + 1);
  for (const column of columns)
    pageQuery = pageQuery.orderBy(column, order.direction);

  if (cursor) {
    const operator = order.direction === "asc" ? sql`>` : sql`<`;
    const sortKey = decodeCursor(cursor, order.keySchema);
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(sortKey)})`,
    );
  }

  return buildPage(await pageQuery.execute(), limit, order.getSortKey);
}
