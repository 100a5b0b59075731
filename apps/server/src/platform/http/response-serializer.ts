import { once } from "es-toolkit";
import { z } from "zod";

/**
 * Validates a response and drops every field that its schema does not name.
 * It parses rather than encodes, because zod compiles only that direction.
 */
export function createResponseSerializer({
  schema,
}: {
  schema: unknown;
}): (response: unknown) => string {
  if (!(schema instanceof z.ZodType))
    throw new Error("A response schema must be a zod schema");

  const getCompiledSchema = once(() => z.compile(schema));

  return (response) => JSON.stringify(getCompiledSchema().parse(response));
}
