import { range } from "es-toolkit";
import pg from "pg";
import { beforeEach, expect, test, vi } from "vitest";
import { runAsMaintenance } from "../../dev/database";
import { createClient, createOwner } from "../factories/accounts";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { retryFailedTasks } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";
import { waitUntil } from "../harness/wait-until";

const system = setUpSystem({ logLevel: "silent" });

beforeEach(() => {
  // graphile-worker prints each fetch that fails while its runner stops.
  vi.spyOn(console, "trace").mockReturnValue();
});

function getDatabaseName() {
  return new pg.Client(system.database.url).database;
}

function terminateConnections() {
  return runAsMaintenance((client) =>
    client.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
      [getDatabaseName()],
    ),
  );
}

function setConnectionsAllowed(isAllowed) {
  return runAsMaintenance((client) =>
    client.query(
      `alter database ${getDatabaseName()} allow_connections ${isAllowed}`,
    ),
  );
}

async function runDuringOutage(work) {
  await setConnectionsAllowed(false);
  try {
    await terminateConnections();
    await work();
  } finally {
    await setConnectionsAllowed(true);
    await finishInterruptedTasks();
  }
}

/** Releases task locks after three seconds instead of five minutes, and skips the retry delays. */
async function finishInterruptedTasks() {
  await waitUntil(
    async () =>
      (await system.anonymous.sendRequest("GET", "/v1/public/ready")).ok,
  );
  await waitUntil(async () => {
    await system.query(
      "select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs where locked_at < now() - interval '3 seconds'))",
    );

    return (
      (
        await system.query(
          "select from graphile_worker.jobs where locked_at is not null",
        )
      ).length === 0
    );
  });
  await retryFailedTasks(system);
}

test("during an outage, a route answers 503", async () => {
  const owner = await createOwner(system);

  await runDuringOutage(() =>
    expect(owner.get("/v1/offers")).rejects.toMatchObject({
      status: 503,
      code: "service_unavailable",
    }),
  );
});

test("during an outage, the server is healthy but not ready", async () => {
  await runDuringOutage(async () => {
    expect(await system.anonymous.get("/v1/public/health")).toEqual({});
    await expect(
      system.anonymous.get("/v1/public/ready"),
    ).rejects.toMatchObject({ status: 503 });
  });
});

test("a task that fails during an outage is run again afterwards", async () => {
  const owner = await createOwner(system);
  let failSending;
  vi.spyOn(system.ports.mailer, "sendMail").mockImplementationOnce(
    () => new Promise((_resolve, reject) => (failSending = reject)),
  );
  await owner.post("/v1/team/invitations", {
    email: "sam@example.com",
    trades: ["plumbing"],
  });
  await waitUntil(() => failSending);
  const logWarning = vi.spyOn(system.server.context.logger, "warn");

  await runDuringOutage(async () => {
    failSending(new Error("451 Try again later"));
    await waitUntil(() =>
      logWarning.mock.calls.some(([, message]) => message === "Worker failed"),
    );
  });

  expect(system.ports.mailer.listMessages("sam@example.com")).toHaveLength(1);
});

async function createOffersOnWeekdays() {
  const owner = await createOwner(system);
  const client = await createClient(system);
  const bookings = [];

  for (const dayOfMonth of range(11, 16)) {
    for (const time of ["09:00", "14:00"]) {
      const slotStart = getJanuaryTime(time, dayOfMonth);
      const windowEnd = getJanuaryTime("17:00", dayOfMonth);
      const { offer } = await createOffer(system, {
        owner,
        client,
        windowStart: slotStart,
        windowEnd,
      });
      bookings.push({ owner, offer, slotStart });
    }
  }

  return bookings;
}

test("connections cut during ten accepts book and announce each job once", async () => {
  const bookings = await createOffersOnWeekdays();
  const errorCodes = new Set();
  const acceptWithRetries = ({ owner, offer, slotStart }) =>
    waitUntil(() =>
      owner
        .post(`/v1/offers/${offer.id}/accept`, { slotStart })
        .catch((error) => void errorCodes.add(error.code)),
    );

  const accepts = bookings.map(acceptWithRetries);
  await terminateConnections();
  await Promise.race(accepts);
  await terminateConnections();
  const jobs = await Promise.all(accepts);
  await finishInterruptedTasks();

  const expectedRows = jobs
    .map(({ id }) => id)
    .sort()
    .map((id) => ({ id }));
  expect(errorCodes).toEqual(new Set(["service_unavailable"]));
  expect(await system.query("select id from jobs order by 1")).toEqual(
    expectedRows,
  );
  expect(
    await system.query("select job_id as id from reservations order by 1"),
  ).toEqual(expectedRows);
  expect(
    await system.query(
      "select from notifications where account_id in (select id from clients)",
    ),
  ).toHaveLength(bookings.length);
});
