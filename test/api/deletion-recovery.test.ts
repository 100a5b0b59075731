import { DAY_MS } from "@doorstep/domain/time";
import { startServer } from "@doorstep/server/start-server";
import pg from "pg";
import { expect, test } from "vitest";
import { deleteUser, getDeletionStatus } from "../factories/deletion";
import { createFullHistory } from "../factories/full-history";
import { createBookedJob, getJob } from "../factories/jobs";
import { createApiClient } from "../harness/api-client";
import { startServerProcess } from "../harness/server-process";
import { setUpSystem } from "../harness/set-up-system";
import { findTraces } from "../harness/stored-data";
import { blockWrites } from "../harness/table-lock";
import { START_TIME } from "../harness/start-time";

const TEST_OPTIONS = { timeout: 90_000 };

const system = setUpSystem();

/** Works while the system's own server, and so its pool, is stopped. */
async function runStatement(text) {
  const connection = new pg.Client(system.database.url);
  await connection.connect();
  await connection.query(text);
  await connection.end();
}

/** Kills a server process once the work that `startWork` gives it is about to write to `tableName`. */
async function killServerAtWrite(tableName, startWork) {
  const lock = await blockWrites(system, tableName);
  const serverProcess = await startServerProcess(system);

  try {
    await startWork(serverProcess);
    await lock.waitForBlockedTransactions(1);
  } finally {
    await serverProcess.kill();
    await lock.release();
  }

  // A killed worker's tasks stay locked for hours, and `waitForTasks` would wait for them.
  await runStatement(
    "select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))",
  );
}

test(
  "a kill during the request changes nothing, and the request can be repeated",
  TEST_OPTIONS,
  async () => {
    const { owner, job } = await createBookedJob(system);
    await system.waitForTasks();

    await killServerAtWrite("calendar_feeds", ({ url }) => {
      deleteUser(createApiClient(url, owner.token)).catch(() => {});
    });

    expect(await getJob(owner, job)).toMatchObject({ status: "booked" });
    expect(await deleteUser(owner)).toMatchObject({ status: "open" });
  },
);

test(
  "an erasure that a kill interrupted is finished by the next server",
  TEST_OPTIONS,
  async () => {
    const { owner, markers } = await createFullHistory(system);
    await deleteUser(owner);
    await system.advanceClock({ minutes: 1 });
    system.settings.port = Number(new URL(system.url).port);
    await system.server.stop();
    system.ports.clock.setNow(new Date(Date.parse(START_TIME) + 27 * DAY_MS));

    await killServerAtWrite("price_items", () =>
      runStatement(
        "select graphile_worker.add_job('process_deadlines', max_attempts := 1)",
      ),
    );
    system.server = await startServer(system.ports, system.settings);
    await system.advanceClock({ days: 2 });

    expect(await findTraces(system, markers.owner)).toEqual([]);
    expect(await getDeletionStatus(system, owner)).toBe("done");
  },
);
