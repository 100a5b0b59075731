import { TRADES } from "@doorstep/domain/catalog";
import { DAY_MS } from "@doorstep/domain/time";
import { once } from "node:events";
import { get } from "node:http";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createBilledJob, getPayment } from "../factories/payments";
import { createOffer, getJanuaryTime, listOffers } from "../factories/requests";
import { createApiClient } from "../harness/api-client";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";
import { startTestConsole } from "../harness/test-console";
import { START_TIME } from "../harness/start-time";

const system = setUpSystem();
let homeownerConsole;
let tools;

beforeAll(async () => {
  homeownerConsole = await startTestConsole(system);
  tools = createApiClient(homeownerConsole.url);
});
afterAll(() => homeownerConsole.stop());

function sendJob(owner, token) {
  return tools.post("/dev/sample-jobs", {
    businessId: owner.business.id,
    token,
  });
}

describe("Send me a job", () => {
  test.each(TRADES)("reaches a small %s business in Alaska", async (trade) => {
    const owner = await createOwner(system, {
      trades: [trade],
      prices: [],
      centerLat: 61.22,
      centerLng: -149.9,
      radiusKm: 5,
    });

    await sendJob(owner);

    expect(await listOffers(owner)).toMatchObject([{ trade }]);
  });

  test("chooses work that the business has a price for, with an area if needed", async () => {
    const price = {
      trade: "flooring",
      jobType: "tiling",
      unit: "sqm",
      minCents: 4000,
      maxCents: 6000,
    };
    const owner = await createOwner(system, {
      trades: ["plumbing", "flooring"],
      prices: [price],
    });

    await sendJob(owner);

    expect(await listOffers(owner)).toMatchObject([
      { quoteMinCents: 80000, quoteMaxCents: 120000 },
    ]);
  });

  test("asks for the first free hours after time off", async () => {
    const owner = await createOwner(system);
    await owner.post(`/v1/users/${owner.id}/time-off`, {
      start: START_TIME,
      end: getJanuaryTime("00:00", 24),
    });

    await sendJob(owner);

    const [{ jobRequest }] = await listOffers(owner);
    expect(jobRequest.windowStart).toBe(getJanuaryTime("08:00", 25));
  });

  test("posts as the homeowner who is signed in", async () => {
    const owner = await createOwner(system);
    const client = await createClient(system);

    await sendJob(owner, client.token);

    const [{ jobRequest }] = await listOffers(owner);
    expect(jobRequest.clientId).toBe(client.id);
  });

  test.each([
    ["has payments off", { hasPayouts: false }],
    ["has paused new offers", { offersPaused: true }],
  ])("says that a business %s", async (reason, options) => {
    const owner = await createOwner(system, options);

    await expect(sendJob(owner)).rejects.toThrow(`Rivera Plumbing ${reason}`);
  });
});

test("the newest business is listed first", async () => {
  await createOwner(system, { name: "Ace Plumbing" });
  await system.advanceClock({ minutes: 1 });
  await createOwner(system, { name: "Zed Plumbing" });

  const { businesses } = await tools.get("/dev/state");

  expect(businesses[0].name).toBe("Zed Plumbing");
});

test("advancing the clock by a day expires an offer", async () => {
  const { owner } = await createOffer(system);

  await tools.post("/dev/clock/advance", { durationMs: DAY_MS });

  expect(await listOffers(owner)).toEqual([]);
});

test("advancing the clock makes an open app refetch", async () => {
  const owner = await createOwner(system);
  const socket = await connectSocket(system, owner);

  await tools.post("/dev/clock/advance", { durationMs: DAY_MS });

  expect(
    await socket.waitForChange("business", owner.business.id),
  ).toMatchObject({ type: "changed" });
});

test("confirming at the bank settles a waiting payment", async () => {
  const { owner, job } = await createBilledJob(system, {
    outcome: "client_action",
  });

  await tools.post("/dev/payments/confirm", {});
  await system.waitForTasks();

  expect(await getPayment(owner, job)).toMatchObject({ status: "succeeded" });
});

test("the inbox serves a mail's attachment", async () => {
  await createBilledJob(system);
  const { mails } = await tools.get("/dev/state");

  const response = await tools.sendRequest("GET", mails[0].attachments[0].url);

  expect(await response.text()).toMatch(/^%PDF/);
});

test("a request under another host name is refused", async () => {
  const request = get(`${homeownerConsole.url}/dev/state`, {
    headers: { host: "other.example" },
  });

  const [response] = await once(request, "response");
  response.resume();

  expect(response.statusCode).toBe(403);
});
