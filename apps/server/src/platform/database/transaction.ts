import type { Change } from "@doorstep/contract/live";
import { sql } from "kysely";
import type { Context } from "../context";
import { notifyChanges } from "../live/changes";
import type { DomainEventName, DomainEvents } from "../tasks/domain-events";
import {
  buildEnqueueExpression,
  buildEventTasks,
  type QueuedTask,
} from "../tasks/task-queue";
import type { Database } from "./connection";

/** A database transaction whose side effects take place only if it commits. */
export interface Transaction {
  db: Database;
  /** The clock's time when the transaction began. */
  now: Date;
  /** Enqueues a background task for each subscription to `eventName`. */
  publishEvent<Name extends DomainEventName>(
    eventName: Name,
    payload: DomainEvents[Name],
  ): void;
  /** Tells connected devices that may see the changed record to refetch it. */
  announceChange(change: Change): void;
}

async function enqueueTasks(db: Database, tasks: QueuedTask[]): Promise<void> {
  if (tasks.length === 0) return;

  const expression = buildEnqueueExpression(JSON.stringify(tasks));
  await sql`select ${expression}`.execute(db);
}

/** Runs `work` in one transaction. `work` must use only `tx.db` and must not call a port. */
export function runTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    const tasks: QueuedTask[] = [];
    const changes: Change[] = [];

    const result = await work({
      db,
      now: context.ports.clock.getNow(),
      publishEvent(eventName, payload) {
        tasks.push(...buildEventTasks(context, eventName, payload));
      },
      announceChange(change) {
        changes.push(change);
      },
    });

    await enqueueTasks(db, tasks);
    await notifyChanges(db, changes);

    return result;
  });
}

/** Runs the queries of `read` against one snapshot of the database. */
export function readSnapshot<Result>(
  context: Context,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(read);
}
