import { afterAll, afterEach, beforeAll } from "vitest";
import { restoreSnapshot, saveSnapshot } from "../harness/database-snapshot";
import { TestSystem } from "../harness/test-system";
import { getCallers } from "./callers";
import { createFixtures } from "./fixture";
import { buildValidRequests } from "./valid-requests";

const SETUP_TIMEOUT_MS = 180_000;

/** Starts a system with the fixtures, and restores them after each test. The result is filled in before the first. */
export function setUpRoutes() {
  const system = new TestSystem();
  const setup = { system };

  beforeAll(async () => {
    await system.start();
    const { fixture, otherFixture } = await createFixtures(system);
    await saveSnapshot(system);

    Object.assign(setup, {
      fixture,
      otherFixture,
      callers: getCallers(system, fixture, otherFixture),
      requests: buildValidRequests(fixture),
      otherRequests: buildValidRequests(otherFixture),
    });
  }, SETUP_TIMEOUT_MS);
  afterEach(() => restoreSnapshot(system));
  afterAll(() => system.stop());

  return setup;
}
