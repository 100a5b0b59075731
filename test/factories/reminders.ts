import { getJanuaryTime } from "./requests";

// Relative to the default slot, Monday 11 January at 10:00.
export const DAY_BEFORE = getJanuaryTime("10:00", 10);
export const TWELVE_HOURS_BEFORE = getJanuaryTime("22:00", 10);
export const TWO_HOURS_BEFORE = getJanuaryTime("08:00");

export async function runWorkersConcurrently(system, time) {
  system.ports.clock.setNow(new Date(time));
  await Promise.all(
    Array.from({ length: 4 }, () => system.server.processDeadlines()),
  );
  await system.waitForTasks();
}
