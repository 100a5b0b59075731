/** The default period is 10 December to 8 January in New York, and the one before 10 November to 9 December. */
import { beforeEach, describe, expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { createMember } from "../factories/members";
import { insertPastJob, insertPastOffer } from "../factories/past-records";
import { createReview } from "../factories/ratings";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const CURRENT_PERIOD_TIME = "2026-12-15T15:00Z";
const PREVIOUS_PERIOD_TIME = "2026-11-20T15:00Z";

let owner;
let client;

beforeEach(async () => {
  owner = await createOwner(system, { prices: [], hasPayouts: false });
  client = await createClient(system);
});

function insertPayment(time, payment) {
  return insertPastJob(system, { owner, time, payment });
}

describe("earnings", () => {
  test("fall into weeks and periods by the business's own midnight", async () => {
    await insertPayment("2026-11-09T23:59-05:00", { amountCents: 1 });
    await insertPayment("2026-11-10T00:00-05:00", { amountCents: 20 });
    await insertPayment("2026-12-09T23:59-05:00", { amountCents: 300 });
    await insertPayment("2026-12-10T00:00-05:00", { amountCents: 4000 });
    await insertPayment("2027-01-03T23:59-05:00", { amountCents: 50000 });
    await insertPayment("2027-01-04T00:00-05:00", { amountCents: 600000 });

    expect(await owner.get("/v1/insights")).toMatchObject({
      previous: {
        startDate: "2026-11-10",
        endDate: "2026-12-09",
        earningsCents: 320,
      },
      current: {
        startDate: "2026-12-10",
        endDate: "2027-01-08",
        earningsCents: 654000,
      },
      weeks: [
        { startDate: "2026-12-10", endDate: "2026-12-13", earningsCents: 4000 },
        { startDate: "2026-12-14", endDate: "2026-12-20", earningsCents: 0 },
        { startDate: "2026-12-21", endDate: "2026-12-27", earningsCents: 0 },
        {
          startDate: "2026-12-28",
          endDate: "2027-01-03",
          earningsCents: 50000,
        },
        {
          startDate: "2027-01-04",
          endDate: "2027-01-08",
          earningsCents: 600000,
        },
      ],
    });
  });

  test("follow a clock change in a custom period", async () => {
    await insertPayment("2026-10-26T00:00-04:00", { amountCents: 100 });
    await insertPayment("2026-11-01T23:30-05:00", { amountCents: 2000 });

    const { weeks } = await owner.get(
      "/v1/insights?endDate=2026-11-08&dayCount=14",
    );

    expect(weeks.map((week) => week.earningsCents)).toEqual([2100, 0]);
  });

  test("include cash and exclude refunds and tax", async () => {
    await insertPayment(CURRENT_PERIOD_TIME, {
      method: "cash",
      amountCents: 5000,
    });
    await insertPayment(CURRENT_PERIOD_TIME, {
      method: "card",
      amountCents: 11000,
      taxCents: 1000,
    });
    await insertPayment(CURRENT_PERIOD_TIME, {
      method: "card",
      amountCents: 70000,
      status: "refunded",
    });

    expect(await owner.get("/v1/insights")).toMatchObject({
      current: { earningsCents: 15000 },
    });
  });
});

test("the acceptance rate counts answered and timed-out offers only", async () => {
  for (const fields of [
    { status: "accepted" },
    { status: "declined" },
    { status: "expired", expiryCause: "timeout" },
    { status: "pending", time: "2027-01-07T14:00Z" },
    { status: "pending", time: "2027-01-07T14:01Z" },
    { status: "expired", expiryCause: "window_passed" },
    { status: "expired", expiryCause: "request_withdrawn" },
    { status: "taken" },
  ])
    await insertPastOffer(system, {
      owner,
      client,
      time: CURRENT_PERIOD_TIME,
      ...fields,
    });

  const { current } = await owner.get("/v1/insights");

  expect(current.acceptanceRate).toEqual({
    numerator: 1,
    denominator: 4,
    value: 0.25,
  });
});

test("the no-show rate compares no-shows with completed and paid jobs", async () => {
  for (const status of [
    "no_show",
    "completed",
    "paid",
    "paid",
    "paid",
    "cancelled",
    "in_progress",
  ])
    await insertPastJob(system, {
      owner,
      client,
      time: CURRENT_PERIOD_TIME,
      status,
    });

  const { current } = await owner.get("/v1/insights");

  expect(current.noShowRate).toEqual({
    numerator: 1,
    denominator: 5,
    value: 0.2,
  });
});

test("a job finished ahead of its slot counts in the no-show rate at once", async () => {
  await insertPastJob(system, {
    owner,
    time: "2027-01-11T15:00Z",
    status: "completed",
  });

  const { current } = await owner.get("/v1/insights");

  expect(current.noShowRate).toMatchObject({ denominator: 1, value: 0 });
});

test("the average rating weighs each review equally, whatever its week", async () => {
  await createReview(system, { owner, client, stars: 2 });
  await system.advanceClock({ days: 7 });
  await createReview(system, { owner, client, stars: 5 });
  await createReview(system, { owner, client, stars: 5 });

  const { current, weeks } = await owner.get("/v1/insights?dayCount=12");

  expect(weeks.map((week) => week.averageRating.value)).toEqual([2, 5]);
  expect(current.averageRating.value).toBe(4);
});

describe("the repeat-client share", () => {
  test("counts the jobs paid by each period's end", async () => {
    await insertPastJob(system, { owner, client, time: PREVIOUS_PERIOD_TIME });
    await insertPastJob(system, { owner, client, time: CURRENT_PERIOD_TIME });
    await insertPastJob(system, {
      owner,
      client: await createClient(system),
      time: CURRENT_PERIOD_TIME,
    });

    expect(await owner.get("/v1/insights")).toMatchObject({
      previous: {
        repeatClientShare: { numerator: 0, denominator: 1, value: 0 },
      },
      current: {
        repeatClientShare: { numerator: 1, denominator: 2, value: 0.5 },
      },
    });
  });

  test("takes a person's marketplace job and own-client job as one client's", async () => {
    const contact = await createContact(owner);
    await system.query("update contacts set client_id = $1", [client.id]);
    await insertPastJob(system, { owner, client });
    await insertPastJob(system, { owner, contactId: contact.id });

    const { current } = await owner.get("/v1/insights");

    expect(current.repeatClientShare).toEqual({
      numerator: 1,
      denominator: 1,
      value: 1,
    });
  });
});

test("another business's history leaves every rate without a value", async () => {
  await createReview(system, { owner: await createOwner(system), client });

  expect(await owner.get("/v1/insights")).toMatchObject({
    current: {
      earningsCents: 0,
      acceptanceRate: { value: null },
      noShowRate: { value: null },
      averageRating: { value: null },
      repeatClientShare: { value: null },
    },
  });
});

test.each(["/v1/insights", "/v1/insights/missed-work"])(
  "a member is denied %s",
  async (path) => {
    const member = await createMember(system, owner);

    await expect(member.get(path)).rejects.toMatchObject({
      code: "access_denied",
    });
  },
);

test("an impossible or overlong period is invalid input", async () => {
  for (const query of [
    "dayCount=0",
    "dayCount=367",
    "dayCount=1.5",
    "endDate=2027-02-30",
    "endDate=0001-01-01",
  ])
    await expect(
      owner.get(`/v1/insights?${query}`),
      query,
    ).rejects.toMatchObject({ code: "invalid_input" });
});
