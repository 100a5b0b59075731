import { isPrimitive } from "es-toolkit";

/** An error whose message holds no personal data or secret, and is therefore always logged. */
export class LoggableError extends Error {}

/** Properties of Node's, PostgreSQL's, SMTP's and HTTP clients' errors that hold identifiers and no values. */
const LOGGABLE_PROPERTIES = new Set([
  "code",
  "syscall",
  "table",
  "column",
  "constraint",
  "routine",
  "command",
  "responseCode",
  "status",
  "statusCode",
]);

const MAX_CAUSE_DEPTH = 3;

function listStackFrames({ stack = "", message }: Error): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "))
    .map((line) => line.trim());
}

function listCauses(error: Error): unknown[] {
  if (error instanceof AggregateError) return error.errors;

  return error.cause === undefined ? [] : [error.cause];
}

/**
 * Describes `error` by its type, codes and stack frames. Libraries put recipients
 * and input values into messages, so those are left out unless `includeMessage` is set.
 */
export function serializeError(
  error: unknown,
  includeMessage: boolean,
  depth = 0,
): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const hasMessage = includeMessage || error instanceof LoggableError;
  const properties = Object.entries(error).filter(
    ([name, value]) => LOGGABLE_PROPERTIES.has(name) && isPrimitive(value),
  );
  const causes = (depth < MAX_CAUSE_DEPTH ? listCauses(error) : []).map(
    (cause) => serializeError(cause, includeMessage, depth + 1),
  );

  return {
    type: error.constructor.name,
    ...(hasMessage && { message: error.message }),
    ...Object.fromEntries(properties),
    stack: listStackFrames(error),
    ...(causes.length > 0 && { causes }),
  };
}
