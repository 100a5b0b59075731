/** The interpreter's failures are in test/api/matching.test.ts, and those of charges in payment-provider.test.ts. */
import { processDeadlines } from "@doorstep/server/platform/tasks/deadlines";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import {
  createClient,
  createOwner,
  generateEmail,
  signInUser,
} from "../factories/accounts";
import { createPaidJob } from "../factories/jobs";
import { listNotifications, registerDevice } from "../factories/notifications";
import {
  getPayment,
  listCharges,
  performPaymentAction,
} from "../factories/payments";
import { uploadPhoto } from "../factories/photos";
import { createOffer } from "../factories/requests";
import { retryFailedTasks } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";
import { waitUntil } from "../harness/wait-until";

const system = setUpSystem({ logLevel: "silent", portTimeoutMs: 60_000 });

function inviteMember(owner, email) {
  return owner.post("/v1/team/invitations", { email, trades: ["plumbing"] });
}

function shortenPortTimeout() {
  vi.spyOn(system.settings, "portTimeoutMs", "get").mockReturnValue(50);
}

/** Returns a promise that stays pending until `resume` is called. */
function createPause() {
  let resume;
  const pause = new Promise((resolve) => (resume = resolve));

  return { pause, resume };
}

describe.each([
  ["is down", () => Promise.reject(new Error("Connection refused"))],
  ["hangs", () => new Promise(() => {})],
])("a port that %s", (_name, failCall) => {
  function mockPortFailure(portName, methodName) {
    shortenPortTimeout();

    return vi
      .spyOn(system.ports[portName], methodName)
      .mockImplementation(failCall);
  }

  test("mailer: an e-mail is sent once after the recovery", async () => {
    const owner = await createOwner(system);
    mockPortFailure("mailer", "sendMail");
    await inviteMember(owner, "sam@example.com");
    await system.waitForTasks({ allowFailures: true });

    vi.restoreAllMocks();
    await retryFailedTasks(system);

    expect(system.ports.mailer.listMessages("sam@example.com")).toHaveLength(1);
  });

  test("push: the notification is listed once", async () => {
    const owner = await createOwner(system);
    const client = await createClient(system);
    const photo = await uploadPhoto(client);
    await registerDevice(system, owner);
    const sendPush = mockPortFailure("pushSender", "sendPush");

    await createOffer(system, { owner, client, photoIds: [photo.id] });

    expect(await listNotifications(system, owner)).toHaveLength(1);
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test("payment provider: linking payouts is refused", async () => {
    const owner = await createOwner(system, { hasPayouts: false });
    mockPortFailure("paymentProvider", "linkAccount");

    await expect(
      owner.post("/v1/business/payout-account"),
    ).rejects.toMatchObject({ code: "provider_unavailable" });
  });

  test("payment provider: a refund completes after the recovery", async () => {
    const scenario = await createPaidJob(system);
    mockPortFailure("paymentProvider", "refundPayment");
    await performPaymentAction(system, scenario, "refund");

    vi.restoreAllMocks();
    await system.advanceClock({ minutes: 1 });

    expect(await getPayment(scenario.owner, scenario.job)).toMatchObject({
      status: "refunded",
    });
    expect(listCharges(system)).toMatchObject([
      { state: { status: "refunded" } },
    ]);
  });

  test("file store: an upload answers 503", async () => {
    const user = await signInUser(system);
    mockPortFailure("fileStore", "writeFile");

    await expect(uploadPhoto(user)).rejects.toMatchObject({
      code: "service_unavailable",
    });
  });

  test("file store: a download answers a 503 that is not cached", async () => {
    const user = await signInUser(system);
    const photo = await uploadPhoto(user);
    mockPortFailure("fileStore", "readFile");

    const response = await user.sendRequest("GET", photo.url);

    expect(response.status).toBe(503);
    expect(response.headers.get("cache-control")).toBe("no-store");
  });
});

test("more hanging e-mails than workers delay no push, and are each sent once", async () => {
  const owner = await createOwner(system);
  const { client } = await createOffer(system, { owner });
  await registerDevice(system, owner);
  const { pause, resume } = createPause();
  const sendMail = vi
    .spyOn(system.ports.mailer, "sendMail")
    .mockReturnValue(pause);
  const emails = range(18).map(() => generateEmail("member"));

  try {
    for (const email of emails) await inviteMember(owner, email);
    await createOffer(system, { owner, client });
    await waitUntil(() => system.ports.pushSender.messages.length === 1);
  } finally {
    resume();
  }

  await system.waitForTasks();
  expect(sendMail.mock.calls.map(([mail]) => mail.to).sort()).toEqual(
    emails.sort(),
  );
});

test("a hanging deadline processor blocks no later one, and is not started twice", async () => {
  shortenPortTimeout();
  const { pause, resume } = createPause();
  const hangingProcessor = vi.fn().mockReturnValue(pause);
  const laterProcessor = vi.fn().mockResolvedValue();
  const features = [{ deadlineProcessors: [hangingProcessor, laterProcessor] }];
  const activeProcessors = new Set();
  const runProcessors = () =>
    processDeadlines(system.server.context, features, activeProcessors);

  const firstRun = runProcessors();
  await waitUntil(() => laterProcessor.mock.calls.length === 1);
  await runProcessors();
  resume();
  await firstRun;

  expect(hangingProcessor).toHaveBeenCalledOnce();
  expect(laterProcessor).toHaveBeenCalledTimes(2);
});
