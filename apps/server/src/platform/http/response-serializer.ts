import { memoize } from "es-toolkit";
import compileStringifier, { type Schema } from "fast-json-stringify";
import { z } from "zod";

type ResponseSerializer = (response: unknown) => string;

function convertToJsonSchema(schema: z.ZodType): Schema {
  return z.toJSONSchema(schema, {
    // This target writes `nullable`. The others write `anyOf`, for which each value would be validated again.
    target: "openapi-3.0",
    unrepresentable: "any",
    override({ zodSchema, jsonSchema }) {
      if (zodSchema instanceof z.ZodDate)
        Object.assign(jsonSchema, { type: "string", format: "date-time" });
    },
  }) as Schema;
}

const compileSerializer = memoize((schema: z.ZodType): ResponseSerializer => {
  const compiledSchema = z.compile(schema);
  // Writes rows with dates about three times as fast as JSON.stringify.
  const stringify = compileStringifier(convertToJsonSchema(schema));

  return (response) => stringify(compiledSchema.parse(response));
});

/**
 * Validates a response and drops every field that its schema does not name.
 * It parses rather than encodes, because zod compiles only that direction.
 */
export function createResponseSerializer({
  schema,
}: {
  schema: unknown;
}): ResponseSerializer {
  if (!(schema instanceof z.ZodType))
    throw new Error("A response schema must be a zod schema");

  return (response) => compileSerializer(schema)(response);
}
