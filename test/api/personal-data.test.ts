import { afterAll, beforeAll, expect, test } from "vitest";
import { signInUser } from "../factories/accounts";
import { createFullHistory } from "../factories/full-history";
import { createPaidJob } from "../factories/jobs";
import { rateBusiness } from "../factories/ratings";
import { createOffer } from "../factories/requests";
import { TestSystem } from "../harness/test-system";

const system = new TestSystem();
let history;

// A download changes nothing, so the tests share one history.
beforeAll(async () => {
  await system.start();
  history = await createFullHistory(system);
}, 60_000);

afterAll(() => system.stop());

test("each person downloads their own records", async () => {
  const { owner, client, job } = history;

  expect(await owner.get("/v1/me/data")).toMatchObject({
    account: { email: owner.email },
    business: { name: "Ottoline Plumbing" },
    timeOff: [{ note: "Ottoline's dentist" }],
    contacts: { length: 3 },
    payments: { length: 3 },
  });
  expect(await client.get("/v1/client/me/data")).toMatchObject({
    account: { firstName: "Clementine" },
    jobRequests: { length: 4 },
    jobs: [{ id: job.id, status: "paid" }, { status: "completed" }],
    sentMessages: { length: 4 },
  });
});

test("no download holds a card, device, feed or payout token", async () => {
  const { owner, client } = history;
  const secrets = await system.query(
    `select token from devices union select token from calendar_feeds
     union select card_token from job_requests where card_token is not null
     union select payout_account_id from businesses`,
  );

  const text = JSON.stringify([
    await owner.get("/v1/me/data"),
    await client.get("/v1/client/me/data"),
  ]);

  expect(secrets.filter(({ token }) => text.includes(token))).toEqual([]);
});

test("a member's download holds their own jobs and none of the owner's records", async () => {
  const { member, job } = history;

  const data = await member.get("/v1/me/data");

  expect(data).toMatchObject({
    jobs: [{ id: job.id }],
    payments: [{ jobId: job.id }],
  });
  for (const section of [
    "business",
    "team",
    "priceItems",
    "contacts",
    "offers",
  ])
    expect(data).not.toHaveProperty(section);
});

test("a hidden rating is only in its author's download", async () => {
  const { owner, client, job } = await createPaidJob(system);
  await rateBusiness(client, job, { stars: 2 });

  expect(await owner.get("/v1/me/data")).toMatchObject({ ratings: [] });
  expect(await client.get("/v1/client/me/data")).toMatchObject({
    ratings: [{ stars: 2 }],
  });
});

test("an owner's download holds no address of an unaccepted offer", async () => {
  const { owner, request } = await createOffer(system);

  expect(JSON.stringify(await owner.get("/v1/me/data"))).not.toContain(
    request.addressText,
  );
});

test("a user without a business can download their account", async () => {
  const user = await signInUser(system);

  expect(await user.get("/v1/me/data")).toMatchObject({
    account: { email: user.email },
  });
});
