import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from "kysely";
import type { Database } from "./connection";

/** Returns an SQL parameter whose value is the field `key` of a query's input. */
export type BindParameter<Input> = <Key extends keyof Input>(
  key: Key,
) => RawBuilder<Input[Key]>;

/** Defines a query for a hot path. Kysely builds its SQL on the first call only. */
export function precompileQuery<Input, Result>(
  buildQuery: (
    db: Database,
    bindParameter: BindParameter<Input>,
  ) => Compilable<Result>,
): (db: Database, input: Input) => Promise<Result[]> {
  const keysByPlaceholder = new Map<unknown, keyof Input>();
  let compiledQuery: CompiledQuery<Result> | undefined;

  const bindParameter: BindParameter<Input> = (key) => {
    const placeholder = Symbol();
    keysByPlaceholder.set(placeholder, key);

    return sql`${placeholder}`;
  };

  return async (db, input) => {
    compiledQuery ??= buildQuery(db, bindParameter).compile();
    const parameters = compiledQuery.parameters.map((parameter) => {
      const key = keysByPlaceholder.get(parameter);

      return key === undefined ? parameter : input[key];
    });
    const { rows } = await db.executeQuery<Result>({
      ...compiledQuery,
      parameters,
    });

    return rows;
  };
}
