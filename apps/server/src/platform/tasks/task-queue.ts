import { sql, type RawBuilder } from "kysely";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { DomainEventName, DomainEvents } from "./domain-events";

export interface QueuedTask {
  identifier: string;
  payload: object;
}

/** Returns one task for each subscription to `eventName`. */
export function buildEventTasks<Name extends DomainEventName>(
  context: Context,
  eventName: Name,
  payload: DomainEvents[Name],
): QueuedTask[] {
  const event = { ...payload, eventId: randomUUID() };

  return context.subscriptions
    .filter((subscription) => subscription.eventName === eventName)
    .map(({ taskName }) => ({ identifier: taskName, payload: event }));
}

/** Returns an SQL expression that enqueues a JSON array of `QueuedTask` and yields their count. */
export function buildEnqueueExpression(
  tasksJson: string | RawBuilder<string>,
): RawBuilder<number> {
  return sql`(
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${tasksJson})
    ))
  )`;
}
