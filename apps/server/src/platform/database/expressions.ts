import { GRID_CELLS_PER_DEGREE, type BoundingBox } from "@doorstep/domain/geo";
import { sql, type RawBuilder } from "kysely";

/** The right side of `column = any(...)`. Unlike `in`, it takes one parameter and allows an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

export function buildBox({
  west,
  south,
  east,
  north,
}: BoundingBox): RawBuilder<string> {
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** A coordinate's grid row or column. It rounds halves up like `Math.round`; PostgreSQL's `round` takes them to the even neighbor. */
export function buildGridIndex(
  column: "addressLat" | "addressLng",
): RawBuilder<number> {
  return sql`floor(${sql.ref(column)} * ${GRID_CELLS_PER_DEGREE} + 0.5)::int`;
}
