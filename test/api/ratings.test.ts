import { describe, expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createPaidJob, createStartedJob } from "../factories/jobs";
import { createMember } from "../factories/members";
import { insertPastJob } from "../factories/past-records";
import { rateBusiness, rateClient } from "../factories/ratings";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function createRatableJob() {
  const owner = await createOwner(system, { prices: [] });
  const client = await createClient(system);

  return { owner, client, job: await insertPastJob(system, { owner, client }) };
}

function getClientRatings(client, job) {
  return client.get(`/v1/client/jobs/${job.id}/ratings`);
}

describe("the rating window", () => {
  test("is not open before payment", async () => {
    const { owner, job } = await createStartedJob(system);

    await expect(rateClient(owner, job)).rejects.toMatchObject({
      code: "rating_closed",
    });
  });

  test("opens on payment for 14 days", async () => {
    const { owner, job } = await createPaidJob(system);

    expect(await owner.get(`/v1/jobs/${job.id}/ratings`)).toMatchObject({
      canRate: true,
      closesAt: "2027-01-22T14:00:00.000Z",
    });
  });

  test("accepts a rating in its last minute and none at its end", async () => {
    const { owner, client, job } = await createRatableJob();
    await system.setClock("2027-01-22T13:59Z");
    await rateClient(owner, job);
    await system.setClock("2027-01-22T14:00Z");

    await expect(rateBusiness(client, job)).rejects.toMatchObject({
      code: "rating_closed",
    });
  });
});

describe("a hidden rating", () => {
  test("of the client changes nothing that the client can read", async () => {
    const { owner, client, job } = await createRatableJob();
    const readClientViews = () =>
      Promise.all([
        getClientRatings(client, job),
        client.get(`/v1/client/jobs/${job.id}`),
        client.get("/v1/client/rating-summary"),
      ]);
    const viewsBefore = await readClientViews();

    await rateClient(owner, job, { stars: 1 });

    expect(await readClientViews()).toEqual(viewsBefore);
  });

  test("of the business changes nothing that the owner can read", async () => {
    const { owner, client, job } = await createRatableJob();
    const paths = [
      `/v1/jobs/${job.id}/ratings`,
      `/v1/jobs/${job.id}`,
      "/v1/me",
      "/v1/insights",
      "/v1/notifications",
      "/v1/public/profiles/rivera-plumbing",
      "/v1/public/profiles/rivera-plumbing/reviews",
    ];
    const viewsBefore = await Promise.all(paths.map(owner.get));

    await rateBusiness(client, job, { stars: 1 });

    expect(await Promise.all(paths.map(owner.get))).toEqual(viewsBefore);
  });
});

describe("revealing", () => {
  test("happens for both sides when the second one rates", async () => {
    const { owner, client, job } = await createRatableJob();
    await rateBusiness(client, job, { stars: 4, comment: "Tidy work." });

    const ownerView = await rateClient(owner, job, { stars: 3 });

    expect(ownerView.receivedRating).toMatchObject({
      fromRole: "client",
      stars: 4,
      comment: "Tidy work.",
    });
    expect(await getClientRatings(client, job)).toMatchObject({
      receivedRating: { fromRole: "pro", stars: 3 },
    });
  });

  test("happens at the close, even before the deadline processor runs", async () => {
    const { owner, client, job } = await createRatableJob();
    await rateClient(owner, job, { stars: 2 });

    system.ports.clock.setNow(new Date("2027-01-22T14:00Z"));

    expect(await getClientRatings(client, job)).toMatchObject({
      receivedRating: { stars: 2 },
    });
  });

  test("at the close counts a rating once under concurrent deadline runs", async () => {
    const { owner, client, job } = await createRatableJob();
    await rateBusiness(client, job, { stars: 4 });

    system.ports.clock.setNow(new Date("2027-01-22T14:00Z"));
    await Promise.all([1, 2, 3].map(() => system.server.processDeadlines()));
    await system.waitForTasks();

    expect(await owner.get("/v1/me")).toMatchObject({
      business: { ratingAvg: 4, ratingCount: 1 },
    });
  });

  test("keeps totals exact when both sides rate many jobs at once", async () => {
    const { owner, client } = await createRatableJob();
    const jobs = await Promise.all(
      Array.from({ length: 10 }, () =>
        insertPastJob(system, { owner, client }),
      ),
    );

    await Promise.all(
      jobs.flatMap((job, index) => [
        rateClient(owner, job, { stars: (index % 5) + 1 }),
        rateBusiness(client, job, { stars: 4 }),
      ]),
    );

    expect(await owner.get("/v1/me")).toMatchObject({
      business: { ratingAvg: 4, ratingCount: 10 },
    });
    expect(await client.get("/v1/client/rating-summary")).toEqual({
      ratingAvg: 3,
      ratingCount: 10,
      breakdown: [5, 4, 3, 2, 1].map((stars) => ({ stars, ratingCount: 2 })),
    });
  });

  test("puts the client's rating on their next offer", async () => {
    const { owner, client, job } = await createRatableJob();
    await rateClient(owner, job, { stars: 4 });
    await rateBusiness(client, job);

    const { offer } = await createOffer(system, { owner, client });

    expect(offer.jobRequest).toMatchObject({
      clientRatingAvg: 4,
      clientRatingCount: 1,
    });
  });
});

describe("one rating per side", () => {
  test("a repeated request returns the stored rating", async () => {
    const { owner, job } = await createRatableJob();
    const [first, second] = await Promise.all([
      rateClient(owner, job),
      rateClient(owner, job),
    ]);

    expect(second.givenRating.id).toBe(first.givenRating.id);
  });

  test("the owner cannot replace the assignee's rating", async () => {
    const { owner, client } = await createRatableJob();
    const member = await createMember(system, owner);
    const job = await insertPastJob(system, {
      owner,
      client,
      assigneeId: member.id,
    });
    await rateClient(member, job, { stars: 5 });

    await expect(rateClient(owner, job, { stars: 1 })).rejects.toMatchObject({
      code: "already_rated",
    });
  });
});

describe("rating is refused", () => {
  test("to a member who is not the assignee", async () => {
    const { owner, job } = await createRatableJob();
    const member = await createMember(system, owner);

    await expect(rateClient(member, job)).rejects.toMatchObject({
      code: "access_denied",
    });
  });

  test("to another client", async () => {
    const { job } = await createRatableJob();
    const otherClient = await createClient(system);

    await expect(rateBusiness(otherClient, job)).rejects.toMatchObject({
      code: "access_denied",
    });
  });

  test("on an own-client job", async () => {
    const owner = await createOwner(system);
    const job = await insertPastJob(system, { owner });

    await expect(rateClient(owner, job)).rejects.toMatchObject({
      code: "rating_not_allowed",
    });
  });

  test.each(["owner", "member"])(
    "to both sides when the client has the %s's address",
    async (role) => {
      const owner = await createOwner(system);
      const { email } =
        role === "owner" ? owner : await createMember(system, owner);
      const client = await createClient(system, { email });
      const job = await insertPastJob(system, { owner, client });

      await expect(rateBusiness(client, job)).rejects.toMatchObject({
        code: "rating_not_allowed",
      });
      await expect(rateClient(owner, job)).rejects.toMatchObject({
        code: "rating_not_allowed",
      });
    },
  );

  test.each([
    ["zero stars", { stars: 0 }, "stars"],
    ["six stars", { stars: 6 }, "stars"],
    ["half a star", { stars: 4.5 }, "stars"],
    [
      "a comment of 301 characters",
      { stars: 5, comment: "a".repeat(301) },
      "comment",
    ],
    ["a NUL in the comment", { stars: 5, comment: "a\0b" }, "comment"],
  ])("for %s", async (_, rating, field) => {
    const client = await createClient(system);

    await expect(
      rateBusiness(client, { id: crypto.randomUUID() }, rating),
    ).rejects.toMatchObject({
      code: "invalid_input",
      field,
    });
  });
});
