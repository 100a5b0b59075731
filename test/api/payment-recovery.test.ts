/** One server process is killed while five jobs are each at a different step. A new server then takes over. */
import { startServer } from "@doorstep/server/start-server";
import pg from "pg";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createOwner } from "../factories/accounts";
import { createPaidJob, createStartedJob } from "../factories/jobs";
import { getPayment, listCharges, requestPayment } from "../factories/payments";
import { getJanuaryTime } from "../factories/requests";
import { startServerProcess } from "../harness/server-process";
import { TestSystem } from "../harness/test-system";

const system = new TestSystem();
const jobs = {};
let owner;

/** Sends a request, and resolves once the provider call that follows from it hangs. */
async function hangProviderCall(path, methodName, { reachesProvider }) {
  const provider = system.ports.paymentProvider;
  const hungCall = new Promise((resolve) => {
    const spy = vi
      .spyOn(provider, methodName)
      .mockImplementation(async (input) => {
        spy.mockRestore();
        if (reachesProvider) await provider[methodName](input);
        resolve();

        return new Promise(() => {});
      });
  });

  await owner.post(path);
  await hungCall;
}

/** Requests payment, and resolves once that transaction has its invoice number and waits to store its attempt. */
async function hangTransaction(connection, job) {
  await connection.query("begin; lock table payment_attempts in share mode");
  owner.post(`/v1/jobs/${job.id}/complete`).catch(() => {});

  await vi.waitUntil(
    async () => {
      const { rowCount } = await connection.query(
        `select from pg_locks where relation = 'invoice_counters'::regclass
         and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      );

      return rowCount > 0;
    },
    { timeout: 20_000 },
  );
}

async function interruptEveryStep(connection) {
  await hangProviderCall(
    `/v1/jobs/${jobs.beforeCharge.id}/complete`,
    "createPayment",
    { reachesProvider: false },
  );
  await hangProviderCall(
    `/v1/jobs/${jobs.afterCharge.id}/complete`,
    "createPayment",
    { reachesProvider: true },
  );
  await hangProviderCall(
    `/v1/jobs/${jobs.beforeRefund.id}/payment/refund`,
    "refundPayment",
    { reachesProvider: false },
  );
  await hangProviderCall(
    `/v1/jobs/${jobs.afterRefund.id}/payment/refund`,
    "refundPayment",
    { reachesProvider: true },
  );
  await hangTransaction(connection, jobs.beforeCommit);
}

/** A killed worker's tasks stay locked for minutes. Deleting them shows that recovery does not need them. */
async function deleteQueuedTasks(connection) {
  await connection.query(`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  `);
}

async function runAndKillServerProcess() {
  const connection = new pg.Client(system.database.url);
  await connection.connect();
  const serverProcess = await startServerProcess(system);

  try {
    await interruptEveryStep(connection);
  } finally {
    await serverProcess.kill();
    await connection.query("rollback");
    await deleteQueuedTasks(connection);
    await connection.end();
  }
}

async function createJobOnDay(createJob, dayOfMonth, totalCents) {
  const { job } = await createJob(system, {
    owner,
    totalCents,
    slotStart: getJanuaryTime("10:00", dayOfMonth),
  });

  return job;
}

beforeAll(async () => {
  await system.start();
  owner = await createOwner(system);
  jobs.beforeRefund = await createJobOnDay(createPaidJob, 11, 11000);
  jobs.afterRefund = await createJobOnDay(createPaidJob, 12, 12000);
  jobs.beforeCharge = await createJobOnDay(createStartedJob, 13, 13000);
  jobs.afterCharge = await createJobOnDay(createStartedJob, 14, 14000);
  jobs.beforeCommit = await createJobOnDay(createStartedJob, 15, 15000);

  // Each server takes over the port of the one before, and no provider event is delivered.
  system.settings.port = Number(new URL(system.url).port);
  system.ports.paymentProvider.eventUrl = "";
  await system.server.stop();
  await runAndKillServerProcess();
  system.server = await startServer(system.ports, system.settings);

  await system.advanceClock({ minutes: 1 });
  await system.advanceClock({ minutes: 1 });
}, 120_000);

afterAll(() => system.stop());

test.each([
  ["beforeCharge", "succeeded"],
  ["afterCharge", "succeeded"],
  ["beforeRefund", "refunded"],
  ["afterRefund", "refunded"],
])(
  "a kill at the step %s ends in one charge that is %s",
  async (step, expectedStatus) => {
    const payment = await getPayment(owner, jobs[step]);
    const charges = listCharges(system).filter(
      ({ amountCents }) => amountCents === payment.amountCents,
    );

    expect(payment.status).toBe(expectedStatus);
    expect(charges).toMatchObject([{ state: { status: expectedStatus } }]);
  },
);

test("a kill before the commit leaves no payment and no gap in the invoice numbers", async () => {
  expect(await getPayment(owner, jobs.beforeCommit)).toBeNull();
  expect(await requestPayment(system, owner, jobs.beforeCommit)).toMatchObject({
    payment: { invoiceNumber: 5 },
  });
});
