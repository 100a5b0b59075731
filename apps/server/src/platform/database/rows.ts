import { ApiError } from "@doorstep/contract/api-error";
import type { Insertable, Selectable, Updateable } from "kysely";
import type { DB } from "./tables.generated";

export type Row<Table extends keyof DB> = Selectable<DB[Table]>;
export type NewRow<Table extends keyof DB> = Insertable<DB[Table]>;
export type RowUpdate<Table extends keyof DB> = Updateable<DB[Table]>;

/** The argument of `executeTakeFirstOrThrow` where the id came from the caller of the API. */
export function createNotFoundError(): ApiError {
  return new ApiError("not_found");
}
