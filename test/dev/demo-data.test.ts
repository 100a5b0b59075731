/** The tests share one seed, because seeding takes seconds. Each group restarts later than the one before. */
import { sum } from "es-toolkit/math";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { beginSeed, runOnMigratedDatabase } from "../../dev/demo/seed-state";
import { createClient, signInUser } from "../factories/accounts";
import { deleteClient, deleteUser } from "../factories/deletion";
import { listOffers } from "../factories/requests";
import { DemoSystem } from "../harness/demo-system";

/** Sunday, 03:20 in the demo's zone, minutes after the clocks went forward. */
const SEED_TIME = "2027-03-14T07:20:00Z";
const SEED_TIMEOUT_MS = 300_000;

const system = new DemoSystem();
let owner;

async function restartSystem(time) {
  await system.restart(time);
  owner = await signInUser(system, "owner@example.com");
}

async function listJobs(segment) {
  const { items } = await owner.get(`/v1/jobs?segment=${segment}&limit=200`);

  return items;
}

async function countNoShows() {
  const jobs = await listJobs("done");

  return jobs.filter((job) => job.status === "no_show").length;
}

/** Leaves what a seed leaves when it is interrupted after creating the demo business. */
function interruptSeed() {
  return runOnMigratedDatabase(system.database.url, async (db) => {
    await beginSeed(db);
    await db
      .insertInto("businesses")
      .values({
        name: "Rivera Plumbing",
        slug: "rivera-plumbing",
        currency: "USD",
        createdAt: SEED_TIME,
      })
      .execute();
  });
}

beforeAll(async () => {
  await system.create();
  await interruptSeed();
  await restartSystem(SEED_TIME);
}, SEED_TIMEOUT_MS);
afterAll(() => system.destroy());

describe("the first start", () => {
  test("discards the rows of an interrupted seed", async () => {
    const { business } = await owner.get("/v1/me");

    expect(business.slug).toBe("rivera-plumbing");
  });

  test("runs every scenario", () => {
    expect(system.report.scenarioErrors).toEqual([]);
  });

  test("names the three demo accounts", () => {
    expect(system.report.logins.map(({ email }) => email)).toEqual([
      "owner@example.com",
      "member@example.com",
      "homeowner@example.com",
    ]);
  });

  test("makes four offers with pictures", async () => {
    const contentTypes = [];
    for (const { jobRequest } of await listOffers(owner)) {
      const response = await owner.sendRequest("GET", jobRequest.photoUrls[0]);
      contentTypes.push((await response.blob()).type);
    }

    expect(contentTypes).toEqual(Array(4).fill("image/jpeg"));
  });

  test("ends past jobs in every way", async () => {
    const jobs = await listJobs("done");

    expect(new Set(jobs.map((job) => job.paymentStatus ?? job.status))).toEqual(
      new Set([
        "succeeded",
        "refunded",
        "requested",
        "failed",
        "cancelled",
        "no_show",
      ]),
    );
  });

  test("gives every Insights rate a value in both periods", async () => {
    const { current, previous } = await owner.get("/v1/insights");

    for (const period of [current, previous]) {
      expect(period.earningsCents).toBeGreaterThan(0);
      expect(period.acceptanceRate.value).toBeGreaterThan(0.5);
      expect(period.noShowRate.value).toBeGreaterThan(0);
      expect(period.averageRating.value).toBeGreaterThan(4);
      expect(period.repeatClientShare.value).toBeGreaterThan(0);
    }
  });

  test("fills the market charts", async () => {
    const insights = await owner.get("/v1/insights");

    expect(insights.topJobTypes).toHaveLength(8);
    expect(insights.requestCountsByHour.map(sum)).not.toContain(0);
  });

  test("leaves missed work beyond the radius and on Saturday afternoons", async () => {
    expect(await owner.get("/v1/insights/missed-work")).toMatchObject({
      beyondRadiusCount: 6,
      bestHalfDay: { weekday: 6, dayPart: "afternoon" },
    });
  });

  test("books a repeating job", async () => {
    expect(await listJobs("upcoming")).toContainEqual(
      expect.objectContaining({ seriesId: expect.any(String) }),
    );
  });

  test("leaves the two latest chats unread", async () => {
    const { items } = await owner.get("/v1/chats");

    expect(items.slice(0, 2).map((chat) => chat.unreadCount)).not.toContain(0);
  });
});

describe("the demo member", () => {
  let member;
  beforeAll(async () => {
    member = await signInUser(system, "member@example.com");
  });

  test.each([
    "/v1/jobs?segment=upcoming",
    "/v1/jobs?segment=in_progress",
    "/v1/jobs?segment=done",
    "/v1/chats",
    "/v1/notifications",
  ])("has entries in %s", async (path) => {
    expect((await member.get(path)).items).not.toEqual([]);
  });

  test("has a booking today, though it is Sunday", async () => {
    const { people } = await member.get(
      `/v1/calendar?start=${SEED_TIME}&end=2027-03-15T04:00:00Z`,
    );

    expect(people[0].bookings).toHaveLength(1);
  });
});

describe("a later start", () => {
  test("within the hour adds nothing", async () => {
    const listWork = () =>
      Promise.all([listOffers(owner), listJobs("upcoming")]);
    const work = await listWork();

    await restartSystem("2027-03-14T08:00:00Z");

    expect(await listWork()).toEqual(work);
  });

  test("two days on has worked the overdue jobs, so none is a no-show", async () => {
    const noShowCount = await countNoShows();

    await restartSystem("2027-03-16T13:20:00Z");

    expect(await countNoShows()).toBe(noShowCount);
  });
});

describe("a start after the member was removed and the homeowner deleted", () => {
  beforeAll(async () => {
    const member = await signInUser(system, "member@example.com");
    const homeowner = await createClient(system, {
      email: "homeowner@example.com",
    });
    await owner.delete(`/v1/team/members/${member.id}`);
    await deleteClient(homeowner);

    await restartSystem("2027-03-18T11:00:00Z");
  });

  test("replaces the other homeowners' expired offers", async () => {
    expect(await listOffers(owner)).toHaveLength(3);
  });

  test("books jobs four days ahead", async () => {
    expect(await listJobs("upcoming")).toContainEqual(
      expect.objectContaining({ slotStart: "2027-03-22T17:00:00.000Z" }),
    );
  });

  test("names only the owner", () => {
    expect(system.report.logins).toMatchObject([
      { email: "owner@example.com" },
    ]);
  });
});

test("a start after the owner's deletion no longer names the owner", async () => {
  await deleteUser(owner);

  await system.restart("2027-03-20T11:00:00Z");

  expect(system.report.logins.map(({ email }) => email)).not.toContain(
    owner.email,
  );
});
