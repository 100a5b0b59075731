import { ApiError } from "@doorstep/contract/api-error";
import { DAY_MS, HOUR_MS } from "@doorstep/domain/time";
import {
  convertToInstant,
  getLocalDayIndex,
  getWeekday,
} from "@doorstep/domain/wall-clock";
import { minBy } from "es-toolkit/array";
import { DemoAccounts } from "./accounts";
import { DEMO_TIME_ZONE, MONDAY_TO_FRIDAY } from "./data/businesses";
import {
  startSeedServer,
  type SeedServer,
  type SeedServerOptions,
} from "./seed-server";

/** A sequence of API calls. It yields the time, in epoch milliseconds, at which it continues. */
export type Scenario<Result = void> = AsyncGenerator<number, Result, void>;

export interface SimulationOptions extends SeedServerOptions {
  now: Date;
}

/** Earlier steps create no notifications or chat lines, which keeps the seed fast and the lists short. */
const RECENT_HISTORY_MS = 3 * DAY_MS;

/** Replays scenarios on the real API, moving the clock from the past up to `nowMs`. */
export class Simulation {
  readonly accounts: DemoAccounts;
  readonly todayIndex: number;

  constructor(
    readonly server: SeedServer,
    readonly nowMs: number,
  ) {
    this.accounts = new DemoAccounts(server, nowMs);
    this.todayIndex = getLocalDayIndex(nowMs, DEMO_TIME_ZONE);
  }

  /** Returns the instant of `hour` in the demo's time zone, `dayOffset` days from today. */
  getTime(dayOffset: number, hour: number): number {
    const wallTimeMs = (this.todayIndex + dayOffset) * DAY_MS + hour * HOUR_MS;

    return convertToInstant(wallTimeMs, DEMO_TIME_ZONE);
  }

  getDayOffset(time: Date): number {
    return getLocalDayIndex(time.getTime(), DEMO_TIME_ZONE) - this.todayIndex;
  }

  isWeekday(dayOffset: number): boolean {
    return MONDAY_TO_FRIDAY.includes(getWeekday(this.todayIndex + dayOffset));
  }

  /** Returns the first day offset from `dayOffset` on that falls on one of `weekdays` (0 is Sunday). */
  findDayOffset(dayOffset: number, weekdays: readonly number[]): number {
    return weekdays.includes(getWeekday(this.todayIndex + dayOffset))
      ? dayOffset
      : this.findDayOffset(dayOffset + 1, weekdays);
  }

  setClock(timeMs: number): void {
    this.server.fakes.clock.setNow(new Date(timeMs));
    if (timeMs >= this.nowMs - RECENT_HISTORY_MS)
      this.server.enableSubscriptions();
  }

  /**
   * Interleaves `scenarios` in time order. Steps after `nowMs` never run, which leaves each job in
   * the state that suits the hour. Returns the errors of the scenarios that the API rejected.
   */
  async runScenarios(
    scenarios: readonly Scenario<unknown>[],
  ): Promise<ApiError[]> {
    const steps = scenarios.map((scenario) => ({ scenario, dueMs: 0 }));
    const errors: ApiError[] = [];

    for (;;) {
      const step = minBy(steps, ({ dueMs }) => dueMs);
      if (!step || step.dueMs > this.nowMs) return errors;

      const clockMs = this.server.fakes.clock.getNow().getTime();
      if (step.dueMs > clockMs) {
        await this.server.waitForTasks();
        this.setClock(step.dueMs);
      }

      try {
        const result = await step.scenario.next();
        step.dueMs = result.done ? Infinity : result.value;
      } catch (error) {
        if (!(error instanceof ApiError) || error.code === "internal_error")
          throw error;

        errors.push(error);
        step.dueMs = Infinity;
      }
    }
  }
}

export async function runSimulation<Result>(
  options: SimulationOptions,
  work: (simulation: Simulation) => Promise<Result>,
): Promise<Result> {
  const server = await startSeedServer(options);

  try {
    const result = await work(new Simulation(server, options.now.getTime()));
    await server.waitForTasks();

    return result;
  } finally {
    await server.stop();
  }
}
