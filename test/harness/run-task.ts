import { FEATURES } from "@doorstep/server/features/index";

/** Runs one subscription with `event`, as the worker does for a delayed or retried task. */
export function runTask(system, taskName, event) {
  const subscription = FEATURES.flatMap(
    (feature) => feature.subscriptions ?? [],
  ).find((candidate) => candidate.taskName === taskName);

  return subscription.handle(system.server.context, event);
}

/** Runs the tasks that have failed now, instead of after their back-off. */
export async function retryFailedTasks(system) {
  await system.waitForTasks({ allowFailures: true });
  await system.query(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())",
  );
  await system.waitForTasks();
}
