import { getDistanceKm } from "@doorstep/domain/geo";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { CENTER, createClient, createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import { insertPastRequest } from "../factories/past-records";
import {
  createOffer,
  getAddressAtDistance,
  getJanuaryTime,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const SATURDAY_MORNING = {
  windowStart: getJanuaryTime("09:00", 9),
  windowEnd: getJanuaryTime("11:00", 9),
};
const MONDAY_EVENING = {
  windowStart: getJanuaryTime("18:00"),
  windowEnd: getJanuaryTime("20:00"),
};
const ELECTRICAL_WORK = {
  aiTrade: "electrical",
  selectedTrade: "electrical",
  jobTypes: ["rewiring"],
};

let owner;
let client;

beforeEach(async () => {
  owner = await createOwner(system, { prices: [] });
  client = await createClient(system);
});

function insertRequests(fieldsList) {
  return Promise.all(
    fieldsList.map((fields) => insertPastRequest(system, client, fields)),
  );
}

describe("top job types", () => {
  test("rank the requests inside the radius and trades, beside the period before", async () => {
    await insertRequests([
      { jobTypes: ["water_heater"] },
      { jobTypes: ["water_heater", "leak_repair"] },
      { jobTypes: ["leak_repair"], postedAt: "2026-11-20T15:00Z" },
      { jobTypes: ["sump_pump"], ...getAddressAtDistance(21) },
      ELECTRICAL_WORK,
    ]);

    const { topJobTypes } = await owner.get("/v1/insights");

    expect(topJobTypes).toEqual([
      {
        trade: "plumbing",
        jobType: "water_heater",
        requestCount: 2,
        previousRequestCount: 0,
      },
      {
        trade: "plumbing",
        jobType: "leak_repair",
        requestCount: 1,
        previousRequestCount: 1,
      },
    ]);
  });

  test("count a request under its fallback trade only below a confidence of 0.6", async () => {
    await insertRequests(
      [0.59, 0.6].map((aiConfidence) => ({
        ...ELECTRICAL_WORK,
        selectedTrade: "plumbing",
        aiConfidence,
      })),
    );

    const { topJobTypes } = await owner.get("/v1/insights");

    expect(topJobTypes).toMatchObject([
      { trade: "plumbing", jobType: "general_work", requestCount: 1 },
    ]);
  });

  test.each([
    ["in New York", CENTER],
    ["at the antimeridian", { lat: -16.98, lng: 179.95 }],
  ])("use the same radius as matching %s", async (_, center) => {
    await owner.patch("/v1/business", {
      centerLat: center.lat,
      centerLng: center.lng,
    });
    const offsets = fc
      .noBias(fc.integer({ min: -2500, max: 2500 }))
      .map((offset) => offset / 10_000);
    const points = fc
      .sample(fc.tuple(offsets, offsets), 200)
      .map(([latOffset, lngOffset]) => ({
        lat: center.lat + latOffset,
        lng: ((center.lng + lngOffset + 540) % 360) - 180,
      }));
    await insertRequests(
      points.map(({ lat, lng }) => ({ addressLat: lat, addressLng: lng })),
    );

    const { topJobTypes } = await owner.get("/v1/insights");

    expect(topJobTypes[0].requestCount).toBe(
      points.filter((point) => getDistanceKm(center, point) <= 20).length,
    );
  });
});

describe("requested hours", () => {
  /** Returns [weekday, hour, count] for each hour with a request. */
  async function listRequestedHours() {
    const { requestCountsByHour } = await owner.get("/v1/insights");

    return requestCountsByHour
      .flatMap((counts, weekday) =>
        counts.map((count, hour) => [weekday, hour, count]),
      )
      .filter(([, , count]) => count > 0);
  }

  test("count each hour that a window overlaps", async () => {
    await insertRequests([
      SATURDAY_MORNING,
      {
        windowStart: getJanuaryTime("10:30", 9),
        windowEnd: getJanuaryTime("11:30", 9),
      },
      {
        windowStart: getJanuaryTime("23:00", 9),
        windowEnd: getJanuaryTime("01:00", 10),
      },
    ]);

    expect(await listRequestedHours()).toEqual([
      [0, 0, 1],
      [6, 9, 1],
      [6, 10, 2],
      [6, 11, 1],
      [6, 23, 1],
    ]);
  });

  test("are wall-clock hours on both sides of a clock change", async () => {
    await insertRequests([
      {
        windowStart: "2027-03-07T09:00-05:00",
        windowEnd: "2027-03-07T10:00-05:00",
      },
      {
        windowStart: "2027-03-14T09:00-04:00",
        windowEnd: "2027-03-14T10:00-04:00",
      },
    ]);

    expect(await listRequestedHours()).toEqual([[0, 9, 2]]);
  });

  test("follow a zone whose offset is not a whole hour", async () => {
    await owner.patch("/v1/business", { timeZone: "Asia/Kathmandu" });
    await insertRequests([
      { windowStart: "2027-01-11T03:15Z", windowEnd: "2027-01-11T04:15Z" },
    ]);

    expect(await listRequestedHours()).toEqual([[1, 9, 1]]);
  });

  test("count a window of several weeks once per hour", async () => {
    await insertRequests([{ windowEnd: getJanuaryTime("12:30", 30) }]);
    const { requestCountsByHour } = await owner.get("/v1/insights");

    expect(requestCountsByHour.flat()).toEqual(new Array(168).fill(1));
  });
});

describe("missed work", () => {
  const getMissedWork = () => owner.get("/v1/insights/missed-work");

  function setSaturdayHours(user) {
    return user.put(`/v1/users/${user.id}/availability`, {
      bufferMinutes: 0,
      availability: [{ weekday: 6, startMinute: 480, endMinute: 720 }],
    });
  }

  test("counts requests up to 10 km beyond the radius", async () => {
    await insertRequests([19, 21, 29, 31].map(getAddressAtDistance));

    expect(await getMissedWork()).toMatchObject({
      beyondRadiusCount: 2,
      outsideHoursCount: 0,
      bestHalfDay: null,
    });
  });

  test("counts requests outside the hours and names the half-day that adds most", async () => {
    await insertRequests([SATURDAY_MORNING, SATURDAY_MORNING, MONDAY_EVENING]);

    expect(await getMissedWork()).toMatchObject({
      outsideHoursCount: 3,
      bestHalfDay: { weekday: 6, dayPart: "morning", requestCount: 2 },
    });
  });

  test("counts a request whose window had no working hours left when it was posted", async () => {
    await insertRequests([
      {
        windowStart: getJanuaryTime("08:00", 7),
        postedAt: getJanuaryTime("17:30", 7),
        windowEnd: getJanuaryTime("21:00", 7),
      },
    ]);

    expect(await getMissedWork()).toMatchObject({
      bestHalfDay: { weekday: 4, dayPart: "evening" },
    });
  });

  test("judges by the current hours", async () => {
    await insertRequests([SATURDAY_MORNING]);
    await setSaturdayHours(owner);

    expect(await getMissedWork()).toMatchObject({ outsideHoursCount: 0 });
  });

  test.each([
    ["plumbing", 0],
    ["electrical", 1],
  ])(
    "with a Saturday member in %s, counts %i Saturday plumbing requests",
    async (trade, outsideHoursCount) => {
      await owner.patch("/v1/business", { trades: ["plumbing", "electrical"] });
      await setSaturdayHours(
        await createMember(system, owner, { trades: [trade] }),
      );
      await insertRequests([SATURDAY_MORNING]);

      expect(await getMissedWork()).toMatchObject({ outsideHoursCount });
    },
  );

  test("leaves out a request that reached the business", async () => {
    await createOffer(system, { owner, client });
    await owner.patch("/v1/business", { radiusKm: 10 });

    expect(await getMissedWork()).toMatchObject({ beyondRadiusCount: 0 });
  });

  test("leaves out old requests, other trades and requests sent to another business", async () => {
    const otherOwner = await createOwner(system);
    await insertRequests(
      [
        { postedAt: "2026-12-09T13:59Z" },
        ELECTRICAL_WORK,
        { targetBusinessId: otherOwner.business.id },
      ].map((fields) => ({ ...fields, ...getAddressAtDistance(25) })),
    );

    expect(await getMissedWork()).toMatchObject({ beyondRadiusCount: 0 });
  });
});
