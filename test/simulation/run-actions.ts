import { remove, sortBy } from "es-toolkit";
import { BILLING_ACTIONS } from "./billing-actions";
import { BOOKING_ACTIONS } from "./booking-actions";
import { listJobs } from "./market";
import { RATING_ACTIONS } from "./rating-actions";

/**
 * An action is queued `weight` times per `enqueueActions`. With `isEligible(job, market)`, it waits in the
 * queue until some job qualifies, and `perform(market, job)` receives a random one of those.
 */
export const ACTIONS = {
  ...BOOKING_ACTIONS,
  ...BILLING_ACTIONS,
  ...RATING_ACTIONS,
};

const CONCURRENT_ACTION_COUNT = 5;

/** A concurrent action can remove the actor, or reassign, delete or advance the job. */
const LOST_RACE_STATUSES = [401, 403, 404, 409];

export function enqueueActions({ random, actionQueue }) {
  const names = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
    Array(weight).fill(name),
  );

  actionQueue.push(...random.shuffleItems(names).map((name) => ({ name })));
}

/** Queues the steps to one more booked job and one more paid job ahead of all else, since most other actions need one. */
export function enqueueExtraJobs({ actionQueue }) {
  const names = [
    "acceptConcurrently",
    "acceptConcurrently",
    "startJob",
    "requestPayment",
    "approveTotal",
    "payAsClient",
  ];

  actionQueue.unshift(...names.map((name) => ({ name })));
}

/** An action that loses a race is queued again unless one of its kind has succeeded. */
async function performAction(market, name, job) {
  try {
    await ACTIONS[name].perform(market, job);
    market.exercisedCases.push(name);
  } catch (error) {
    if (!LOST_RACE_STATUSES.includes(error.status)) throw error;
    if (!market.exercisedCases.includes(name))
      market.actionQueue.unshift({ name });
  }
}

/** Runs the first few queued actions that are possible now, concurrently with each other and with earlier tasks. */
export async function runActionBatch(market) {
  const jobs = await listJobs(market);
  const listEligibleJobs = (name) =>
    jobs.filter((job) => ACTIONS[name].isEligible?.(job, market));
  // Kinds of action that have not yet succeeded go first.
  const batch = sortBy(market.actionQueue, [
    ({ name }) => market.exercisedCases.includes(name),
  ])
    .filter(
      ({ name }) =>
        !ACTIONS[name].isEligible || listEligibleJobs(name).length > 0,
    )
    .slice(0, CONCURRENT_ACTION_COUNT);
  remove(market.actionQueue, (entry) => batch.includes(entry));

  await Promise.all(
    batch.map(({ name }) =>
      performAction(
        market,
        name,
        market.random.pickItem(listEligibleJobs(name)),
      ),
    ),
  );
}
