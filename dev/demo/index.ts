import type { ApiError } from "@doorstep/contract/api-error";
import type { Database } from "@doorstep/server/platform/database/connection";
import { clamp } from "es-toolkit/math";
import { createBusinesses } from "./create-businesses";
import { canReceiveOffers } from "./demo-state";
import {
  HISTORY_DAY_COUNT,
  listFirstStartScenarios,
  listHistoryScenarios,
} from "./history";
import { listDemoLogins, type DemoLogin } from "./logins";
import {
  beginSeed,
  findCompletedSeed,
  runOnMigratedDatabase,
  saveCompletedSeed,
  type CompletedSeed,
} from "./seed-state";
import {
  runSimulation,
  type Simulation,
  type SimulationOptions,
} from "./simulation";
import { UPCOMING_DAY_COUNT, listTopUpScenarios } from "./top-up";

export interface DemoReport {
  /** The demo accounts that can still sign in. */
  logins: DemoLogin[];
  /** One error for each scenario that the API rejected, as it does after a demo account was changed. */
  scenarioErrors: ApiError[];
}

async function seedDemoData(
  db: Database,
  simulation: Simulation,
): Promise<ApiError[]> {
  const businessId = await createBusinesses(simulation, -HISTORY_DAY_COUNT - 7);

  const scenarioErrors = await simulation.runScenarios([
    ...listFirstStartScenarios(simulation),
    ...listHistoryScenarios(simulation, HISTORY_DAY_COUNT),
    ...(await listTopUpScenarios(simulation, businessId)),
  ]);
  await saveCompletedSeed(db, { businessId, dayIndex: simulation.todayIndex });

  return scenarioErrors;
}

async function topUpDemoData(
  db: Database,
  simulation: Simulation,
  { businessId, dayIndex }: CompletedSeed,
): Promise<ApiError[]> {
  // The previous start booked UPCOMING_DAY_COUNT days ahead. Any later days have no jobs yet.
  const emptyDayCount = clamp(
    simulation.todayIndex - dayIndex - UPCOMING_DAY_COUNT,
    0,
    HISTORY_DAY_COUNT,
  );

  const scenarioErrors = await simulation.runScenarios([
    ...listHistoryScenarios(simulation, emptyDayCount),
    ...(await listTopUpScenarios(simulation, businessId)),
  ]);
  await saveCompletedSeed(db, { businessId, dayIndex: simulation.todayIndex });

  return scenarioErrors;
}

async function seedOrTopUp(
  db: Database,
  options: SimulationOptions,
): Promise<ApiError[]> {
  const seed = await findCompletedSeed(db);
  const canProceed = seed
    ? await canReceiveOffers(db, seed.businessId)
    : await beginSeed(db);
  if (!canProceed) return [];

  return runSimulation(options, (simulation) =>
    seed ? topUpDemoData(db, simulation, seed) : seedDemoData(db, simulation),
  );
}

/** Seeds an empty database or tops up a seeded one. A database with other data is left alone. */
export function prepareDemoData(
  options: SimulationOptions,
): Promise<DemoReport> {
  return runOnMigratedDatabase(options.databaseUrl, async (db) => {
    const scenarioErrors = await seedOrTopUp(db, options);

    return { scenarioErrors, logins: await listDemoLogins(db) };
  });
}
