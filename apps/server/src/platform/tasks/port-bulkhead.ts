import type { Task } from "graphile-worker";

export const MAX_TASKS_PER_PORT = 4;

export const TASK_PORTS = ["mailer", "pushSender", "paymentProvider"] as const;
export type TaskPort = (typeof TASK_PORTS)[number];

/** Limits the running tasks of each port, so that a hanging port cannot occupy every worker. */
export class PortBulkhead {
  readonly #runningCounts: Record<TaskPort, number> = {
    mailer: 0,
    pushSender: 0,
    paymentProvider: 0,
  };

  /** graphile-worker's `forbiddenFlags`: workers skip queued tasks that have one of these flags. */
  listForbiddenFlags(): TaskPort[] {
    return TASK_PORTS.filter(
      (port) => this.#runningCounts[port] >= MAX_TASKS_PER_PORT,
    );
  }

  /** Wraps `task` so that, over its port's limit, it returns to the queue with that port's flag. */
  limitTask(port: TaskPort, task: Task): Task {
    return async (payload, helpers) => {
      if (this.#runningCounts[port] >= MAX_TASKS_PER_PORT) {
        await helpers.addJob(helpers.job.task_identifier, payload, {
          flags: [port],
          runAt: helpers.job.run_at,
        });

        return;
      }

      this.#runningCounts[port] += 1;
      try {
        await task(payload, helpers);
      } finally {
        this.#runningCounts[port] -= 1;
      }
    };
  }
}
