import type { TaskList } from "graphile-worker";
import type { Context } from "../context";
import type { DeadlineProcessor, Feature } from "../feature";
import { serializeError } from "../logging/serialize-error";
import { recordSpan } from "../monitoring";
import { releaseAbandonedTasks } from "./abandoned-tasks";
import { DEADLINES_TASK_NAME, processDeadlines } from "./deadlines";
import type { PortBulkhead } from "./port-bulkhead";

async function runTask(
  { logger, settings }: Context,
  taskName: string,
  work: () => Promise<void>,
): Promise<void> {
  const startMs = performance.now();
  let hasFailed = false;

  try {
    await work();
  } catch (error) {
    hasFailed = true;
    logger.error({ err: error }, `Task ${taskName} failed`);

    // graphile-worker stores and logs the message, and the original may name a recipient.
    throw new Error(
      JSON.stringify(serializeError(error, settings.logErrorMessages)),
    );
  } finally {
    const durationMs = performance.now() - startMs;
    recordSpan({ op: "queue.process", name: taskName, durationMs, hasFailed });
  }
}

export function createTaskList(
  context: Context,
  features: readonly Feature[],
  bulkhead: PortBulkhead,
): TaskList {
  const activeProcessors = new Set<DeadlineProcessor>();
  const taskList: TaskList = {
    [DEADLINES_TASK_NAME]: () =>
      runTask(context, DEADLINES_TASK_NAME, async () => {
        await releaseAbandonedTasks(context);
        await processDeadlines(context, features, activeProcessors);
      }),
  };

  for (const { taskName, port, handle } of features.flatMap(
    (feature) => feature.subscriptions ?? [],
  )) {
    const handleTask = (payload: unknown): Promise<void> =>
      runTask(context, taskName, () => handle(context, payload));
    taskList[taskName] = port
      ? bulkhead.limitTask(port, handleTask)
      : handleTask;
  }

  return taskList;
}
