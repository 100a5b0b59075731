import { rateBusiness, rateClient } from "../factories/ratings";
import { isRatingWindowOpen, listJobRatings } from "./rating-invariants";

const ROLES = ["pro", "client"];

async function sendRating({ random, ratings }, job, fromRole) {
  // The comment keeps a concurrent second rating from passing as a retry of the first.
  const rating = {
    stars: random.pickInteger(1, 5),
    comment: crypto.randomUUID(),
  };

  await (fromRole === "pro"
    ? rateClient(job.assignee, job, rating)
    : rateBusiness(job.client, job, rating));
  ratings.push({ job, fromRole, stars: rating.stars });
}

function isRatable(job, market) {
  return job.client && job.status === "paid" && isRatingWindowOpen(market, job);
}

function isUnrated(job, market) {
  return isRatable(job, market) && listJobRatings(market, job).length === 0;
}

/** The oldest unanswered rating stays so, in order that one is revealed by its window closing. */
function isAwaitingSecondRating(job, market) {
  const [, ...answerable] = market.ratings.filter(
    (rating) => listJobRatings(market, rating.job).length === 1,
  );

  return (
    isRatable(job, market) &&
    answerable.some((rating) => rating.job.id === job.id)
  );
}

export const RATING_ACTIONS = {
  rateFirst: {
    weight: 3,
    isEligible: isUnrated,
    // Actions of one batch take the same side, so that they cannot answer each other.
    perform: (market, job) =>
      sendRating(market, job, ROLES[market.ratings.length % 2]),
  },
  rateSecond: {
    weight: 1,
    isEligible: isAwaitingSecondRating,
    perform(market, job) {
      const [{ fromRole }] = listJobRatings(market, job);

      return sendRating(
        market,
        job,
        ROLES.find((role) => role !== fromRole),
      );
    },
  },
};
