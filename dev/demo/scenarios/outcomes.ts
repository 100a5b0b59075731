import { NO_SHOW_DELAY_MS } from "@doorstep/domain/job-machine";
import { DAY_MS } from "@doorstep/domain/time";
import { buildIdParams } from "../../api-client";
import { DECLINED_CARD_TOKEN } from "../../fakes/fake-payment-provider";
import { DEMO_OWNER } from "../data/businesses";
import type { Scenario, Simulation } from "../simulation";
import { rateBusiness, workAndRateJob, workJob } from "./job-steps";
import {
  bookJob,
  declineOffer,
  receiveOffer,
  type BookingPlan,
} from "./request";

export interface JobPlan extends BookingPlan {
  /** Varies the bill and the ratings. */
  variant: number;
}

/** The ways in which a marketplace request ends, each from posting onward. */
export const SCENARIO_BY_OUTCOME = {
  declined: declineOffer,

  expired: receiveOffer,

  paid: async function* (simulation, plan) {
    yield* workAndRateJob(yield* bookJob(simulation, plan), plan.variant);
  },

  awaitingRating: async function* (simulation, plan) {
    const booking = yield* bookJob(simulation, plan);
    yield* workJob(booking, plan.variant);
    yield* rateBusiness(booking, plan.variant);
  },

  unpaid: async function* (simulation, plan) {
    const booking = yield* bookJob(simulation, { ...plan, cardToken: null });
    yield* workJob(booking, plan.variant);
  },

  paymentFailed: async function* (simulation, plan) {
    const cardToken = DECLINED_CARD_TOKEN;
    const booking = yield* bookJob(simulation, { ...plan, cardToken });
    yield* workJob(booking, plan.variant);
  },

  refunded: async function* (simulation, plan) {
    const booking = yield* bookJob(simulation, plan);
    yield* workJob(booking, plan.variant);

    yield Date.parse(booking.job.slotEnd) + DAY_MS;
    const owner = await simulation.accounts.getProfessional(DEMO_OWNER);
    await owner.api.POST(
      "/v1/jobs/{id}/payment/refund",
      buildIdParams(booking.job.id),
    );
  },

  cancelled: async function* (simulation, plan) {
    const { job, client } = yield* bookJob(simulation, plan);

    yield Date.parse(job.slotStart) - DAY_MS;
    await client.api.POST("/v1/client/jobs/{id}/cancel", buildIdParams(job.id));
  },

  noShow: async function* (simulation, plan) {
    const { job, assignee } = yield* bookJob(simulation, plan);

    // Reading a job applies its no-show deadline.
    yield Date.parse(job.slotStart) + NO_SHOW_DELAY_MS;
    await assignee.api.GET("/v1/jobs/{id}", buildIdParams(job.id));
  },
} satisfies Record<
  string,
  (simulation: Simulation, plan: JobPlan) => Scenario<unknown>
>;

export type Outcome = keyof typeof SCENARIO_BY_OUTCOME;
