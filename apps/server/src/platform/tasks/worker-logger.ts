import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

const PROBLEM_LEVELS: readonly string[] = ["error", "warning"];

/** Routes graphile-worker's output to `logger`. Its routine messages are logged at debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message, metadata = {}) => {
    // `runTask` logs task failures. Concurrency may exceed the pool size, since a task that waits on a port holds no connection.
    const isRedundant = "failure" in metadata || "concurrency" in metadata;
    const isProblem = PROBLEM_LEVELS.includes(level) && !isRedundant;

    logger[isProblem ? "warn" : "debug"](message);
  });
}
