import { describe, expect, test, vi } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import {
  createOffer,
  getAddressAtDistance,
  getJanuaryTime,
  listOffers,
  postRequest,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem({ portTimeoutMs: 2000 });

const MONDAY_OFF = {
  start: getJanuaryTime("00:00"),
  end: getJanuaryTime("24:00"),
};
const SATURDAY_WINDOW = {
  windowStart: getJanuaryTime("09:00", 9),
  windowEnd: getJanuaryTime("12:00", 9),
};

async function postAsNewClient(options) {
  return postRequest(system, await createClient(system), options);
}

test("a matching business gets an offer with its own quote and the rounded distance", async () => {
  const { offer } = await createOffer(system);

  expect(offer).toMatchObject({
    status: "pending",
    quoteMinCents: 15000,
    quoteMaxCents: 20000,
    distanceKm: 12,
  });
});

test("an offer reveals neither address, coordinates nor card token", async () => {
  const { owner, offer } = await createOffer(system);

  expect(
    JSON.stringify([offer, await owner.get(`/v1/offers/${offer.id}`)]),
  ).not.toMatch(/address|Alder|40\.8|73\.99|tok_/);
});

test.each([
  ["another trade", { trades: ["electrical"] }, {}],
  ["a radius that is too small", { radiusKm: 10 }, {}],
  ["payouts off", { hasPayouts: false }, {}],
  ["paused offers", { offersPaused: true }, {}],
  ["no working hours in the window", {}, SATURDAY_WINDOW],
])(
  "a business with %s gets no offer",
  async (_name, ownerOptions, requestOptions) => {
    await createOwner(system, ownerOptions);

    expect(await postAsNewClient(requestOptions)).toMatchObject({
      pendingOfferCount: 0,
    });
  },
);

test.each([
  ["plumbing", 1],
  ["electrical", 0],
])(
  "with the owner away, a free %s member brings %i offers for a leak",
  async (trade, expectedCount) => {
    const owner = await createOwner(system, {
      trades: ["plumbing", "electrical"],
    });
    await createMember(system, owner, { trades: [trade] });
    await owner.post(`/v1/users/${owner.id}/time-off`, MONDAY_OFF);

    expect(await postAsNewClient()).toMatchObject({
      pendingOfferCount: expectedCount,
    });
  },
);

test("a service area reaches across the antimeridian", async () => {
  await createOwner(system, { centerLat: -16.8, centerLng: 179.95 });
  const request = await postAsNewClient({
    addressLat: -16.8,
    addressLng: -179.95,
    windowEnd: getJanuaryTime("08:00", 13),
  });

  expect(request.pendingOfferCount).toBe(1);
});

test("a business without matching prices gets an offer without a quote", async () => {
  const { offer } = await createOffer(system, {
    owner: await createOwner(system, { prices: [] }),
  });

  expect(offer).toMatchObject({ quoteMinCents: null, quoteMaxCents: null });
});

test("a request that names a business reaches only that one", async () => {
  const chosenOwner = await createOwner(system);
  const otherOwner = await createOwner(system);
  await postAsNewClient({ businessSlug: chosenOwner.business.slug });
  await otherOwner.patch("/v1/business", { radiusKm: 30 });
  await system.waitForTasks();

  expect(await listOffers(chosenOwner)).toMatchObject([
    { jobRequest: { isDirect: true } },
  ]);
  expect(await listOffers(otherOwner)).toEqual([]);
});

describe("the client's fallback trade", () => {
  const roofer = {
    trades: ["roofing"],
    prices: [
      {
        trade: "roofing",
        jobType: "general_work",
        unit: "hour",
        minCents: 7000,
        maxCents: 9000,
      },
    ],
  };

  test("is reached below 0.6 confidence and quotes from general work", async () => {
    const owner = await createOwner(system, roofer);
    await postAsNewClient({
      selectedTrade: "roofing",
      interpretation: { confidence: 0.59, estHours: 2 },
    });

    expect(await listOffers(owner)).toMatchObject([
      { trade: "roofing", quoteMinCents: 14000, quoteMaxCents: 18000 },
    ]);
  });

  test("is not reached at 0.6 confidence", async () => {
    const owner = await createOwner(system, roofer);
    await postAsNewClient({
      selectedTrade: "roofing",
      interpretation: { confidence: 0.6 },
    });

    expect(await listOffers(owner)).toEqual([]);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("HTTP 500"))],
    ["hangs", () => new Promise(() => {})],
    [
      "replies invalidly",
      () => Promise.resolve({ trade: "wizardry", confidence: 7 }),
    ],
  ])(
    "is used with confidence 0 when the interpreter %s",
    async (_name, interpretJob) => {
      vi.spyOn(
        system.ports.imageInterpreter,
        "interpretJob",
      ).mockImplementation(interpretJob);
      await createOwner(system, roofer);

      expect(await postAsNewClient({ selectedTrade: "roofing" })).toMatchObject(
        { aiTrade: "roofing", aiConfidence: 0, pendingOfferCount: 1 },
      );
    },
  );
});

describe("open requests are matched again when a business", () => {
  const saturdayHours = {
    bufferMinutes: 0,
    availability: [{ weekday: 6, startMinute: 540, endMinute: 720 }],
  };

  test.each([
    [
      "links payouts",
      { hasPayouts: false },
      {},
      (owner) => owner.post("/v1/business/payout-account"),
    ],
    [
      "widens its radius",
      { radiusKm: 10 },
      {},
      (owner) => owner.patch("/v1/business", { radiusKm: 20 }),
    ],
    [
      "adds the trade",
      { trades: ["roofing"] },
      {},
      (owner) => owner.patch("/v1/business", { trades: ["plumbing"] }),
    ],
    [
      "resumes offers",
      { offersPaused: true },
      {},
      (owner) => owner.patch("/v1/business", { offersPaused: false }),
    ],
    [
      "changes its hours",
      {},
      SATURDAY_WINDOW,
      (owner) => owner.put(`/v1/users/${owner.id}/availability`, saturdayHours),
    ],
  ])("%s", async (_name, ownerOptions, requestOptions, changeBusiness) => {
    const owner = await createOwner(system, ownerOptions);
    await postAsNewClient(requestOptions);

    await changeBusiness(owner);
    await system.waitForTasks();

    expect(await listOffers(owner)).toHaveLength(1);
  });
});

test("an offer is hidden while it lies outside the radius, and the same one returns afterwards", async () => {
  const { owner, offer } = await createOffer(system);

  await owner.patch("/v1/business", { radiusKm: 10 });
  expect(await listOffers(owner)).toEqual([]);

  await owner.patch("/v1/business", { radiusKm: 20 });
  await system.waitForTasks();
  expect(await listOffers(owner)).toEqual([offer]);
});

test("hidden offers do not shorten a page", async () => {
  const { owner, client, offer } = await createOffer(
    system,
    getAddressAtDistance(3),
  );
  await system.advanceClock({ minutes: 1 });
  for (let index = 0; index < 3; index++) await postRequest(system, client);
  await owner.patch("/v1/business", { radiusKm: 10 });

  expect(await owner.get("/v1/offers?limit=1")).toEqual({
    items: [offer],
    nextCursor: null,
  });
});
