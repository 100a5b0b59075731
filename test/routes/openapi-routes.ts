import { readFileSync } from "node:fs";

const document = JSON.parse(readFileSync("docs/openapi.json", "utf8"));

/** Every route in docs/openapi.json. Its `name` reads like "GET /v1/jobs/{id}". */
export const ROUTES = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      operation,
    })),
);

/** Resolves references and unions to the schemas that are not null. */
function listVariants(schema) {
  if (schema.$ref)
    return listVariants(
      document.components.schemas[schema.$ref.split("/").at(-1)],
    );
  if (schema.type)
    return [schema.type]
      .flat()
      .filter((type) => type !== "null")
      .map((type) => ({ ...schema, type }));

  return (schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []).flatMap(
    listVariants,
  );
}

/** Lists the `path` and `schema` of a value, and of each property and first item inside it. */
function listSchemaFields(jsonSchema, path) {
  return listVariants(jsonSchema).flatMap((schema) => [
    { path, schema },
    ...(schema.items ? listSchemaFields(schema.items, `${path}.0`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listSchemaFields(property, `${path}.${name}`),
    ),
  ]);
}

/** Lists a route's inputs, with paths like "params.id", "query.limit" and "body.quote.minCents". */
export function listRouteFields({ operation }) {
  const bodySchema = operation.requestBody?.content["application/json"]?.schema;

  return [
    ...(operation.parameters ?? []).flatMap((parameter) =>
      listSchemaFields(
        parameter.schema,
        `${parameter.in === "path" ? "params" : "query"}.${parameter.name}`,
      ),
    ),
    ...listSchemaFields(bodySchema ?? {}, "body"),
  ];
}

export function isUploadRoute({ operation }) {
  return Boolean(operation.requestBody?.content["multipart/form-data"]);
}

export function isPageRoute({ operation }) {
  return Object.keys(operation.responses[200].content).some((contentType) =>
    contentType.startsWith("text/html"),
  );
}
