import { setTimeout as delay } from "node:timers/promises";
import { noop } from "es-toolkit";
import { run, type Runner } from "graphile-worker";
import type { Context } from "../context";
import type { Feature } from "../feature";
import { DEADLINES_TASK_NAME } from "./deadlines";
import { MAX_TASKS_PER_PORT, PortBulkhead, TASK_PORTS } from "./port-bulkhead";
import { createTaskList } from "./task-list";
import { createWorkerLogger } from "./worker-logger";

/** One share for each port that tasks call, and one that they cannot occupy. */
const WORKER_CONCURRENCY = (TASK_PORTS.length + 1) * MAX_TASKS_PER_PORT;
const RESTART_DELAY_MS = 1000;

function startRunner(
  context: Context,
  features: readonly Feature[],
): Promise<Runner> {
  const bulkhead = new PortBulkhead();

  return run({
    pgPool: context.pool,
    taskList: createTaskList(context, features, bulkhead),
    forbiddenFlags: () => bulkhead.listForbiddenFlags(),
    crontab: `* * * * * ${DEADLINES_TASK_NAME} ?max=1`,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    // Without batching, a failure to store a task's result is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Resolves once `runner` has stopped, which it does after a database failure or when `stopSignal` aborts. */
async function superviseRunner(
  runner: Runner,
  stopSignal: AbortSignal,
): Promise<void> {
  // `stop` rejects when the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(noop);

  // A runner caches the failure of its first query, and would then never fetch a task.
  // The delay lets concurrent fetches fail first, since a stopping runner prints each failure.
  runner.events.once("worker:getJob:error", () =>
    setTimeout(stopRunner, RESTART_DELAY_MS).unref(),
  );
  stopSignal.addEventListener("abort", stopRunner);
  if (stopSignal.aborted) stopRunner();

  try {
    await runner.promise;
  } finally {
    stopSignal.removeEventListener("abort", stopRunner);
  }
}

/** Runs background tasks, restarting after each database failure. Resolves once `stopSignal` aborts and running tasks end. */
export async function runWorker(
  context: Context,
  features: readonly Feature[],
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    try {
      await superviseRunner(await startRunner(context, features), stopSignal);
    } catch (error) {
      context.logger.warn({ err: error }, "Worker failed");
    }

    await delay(RESTART_DELAY_MS, null, { signal: stopSignal }).catch(noop);
  }
}
