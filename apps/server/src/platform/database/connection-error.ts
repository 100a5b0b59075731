const NETWORK_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);

/** Connection exceptions (0800x), too many connections (53300), and shutdown or startup (57P0x). */
const SQL_STATE_PATTERN = /^(0800.|53300|57P0.)$/;

/** pg and its pool raise these errors without a code. */
const DRIVER_MESSAGES = new Set([
  "Client has encountered a connection error and is not queryable",
  "Connection terminated due to connection timeout",
  "Connection terminated unexpectedly",
  "timeout exceeded when trying to connect",
]);

/** True when a connection to the database was lost or could not be opened. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof AggregateError)
    return error.errors.every(isConnectionError);
  if (!(error instanceof Error)) return false;
  if ("syscall" in error && error.syscall === "connect") return true;
  // PostgreSQL ends the session after a FATAL error.
  if ("severity" in error && error.severity === "FATAL") return true;

  const code = "code" in error ? String(error.code) : "";

  return (
    NETWORK_ERROR_CODES.has(code) ||
    SQL_STATE_PATTERN.test(code) ||
    DRIVER_MESSAGES.has(error.message)
  );
}
