/** Plans the present: what the demo business lacks at this start for no screen to be empty. */
import { MINUTE_MS } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import { buildIdParams, readBody } from "../api-client";
import { listCatchUpScenarios } from "./catch-up";
import { getCyclicItem } from "./cycle";
import {
  DEMO_MEMBER,
  DEMO_OWNER,
  MONDAY_TO_FRIDAY,
  SECOND_MEMBER,
  type Professional,
} from "./data/businesses";
import { DEMO_HOMEOWNER, OTHER_HOMEOWNERS } from "./data/homeowners";
import type { SampleJobType } from "./data/job-descriptions";
import { loadDemoState, type DemoState } from "./demo-state";
import {
  askAboutOffer,
  discussUpcomingJob,
  startJobWithReturnVisit,
} from "./scenarios/conversations";
import { SCENARIO_BY_OUTCOME } from "./scenarios/outcomes";
import { receiveOffer } from "./scenarios/request";
import type { Scenario, Simulation } from "./simulation";

/** Jobs are booked for this many days, today included. */
export const UPCOMING_DAY_COUNT = 5;

// prettier-ignore
const OPEN_OFFERS = [
  { jobType: "leak_repair", extraPicture: "faucet", homeowner: DEMO_HOMEOWNER, ageMinutes: 12, createScenario: receiveOffer },
  { jobType: "water_heater", extraPicture: "pipe", homeowner: getCyclicItem(OTHER_HOMEOWNERS, 2), ageMinutes: 48, createScenario: askAboutOffer },
  { jobType: "drain_clearing", homeowner: getCyclicItem(OTHER_HOMEOWNERS, 6), ageMinutes: 135, createScenario: receiveOffer },
  { jobType: "toilet_repair", homeowner: getCyclicItem(OTHER_HOMEOWNERS, 9), ageMinutes: 310, createScenario: receiveOffer },
] as const;

const DAILY_VISITS = [
  { assignee: DEMO_MEMBER, startHour: 9 },
  { assignee: SECOND_MEMBER, startHour: 10.5 },
  { assignee: DEMO_OWNER, startHour: 13 },
];

// prettier-ignore
const SHORT_JOB_TYPES: SampleJobType[] = [
  "leak_repair", "toilet_repair", "drain_clearing", "garbage_disposal", "faucet_repair",
];

// prettier-ignore
const TIME_OFF = [
  { professional: DEMO_OWNER, note: "Van inspection", dayOffset: 4, startHour: 8, endHour: 10 },
  { professional: DEMO_MEMBER, note: "Backflow course", dayOffset: 9, startHour: 12, endHour: 15 },
];

function listOfferScenarios(
  simulation: Simulation,
  { offeredJobTypes }: DemoState,
): Scenario<unknown>[] {
  return OPEN_OFFERS.filter(
    ({ jobType }) => !offeredJobTypes.includes(jobType),
  ).map(({ ageMinutes, createScenario, ...plan }, index) => {
    const dayOffset = simulation.findDayOffset(
      getCyclicItem([1, 1, 2, 4], index),
      MONDAY_TO_FRIDAY,
    );

    return createScenario(simulation, {
      ...plan,
      postedMs: simulation.nowMs - ageMinutes * MINUTE_MS,
      windowStartMs: simulation.getTime(dayOffset, 8),
      windowHours: 9,
    });
  });
}

/** Books one job for each working person on each day that has none for them. */
function listUpcomingScenarios(
  simulation: Simulation,
  { jobs }: DemoState,
): Scenario[] {
  const hasJob = (assignee: Professional, dayOffset: number): boolean =>
    jobs.some(
      (job) =>
        job.assigneeEmail === assignee.email &&
        simulation.getDayOffset(job.slotStart) === dayOffset &&
        (dayOffset === 0 || job.status === "booked"),
    );

  return range(UPCOMING_DAY_COUNT)
    .flatMap((dayOffset) =>
      DAILY_VISITS.map((visit) => ({ ...visit, dayOffset })),
    )
    .filter(
      ({ assignee, dayOffset }) =>
        (assignee === DEMO_MEMBER || simulation.isWeekday(dayOffset)) &&
        !hasJob(assignee, dayOffset),
    )
    .map(({ assignee, dayOffset, startHour }, index) => {
      const variant = simulation.todayIndex * DAILY_VISITS.length + index;
      const plan = {
        homeowner: getCyclicItem(OTHER_HOMEOWNERS.slice(12), variant),
        jobType: getCyclicItem(SHORT_JOB_TYPES, variant),
        postedMs: simulation.getTime(-2, 9) + index * 37 * MINUTE_MS,
        windowStartMs: simulation.getTime(dayOffset, startHour),
        windowHours: 3,
        assignee,
        variant,
      };

      return assignee === DEMO_MEMBER && dayOffset === 2
        ? discussUpcomingJob(simulation, { ...plan, homeowner: DEMO_HOMEOWNER })
        : SCENARIO_BY_OUTCOME.paid(simulation, plan);
    });
}

function listInProgressScenarios(
  simulation: Simulation,
  { jobs }: DemoState,
): Scenario[] {
  const hasJobInProgress = jobs.some(
    ({ status, assigneeEmail }) =>
      status === "in_progress" && assigneeEmail === DEMO_MEMBER.email,
  );
  if (hasJobInProgress) return [];

  return [
    startJobWithReturnVisit(simulation, {
      homeowner: getCyclicItem(OTHER_HOMEOWNERS, 1),
      jobType: "pipe_replacement",
      postedMs: simulation.getTime(-2, 18),
      windowStartMs: simulation.getTime(-1, 8),
      // Four days, so that matching finds the estimated four hours even around a weekend.
      windowHours: 3 * 24 + 9,
      assignee: DEMO_MEMBER,
      durationMinutes: 60,
    }),
  ];
}

async function* ensureTimeOff(
  simulation: Simulation,
  plan: (typeof TIME_OFF)[number],
): Scenario {
  yield simulation.nowMs;

  const { api, actor } = await simulation.accounts.getProfessional(
    plan.professional,
  );
  const { items } = await readBody(
    api.GET("/v1/users/{id}/time-off", buildIdParams(actor.id)),
  );
  if (items.some(({ end }) => Date.parse(end) > simulation.nowMs)) return;

  const dayOffset = simulation.findDayOffset(plan.dayOffset, MONDAY_TO_FRIDAY);
  const formatTime = (hour: number): string =>
    new Date(simulation.getTime(dayOffset, hour)).toISOString();
  await api.POST("/v1/users/{id}/time-off", {
    ...buildIdParams(actor.id),
    body: {
      start: formatTime(plan.startHour),
      end: formatTime(plan.endHour),
      note: plan.note,
    },
  });
}

/** Lists the scenarios that bring the business of `businessId` up to date. */
export async function listTopUpScenarios(
  simulation: Simulation,
  businessId: string,
): Promise<Scenario<unknown>[]> {
  const state = await loadDemoState(simulation, businessId);

  return [
    ...listCatchUpScenarios(simulation, state),
    ...listOfferScenarios(simulation, state),
    ...listUpcomingScenarios(simulation, state),
    ...listInProgressScenarios(simulation, state),
    ...TIME_OFF.map((plan) => ensureTimeOff(simulation, plan)),
  ];
}
