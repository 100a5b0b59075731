import { DAY_MS, HOUR_MS, MINUTE_MS } from "@doorstep/domain/time";
import { startServer } from "@doorstep/server/start-server";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { createFakePorts } from "../../dev/fakes";
import { AdjustableClock } from "../../dev/fakes/adjustable-clock";
import { createDevSettings } from "../../dev/settings";
import { createApiClient } from "./api-client";
import { ScriptedInterpreter } from "./scripted-interpreter";
import { START_TIME } from "./start-time";
import { createTestDatabase } from "./test-database";

const QUEUE_POLL_INTERVAL_MS = 5;

function createTestPorts(fileDirectory) {
  return {
    ...createFakePorts(fileDirectory),
    clock: new AdjustableClock(() => Date.parse(START_TIME)),
    imageInterpreter: new ScriptedInterpreter(),
  };
}

/** The real server and worker on a database of their own, with fake ports. */
export class TestSystem {
  async start(settingOverrides = {}) {
    this.database = await createTestDatabase();
    this.fileDirectory = await mkdtemp(join(tmpdir(), "doorstep-files-"));
    this.ports = createTestPorts(this.fileDirectory);
    this.settings = {
      ...createDevSettings(this.database.url),
      ...settingOverrides,
    };
    this.server = await startServer(this.ports, this.settings);

    this.url = this.server.url;
    this.settings.publicUrl = this.url;
    this.anonymous = createApiClient(this.url);
    await this.reset();
  }

  async stop() {
    await this.server.stop();
    await this.database.drop();
    await rm(this.fileDirectory, { recursive: true, force: true });
  }

  /** Waits for the running tasks, then deletes the failed and the scheduled ones. */
  async discardTasks() {
    await this.waitForTasks({ allowFailures: true });
    await this.query(
      "select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))",
    );
  }

  /** Deletes all rows, queued tasks and files, and replaces the ports with new ones. */
  async reset() {
    await this.discardTasks();

    // One statement deletes from every table, so foreign keys are checked only at its end.
    const tables = await this.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
    );
    const deletions = tables.map(
      ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
    );
    await this.query(`with ${deletions.join()} select`);
    await rm(this.fileDirectory, { recursive: true, force: true });

    Object.assign(this.ports, createTestPorts(this.fileDirectory));
    this.ports.paymentProvider.eventUrl = `${this.url}/v1/payment-events`;
  }

  async query(text, parameters) {
    const result = await this.server.context.pool.query(text, parameters);

    return result.rows;
  }

  /** Resolves when no background task or provider event is outstanding. Rejects if a task has failed. */
  async waitForTasks({ allowFailures = false } = {}) {
    const countDeliveries = () =>
      this.ports.paymentProvider?.pendingDeliveries?.size ?? 0;

    for (let idlePollCount = 0; idlePollCount < 2;) {
      const tasks = await this.query(
        `select task_identifier, last_error, locked_at is not null or (run_at <= now() and attempts < max_attempts) as is_due
         from graphile_worker.jobs`,
      );
      const failedTask = tasks.find((task) => task.last_error && !task.is_due);
      if (failedTask && !allowFailures)
        throw new Error(
          `Task ${failedTask.task_identifier} failed: ${failedTask.last_error}`,
        );

      const isIdle =
        countDeliveries() === 0 && !tasks.some((task) => task.is_due);
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
      if (!isIdle) await delay(QUEUE_POLL_INTERVAL_MS);
    }
  }

  /** Sets the clock, then runs everything that is due, as the worker does each minute. */
  async setClock(time) {
    await this.waitForTasks();
    this.ports.clock.setNow(new Date(time));
    await this.server.processDeadlines();
    await this.waitForTasks();
  }

  advanceClock({ days = 0, hours = 0, minutes = 0 }) {
    return this.setClock(
      this.ports.clock.getNow().getTime() +
        days * DAY_MS +
        hours * HOUR_MS +
        minutes * MINUTE_MS,
    );
  }
}
