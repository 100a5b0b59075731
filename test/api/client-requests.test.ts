import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createBookedJob } from "../factories/jobs";
import {
  buildRequest,
  createOffer,
  getJanuaryTime,
  listOffers,
  postRequest,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function buildPrice(minCents, maxCents, overrides) {
  return {
    trade: "plumbing",
    jobType: "leak_repair",
    unit: "job",
    minCents,
    maxCents,
    ...overrides,
  };
}

async function getQuote(options) {
  const client = await createClient(system);

  return client.post(
    "/v1/client/quotes",
    await buildRequest(system, client, options),
  );
}

test("an instant quote gives the typical range, the full range and the business count", async () => {
  await createOwner(system, { prices: [buildPrice(10000, 14000)] });
  await createOwner(system, { prices: [buildPrice(12000, 30000)] });
  await createOwner(system, { prices: [buildPrice(15000, 20000)] });
  await createOwner(system, { prices: [] });

  expect(await getQuote()).toMatchObject({
    interpretation: { trade: "plumbing", jobTypes: ["leak_repair"] },
    businessCount: 4,
    typicalRange: { minCents: 12000, maxCents: 20000 },
    fullRange: { minCents: 10000, maxCents: 30000 },
  });
});

test("an instant quote makes no offer", async () => {
  const owner = await createOwner(system);
  await getQuote();

  expect(await listOffers(owner)).toEqual([]);
});

test("corrected job types change the quote", async () => {
  await createOwner(system, {
    prices: [
      buildPrice(100, 200),
      buildPrice(700, 900, { jobType: "water_heater" }),
    ],
  });

  expect(await getQuote({ jobTypes: ["water_heater"] })).toMatchObject({
    fullRange: { minCents: 700, maxCents: 900 },
  });
});

test("without an area, a per-square-meter price gives a rate and no total", async () => {
  await createOwner(system, {
    prices: [buildPrice(300, 500, { unit: "sqm" })],
  });

  expect(await getQuote()).toMatchObject({
    typicalRange: null,
    typicalRatePerSqm: { minCents: 300, maxCents: 500 },
  });
});

test("posting uses the interpretation that the quote showed", async () => {
  const client = await createClient(system);
  const request = await buildRequest(system, client);
  await client.post("/v1/client/quotes", request);
  system.ports.imageInterpreter.repliesByDescription.set(request.description, {
    trade: "roofing",
    issue: "roof leak",
    confidence: 1,
  });

  expect(await client.post("/v1/client/requests", request)).toMatchObject({
    aiTrade: "plumbing",
  });
});

test("an offer keeps its quote when prices change", async () => {
  const { owner, offer } = await createOffer(system);
  await owner.post("/v1/price-items", buildPrice(90000, 90000));

  expect(await owner.get(`/v1/offers/${offer.id}`)).toMatchObject({
    quoteMaxCents: 20000,
  });
});

test("posting twice under one id stores one request", async () => {
  const id = crypto.randomUUID();
  const { owner, client } = await createOffer(system, { id });
  await postRequest(system, client, { id });

  expect(await listOffers(owner)).toHaveLength(1);
});

test("a job located by postcode has no coordinates for directions", async () => {
  const { job } = await createBookedJob(system, {
    addressLat: undefined,
    addressLng: undefined,
    postcode: "10025-1234",
  });

  expect(job).toMatchObject({ distanceKm: 6, addressLat: null });
});

test.each([
  ["photoIds", { photoIds: [] }],
  ["description", { description: "  " }],
  ["windowEnd", { windowEnd: getJanuaryTime("07:00") }],
  [
    "windowEnd",
    {
      windowStart: getJanuaryTime("08:00", 4),
      windowEnd: getJanuaryTime("09:00", 4),
    },
  ],
  ["postcode", { addressLat: undefined, postcode: "00000" }],
  ["jobTypes", { jobTypes: ["gutters"] }],
])("the error names %s for %j", async (field, options) => {
  await expect(
    postRequest(system, await createClient(system), options),
  ).rejects.toMatchObject({ status: 400, field });
});

test("withdrawing a request expires its offers", async () => {
  const { owner, client, request, offer } = await createOffer(system);
  await client.post(`/v1/client/requests/${request.id}/withdraw`);

  expect(await owner.get(`/v1/offers/${offer.id}`)).toMatchObject({
    status: "expired",
  });
});

test("a booked request cannot be withdrawn", async () => {
  const { client, request } = await createBookedJob(system);

  await expect(
    client.post(`/v1/client/requests/${request.id}/withdraw`),
  ).rejects.toMatchObject({ code: "request_booked" });
});

test("a request and its offer expire when the window has passed", async () => {
  const { client, request } = await createOffer(system, {
    windowStart: getJanuaryTime("10:00", 8),
    windowEnd: getJanuaryTime("12:00", 8),
  });
  await system.setClock(request.windowEnd);

  expect(await client.get("/v1/client/requests")).toMatchObject({
    items: [{ status: "expired" }],
  });
  expect(await system.query("select status, expiry_cause from offers")).toEqual(
    [{ status: "expired", expiry_cause: "window_passed" }],
  );
});

test("job types of the client's own trade replace the interpreted trade", async () => {
  const request = await postRequest(system, await createClient(system), {
    interpretation: { confidence: 0.3 },
    selectedTrade: "roofing",
    jobTypes: ["roof_leak"],
  });

  expect(request).toMatchObject({
    aiTrade: "roofing",
    jobTypes: ["roof_leak"],
  });
});
