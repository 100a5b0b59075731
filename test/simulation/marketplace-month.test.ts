import { HOUR_MS } from "@doorstep/domain/time";
import { difference } from "es-toolkit";
import { expect, test } from "vitest";
import { setUpSystem } from "../harness/set-up-system";
import { START_TIME } from "../harness/start-time";
import {
  confirmPendingCharges,
  rotatePaymentOutcomes,
} from "./billing-actions";
import { checkBillingInvariants } from "./billing-invariants";
import { checkBookingInvariants } from "./booking-invariants";
import { createMarket } from "./market";
import { checkRatingInvariants } from "./rating-invariants";
import {
  ACTIONS,
  enqueueActions,
  enqueueExtraJobs,
  runActionBatch,
} from "./run-actions";

/** The seed fixes the choices, but not the winner of each race, so two runs of one seed can differ. */
const SEED = process.env.SIMULATION_SEED ?? "1";

const DAY_COUNT = 30;
const WARM_UP_DAY_COUNT = 3;
/** Races can delay a case beyond the month. The run then continues, but not until the 90-day sessions expire. */
const MAX_DAY_COUNT = 88;
const ENQUEUE_INTERVAL_DAYS = 8;
const TIMEOUT_MS = 300_000;

const system = setUpSystem();

async function simulateDay(market, dayIndex) {
  if (dayIndex % ENQUEUE_INTERVAL_DAYS === 0) enqueueActions(market);
  if (dayIndex < WARM_UP_DAY_COUNT || dayIndex >= DAY_COUNT)
    enqueueExtraJobs(market);
  await runActionBatch(market);
  await system.waitForTasks();
  confirmPendingCharges(system);

  // The second batch races the deadline processors, after a jump to a random hour of the next day.
  const elapsedHours = 24 * (dayIndex + 1) + market.random.pickInteger(-4, 8);
  system.ports.clock.setNow(
    new Date(Date.parse(START_TIME) + elapsedHours * HOUR_MS),
  );
  await Promise.all([system.server.processDeadlines(), runActionBatch(market)]);
  await system.waitForTasks();
}

/** Lists the actions that succeeded, and the states that only the clock or the provider brings about. */
async function listExercisedCases(market) {
  const states = await system.query(`
    select 'job ' || type as name from job_events
    union all select 'offer ' || status from offers`);

  return [...market.exercisedCases, ...states.map(({ name }) => name)];
}

const EXPECTED_CASES = [
  ...Object.keys(ACTIONS),
  "job no_show",
  "offer taken",
  "offer expired",
  "charge succeed",
  "charge fail",
  "charge timeout",
  "charge client_action",
  "rating hidden",
  "rating mutual",
  "rating closed",
];

async function listMissingCases(market) {
  return difference(EXPECTED_CASES, await listExercisedCases(market));
}

test(
  `the invariants hold through a marketplace month with seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async () => {
    const market = await createMarket(system, SEED);
    rotatePaymentOutcomes(market);

    for (let dayIndex = 0; dayIndex < MAX_DAY_COUNT; dayIndex++) {
      if (
        dayIndex >= DAY_COUNT &&
        (await listMissingCases(market)).length === 0
      )
        break;

      await simulateDay(market, dayIndex);
      await checkBookingInvariants(market);
      await checkRatingInvariants(market);
    }
    // Polling settles the charges that timed out on the last day.
    await system.advanceClock({ hours: 1 });

    await checkBillingInvariants(market);
    expect(await listMissingCases(market)).toEqual([]);
  },
);
