import { describe, expect, test } from "vitest";
import {
  CENTER,
  createClient,
  createOwner,
  signInUser,
} from "../factories/accounts";
import { insertPastJob } from "../factories/past-records";
import { uploadPhoto } from "../factories/photos";
import { createReview } from "../factories/ratings";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const PROFILE_PATH = "/v1/public/profiles/rivera-plumbing";

async function fetchPage(path = "/pros/rivera-plumbing") {
  const response = await system.anonymous.sendRequest("GET", path);

  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html: await response.text(),
  };
}

function parseStructuredData(html) {
  return JSON.parse(
    /<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)[1],
  );
}

describe("the public profile", () => {
  test("lists the range that a client would be quoted", async () => {
    await createOwner(system);
    const { priceRanges } = await system.anonymous.get(PROFILE_PATH);

    expect(priceRanges).toEqual([
      {
        trade: "plumbing",
        jobType: "leak_repair",
        basis: "job",
        minCents: 15000,
        maxCents: 20000,
      },
    ]);
  });

  test("names the place and never the center point", async () => {
    await createOwner(system);
    const { html } = await fetchPage();
    const json = JSON.stringify(await system.anonymous.get(PROFILE_PATH));

    for (const body of [html, json]) {
      expect(body).toContain("New York");
      expect(body).not.toContain(String(CENTER.lat));
      expect(body).not.toContain(String(CENTER.lng));
    }
  });

  test("shows the share of bills within the quote from the fifth paid job on", async () => {
    const parties = {
      owner: await createOwner(system),
      client: await createClient(system),
    };
    for (const payment of [
      { amountCents: 12000 },
      { amountCents: 20000 },
      { amountCents: 21775, taxCents: 1775 },
      { amountCents: 20001 },
    ])
      await insertPastJob(system, { ...parties, payment });
    expect(await system.anonymous.get(PROFILE_PATH)).toMatchObject({
      quoteRecord: null,
    });

    await insertPastJob(system, parties);

    expect(await system.anonymous.get(PROFILE_PATH)).toMatchObject({
      quoteRecord: { billCount: 5, withinQuoteShare: 0.8 },
    });
  });

  test("leaves own-client jobs out of the share of bills within the quote", async () => {
    const owner = await createOwner(system);
    await Promise.all(
      Array.from({ length: 5 }, () => insertPastJob(system, { owner })),
    );

    expect(await system.anonymous.get(PROFILE_PATH)).toMatchObject({
      quoteRecord: null,
    });
  });

  test("pages reviews from the newest", async () => {
    const parties = {
      owner: await createOwner(system),
      client: await createClient(system),
    };
    for (const comment of ["first", "second", "third"]) {
      await createReview(system, { ...parties, comment });
      await system.advanceClock({ minutes: 1 });
    }

    const firstPage = await system.anonymous.get(
      `${PROFILE_PATH}/reviews?limit=2`,
    );
    const lastPage = await system.anonymous.get(
      `${PROFILE_PATH}/reviews?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([
      { comment: "third" },
      { comment: "second" },
    ]);
    expect(lastPage).toMatchObject({
      items: [{ comment: "first" }],
      nextCursor: null,
    });
  });
});

describe("the web page", () => {
  test("has Open Graph tags with absolute URLs", async () => {
    const owner = await createOwner(system);
    const cover = await uploadPhoto(owner);
    await owner.patch("/v1/business", { coverPhotoId: cover.id });

    const { html } = await fetchPage();

    expect(html).toContain(
      `property="og:url" content="${system.url}/pros/rivera-plumbing"`,
    );
    expect(html).toContain(
      `property="og:image" content="${system.url}/v1/public/photos/${cover.id}"`,
    );
  });

  test("has the rating as schema.org data", async () => {
    const parties = {
      owner: await createOwner(system),
      client: await createClient(system),
    };
    await createReview(system, { ...parties, stars: 5 });
    await createReview(system, { ...parties, stars: 4 });

    const { html } = await fetchPage();

    expect(parseStructuredData(html)).toMatchObject({
      name: "Rivera Plumbing",
      aggregateRating: { ratingValue: 4.5, ratingCount: 2 },
    });
  });

  test("keeps users' markup as text, also in the schema.org data", async () => {
    const markup = '"></script></title><marquee><!--';
    const owner = await createOwner(system, { bio: markup });
    await owner.patch("/v1/business", { name: markup });
    await createReview(system, {
      owner,
      client: await createClient(system),
      comment: markup,
      clientName: markup,
    });

    const { html } = await fetchPage();

    expect(html).not.toMatch(/<marquee|<!--/);
    expect(parseStructuredData(html)).toMatchObject({
      name: markup,
      description: markup,
      review: [{ reviewBody: markup, author: { name: markup } }],
    });
  });

  test("does not upgrade its own photos to HTTPS", async () => {
    await createOwner(system);
    const { headers } = await fetchPage();

    expect(headers["content-security-policy"]).toContain("img-src 'self'");
    expect(headers["content-security-policy"]).not.toContain(
      "upgrade-insecure-requests",
    );
  });
});

describe("the not-found page", () => {
  const NOT_FOUND_PAGE = {
    status: 404,
    headers: { "content-type": "text/html; charset=utf-8" },
    html: expect.stringContaining("We couldn't find that page"),
  };

  test.each(["nobody", "a%00b"])(
    "answers the unknown slug %s",
    async (slug) => {
      expect(await fetchPage(`/pros/${slug}`)).toMatchObject(NOT_FOUND_PAGE);
    },
  );

  test("answers for a business that has not finished onboarding", async () => {
    const user = await signInUser(system);
    await user.post("/v1/business", { name: "Rivera Plumbing" });

    expect(await fetchPage()).toMatchObject(NOT_FOUND_PAGE);
  });

  test("answers for a closed business", async () => {
    await createOwner(system);
    await system.query("update businesses set closed_at = created_at");

    expect(await fetchPage()).toMatchObject(NOT_FOUND_PAGE);
  });

  test("answers a malformed cursor with status 400", async () => {
    await createOwner(system);

    expect(await fetchPage("/pros/rivera-plumbing?cursor=abc")).toMatchObject({
      ...NOT_FOUND_PAGE,
      status: 400,
    });
  });
});

test("the page also opens with a trailing slash", async () => {
  await createOwner(system);

  expect(await fetchPage("/pros/rivera-plumbing/")).toMatchObject({
    status: 200,
    html: expect.stringContaining("Rivera Plumbing"),
  });
});
