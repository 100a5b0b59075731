/** One server process is killed during an accept and while it sends an e-mail. A new server then takes over. */
import { startServer } from "@doorstep/server/start-server";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createOwner } from "../factories/accounts";
import { listReservations } from "../factories/jobs";
import { createOffer, getJanuaryTime, listOffers } from "../factories/requests";
import { startServerProcess } from "../harness/server-process";
import { blockWrites } from "../harness/table-lock";
import { TestSystem } from "../harness/test-system";
import { waitUntil } from "../harness/wait-until";

const INVITED_EMAIL = "sam@example.com";

const system = new TestSystem();
let owner, otherOwner, offer;

function acceptOffer() {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
  });
}

async function hangInvitationEmail() {
  const sendMail = vi
    .spyOn(system.ports.mailer, "sendMail")
    .mockReturnValueOnce(new Promise(() => {}));

  await owner.post("/v1/team/invitations", {
    email: INVITED_EMAIL,
    trades: ["plumbing"],
  });
  await waitUntil(() => sendMail.mock.calls.length > 0);
}

/** The accept has claimed the request and waits to store its reservation. */
async function runAndKillServerProcess() {
  const serverProcess = await startServerProcess(system);
  const lock = await blockWrites(system, "reservations");

  try {
    await hangInvitationEmail();
    acceptOffer().catch(() => {});
    await lock.waitForBlockedTransactions(1);
  } finally {
    await serverProcess.kill();
    await lock.release();
  }
}

/** The queue keeps the database's time, so its locks are backdated in place of moving the clock. */
async function runDeadlinesTask({ lockAgeMinutes }) {
  await system.query(
    `update graphile_worker._private_jobs set locked_at = now() - make_interval(mins => $1)
     where payload->>'invitationId' is not null`,
    [lockAgeMinutes],
  );
  const [{ id }] = await system.query(
    "select id from graphile_worker.add_job('process_deadlines')",
  );

  await waitUntil(async () => {
    const rows = await system.query(
      "select from graphile_worker.jobs where id = $1",
      [id],
    );

    return rows.length === 0;
  });
}

beforeAll(async () => {
  await system.start();
  otherOwner = await createOwner(system, { name: "Hudson Plumbing" });
  ({ owner, offer } = await createOffer(system));
  await system.waitForTasks();

  // Each server takes over the port of the one before.
  system.settings.port = Number(new URL(system.url).port);
  await system.server.stop();
  await runAndKillServerProcess();
  system.server = await startServer(system.ports, system.settings);
}, 120_000);

afterAll(() => system.stop());

test("the interrupted accept leaves the request open to other businesses", async () => {
  expect(await listOffers(otherOwner)).toMatchObject([{ status: "pending" }]);
  expect(await system.query("select id from jobs")).toEqual([]);
});

test("repeating the accept books one job with one reservation", async () => {
  const job = await acceptOffer();

  expect(await system.query("select id from jobs")).toEqual([{ id: job.id }]);
  expect(await listReservations(system, job)).toHaveLength(1);
});

test("the interrupted e-mail is sent once its lock is five minutes old", async () => {
  const listMails = () => system.ports.mailer.listMessages(INVITED_EMAIL);

  await runDeadlinesTask({ lockAgeMinutes: 4 });
  expect(listMails()).toEqual([]);

  await runDeadlinesTask({ lockAgeMinutes: 5 });
  await waitUntil(() => listMails().length > 0);
  expect(listMails()).toHaveLength(1);
});
