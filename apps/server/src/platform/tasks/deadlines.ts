import pTimeout from "p-timeout";
import type { Context } from "../context";
import type { DeadlineProcessor, Feature } from "../feature";

export const DEADLINES_TASK_NAME = "process_deadlines";

/**
 * Runs the deadline processors in order. One that fails, or is still running after `portTimeoutMs`,
 * does not block the next. One that is in `activeProcessors` from an earlier call is skipped.
 */
export async function processDeadlines(
  context: Context,
  features: readonly Feature[],
  activeProcessors = new Set<DeadlineProcessor>(),
): Promise<void> {
  const processors = features.flatMap(
    (feature) => feature.deadlineProcessors ?? [],
  );
  const runs: Promise<unknown>[] = [];
  const errors: unknown[] = [];

  for (const processor of processors) {
    if (activeProcessors.has(processor)) continue;

    activeProcessors.add(processor);
    const run = processor(context)
      .catch((error: unknown) => errors.push(error))
      .finally(() => activeProcessors.delete(processor));
    runs.push(run);

    // With `message: false`, the timeout resolves instead of rejecting.
    await pTimeout(run, {
      milliseconds: context.settings.portTimeoutMs,
      message: false,
    });
  }
  await Promise.all(runs);

  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `Deadline processors failed: ${errors.join("; ")}`,
    );
}
