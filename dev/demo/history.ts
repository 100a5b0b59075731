/** Plans past jobs. Each plan is a function of its index, so seeding is deterministic. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import { getCyclicItem } from "./cycle";
import {
  DEMO_BUSINESS,
  DEMO_MEMBER,
  DEMO_TEAM,
  MONDAY_TO_FRIDAY,
  OTHER_BUSINESSES,
  SATURDAY,
} from "./data/businesses";
import { BAKERY_CONTACT, CONTACTS } from "./data/contacts";
import {
  DEMO_HOMEOWNER,
  OTHER_HOMEOWNERS,
  type Homeowner,
} from "./data/homeowners";
import { isSampleJobType, type SampleJobType } from "./data/job-descriptions";
import { SCENARIO_BY_OUTCOME, type Outcome } from "./scenarios/outcomes";
import { bookAndWorkOwnJob, type OwnWork } from "./scenarios/own-jobs";
import { postRequest, type RequestPlan } from "./scenarios/request";
import type { Scenario, Simulation } from "./simulation";

export const HISTORY_DAY_COUNT = 182;

/** How many days ago each marketplace job took place. The business has become busier over time. */
const JOB_AGES_IN_DAYS = [
  ...range(2, 14),
  ...range(14, 62, 3),
  ...range(62, HISTORY_DAY_COUNT + 1, 10),
];
const OWN_JOB_AGES_IN_DAYS = [8, 17, 24, 33, 47, ...range(67, 180, 20)];
const MISSED_REQUEST_AGES_IN_DAYS = [...range(3, 21), ...range(33, 59, 3)];

/** By index into JOB_AGES_IN_DAYS. Every other job is paid and rated. */
const OUTCOME_BY_JOB_INDEX: Partial<Record<number, Outcome>> = {
  0: "awaitingRating",
  1: "unpaid",
  3: "paymentFailed",
  5: "declined",
  7: "cancelled",
  9: "noShow",
  10: "expired",
  11: "refunded",
  19: "declined",
  22: "noShow",
  25: "expired",
};

/** The demo homeowner's jobs: the unpaid one, and two that make her a repeat client. */
const DEMO_HOMEOWNER_JOB_INDEXES = [1, 13, 30];

// prettier-ignore
const PLUMBING_JOB_TYPES: SampleJobType[] = [
  "drain_clearing", "faucet_repair", "water_heater", "leak_repair", "toilet_repair", "leak_repair", "sump_pump",
  "drain_clearing", "leak_repair", "garbage_disposal", "water_heater", "drain_clearing", "leak_repair",
];

// prettier-ignore
const OWN_WORK: OwnWork[] = [
  { jobType: "faucet_repair", title: "New kitchen faucet", priceCents: 34000 },
  { jobType: "water_heater", title: "Water heater replacement", priceCents: 98000 },
  { jobType: "toilet_repair", title: "Toilet replacement", priceCents: 52000 },
  { jobType: "sump_pump", title: "Sump pump replacement", priceCents: 64000 },
];

const REPEATING_WORK: OwnWork = {
  jobType: "drain_clearing",
  title: "Grease trap service",
  priceCents: 16500,
  intervalWeeks: 2,
};

/** Returns a window that starts at `windowStartMs` and was posted about two days before. */
function planWindow(
  windowStartMs: number,
  windowHours: number,
): Pick<RequestPlan, "postedMs" | "windowStartMs" | "windowHours"> {
  const postedMs = windowStartMs - 2 * DAY_MS + HOUR_MS + 13 * MINUTE_MS;

  return { postedMs, windowStartMs, windowHours };
}

/** The jobs beyond the list of homeowners go to every second one, who become repeat clients. */
function getJobHomeowner(index: number): Homeowner {
  if (DEMO_HOMEOWNER_JOB_INDEXES.includes(index)) return DEMO_HOMEOWNER;

  return OTHER_HOMEOWNERS[index] ?? getCyclicItem(OTHER_HOMEOWNERS, index * 2);
}

function planMarketplaceJob(
  simulation: Simulation,
  dayOffset: number,
  index: number,
): Scenario<unknown> {
  const isWeekday = simulation.isWeekday(dayOffset);
  const startHour = isWeekday ? getCyclicItem([8, 10, 9, 12, 11], index) : 9;
  const outcome = OUTCOME_BY_JOB_INDEX[index] ?? "paid";

  return SCENARIO_BY_OUTCOME[outcome](simulation, {
    ...planWindow(simulation.getTime(dayOffset, startHour), 4),
    homeowner: getJobHomeowner(index),
    jobType: getCyclicItem(PLUMBING_JOB_TYPES, index),
    assignee: isWeekday ? getCyclicItem(DEMO_TEAM, index) : DEMO_MEMBER,
    variant: index,
  });
}

function planOwnJob(
  simulation: Simulation,
  dayOffset: number,
  index: number,
): Scenario {
  const weekdayOffset = simulation.findDayOffset(dayOffset, MONDAY_TO_FRIDAY);

  return bookAndWorkOwnJob(simulation, {
    contact: getCyclicItem(CONTACTS, index),
    work: getCyclicItem(OWN_WORK, index),
    slotStartMs: simulation.getTime(weekdayOffset, 8),
    variant: index,
  });
}

/** A request that does not reach the demo business: beyond its radius, or outside its hours. */
function planMissedRequest(
  simulation: Simulation,
  dayOffset: number,
  index: number,
): Scenario<unknown> {
  const saturdayOffset = simulation.findDayOffset(dayOffset - 4, [SATURDAY]);
  const beyondRadius = {
    ...planWindow(simulation.getTime(dayOffset, 9), 4),
    distanceKm: DEMO_BUSINESS.radiusKm + 4,
  };
  const saturdayAfternoon = planWindow(
    simulation.getTime(saturdayOffset, getCyclicItem([12, 14], index)),
    3,
  );
  const evening = planWindow(simulation.getTime(dayOffset, 17), 3);

  // One homeowner for each job type, so that few photos are uploaded.
  const jobType = getCyclicItem(PLUMBING_JOB_TYPES, index);
  const homeownerIndex = PLUMBING_JOB_TYPES.indexOf(jobType);

  return postRequest(simulation, {
    ...getCyclicItem([beyondRadius, saturdayAfternoon, evening], index),
    homeowner: getCyclicItem(OTHER_HOMEOWNERS, homeownerIndex),
    jobType,
  });
}

/** Lists the demo business's jobs and the market's requests of the last `dayCount` days. */
export function listHistoryScenarios(
  simulation: Simulation,
  dayCount: number,
): Scenario<unknown>[] {
  return [
    { agesInDays: JOB_AGES_IN_DAYS, planScenario: planMarketplaceJob },
    { agesInDays: OWN_JOB_AGES_IN_DAYS, planScenario: planOwnJob },
    {
      agesInDays: MISSED_REQUEST_AGES_IN_DAYS,
      planScenario: planMissedRequest,
    },
  ].flatMap(({ agesInDays, planScenario }) =>
    agesInDays
      .filter((ageInDays) => ageInDays <= dayCount)
      .map((ageInDays, index) => planScenario(simulation, -ageInDays, index)),
  );
}

/** Leaves only the last hour's notifications unread. */
async function* readEarlierNotifications(simulation: Simulation): Scenario {
  yield simulation.nowMs - HOUR_MS;

  for (const professional of DEMO_TEAM) {
    const { api } = await simulation.accounts.getProfessional(professional);
    await api.POST("/v1/notifications/read", { body: {} });
  }
}

/** Lists what only the first start adds: the repeating job, and two reviewed jobs for each other business. */
export function listFirstStartScenarios(simulation: Simulation): Scenario[] {
  const getWeekdayTime = (dayOffset: number, hour: number): number =>
    simulation.getTime(
      simulation.findDayOffset(dayOffset, MONDAY_TO_FRIDAY),
      hour,
    );

  const repeatingJob = bookAndWorkOwnJob(simulation, {
    contact: BAKERY_CONTACT,
    work: REPEATING_WORK,
    slotStartMs: getWeekdayTime(-39, 16),
    variant: 2,
  });

  const otherBusinessJobs = OTHER_BUSINESSES.flatMap(
    ({ owner, prices }, businessIndex) =>
      prices
        .map(({ jobType }) => jobType)
        .filter(isSampleJobType)
        .slice(0, 2)
        .map((jobType, jobIndex) => {
          const variant = businessIndex * 5 + jobIndex;

          return SCENARIO_BY_OUTCOME.paid(simulation, {
            ...planWindow(getWeekdayTime(-20 - jobIndex * 45, 9), 4),
            homeowner: getCyclicItem(OTHER_HOMEOWNERS, variant),
            jobType,
            owner,
            assignee: owner,
            variant,
          });
        }),
  );

  return [
    repeatingJob,
    ...otherBusinessJobs,
    readEarlierNotifications(simulation),
  ];
}
