import { DAY_MS } from "@doorstep/domain/time";
import { expect } from "vitest";

const RATING_WINDOW_MS = 14 * DAY_MS;

export function isRatingWindowOpen({ system }, job) {
  return system.ports.clock.getNow() - job.paidAt < RATING_WINDOW_MS;
}

export function listJobRatings({ ratings }, job) {
  return ratings.filter((rating) => rating.job.id === job.id);
}

/** Returns "mutual" or "closed" for a rating that must be visible, and otherwise "hidden". */
function getRatingState(market, { job }) {
  if (listJobRatings(market, job).length === 2) return "mutual";

  return isRatingWindowOpen(market, job) ? "hidden" : "closed";
}

function getReceivedRatings({ job, fromRole }) {
  return fromRole === "pro"
    ? job.client.get(`/v1/client/jobs/${job.id}/ratings`)
    : job.owner.get(`/v1/jobs/${job.id}/ratings`);
}

function checkSummary(market, subjectId, summary) {
  const ratings = market.ratings
    .filter((rating) => getRatingState(market, rating) !== "hidden")
    .filter(
      ({ job, fromRole }) =>
        (fromRole === "pro" ? job.clientId : job.businessId) === subjectId,
    );

  expect(summary, "a summary counts the revealed ratings only").toMatchObject({
    ratingCount: ratings.length,
    breakdown: [5, 4, 3, 2, 1].map((stars) => ({
      stars,
      ratingCount: ratings.filter((rating) => rating.stars === stars).length,
    })),
  });
}

/** Checks that each rating is visible exactly when both sides have rated or its window has closed. */
export async function checkRatingInvariants(market) {
  for (const { id, slug } of market.businesses) {
    const profile = await market.system.anonymous.get(
      `/v1/public/profiles/${slug}`,
    );
    checkSummary(market, id, profile.ratings);
  }

  for (const client of market.clients)
    checkSummary(
      market,
      client.id,
      await client.get("/v1/client/rating-summary"),
    );

  for (const rating of market.ratings) {
    const state = getRatingState(market, rating);
    const { receivedRating } = await getReceivedRatings(rating);

    expect(receivedRating?.stars, `a ${state} rating`).toBe(
      state === "hidden" ? undefined : rating.stars,
    );
    market.exercisedCases.push(`rating ${state}`);
  }
}
