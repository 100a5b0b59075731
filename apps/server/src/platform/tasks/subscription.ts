import type { Context } from "../context";
import type { DomainEvent, DomainEventName } from "./domain-events";
import type { TaskPort } from "./port-bulkhead";

export interface Subscription {
  eventName: DomainEventName;
  /** The task's identifier in the queue. It must be unique, and stable across releases. */
  taskName: string;
  /** The port that the task calls, whose running tasks are limited. */
  port?: TaskPort;
  handle: (context: Context, payload: unknown) => Promise<void>;
}

/** Subscribes a background task to an event. A task that throws is retried, so `handle` must be idempotent. */
export function defineSubscription<Name extends DomainEventName>(definition: {
  eventName: Name;
  taskName: string;
  port?: TaskPort;
  handle: (context: Context, event: DomainEvent<Name>) => Promise<void>;
}): Subscription {
  return {
    ...definition,
    // Only Transaction.publishEvent writes payloads, and it is typed by the same event name.
    handle: (context, payload) =>
      definition.handle(context, payload as DomainEvent<Name>),
  };
}
