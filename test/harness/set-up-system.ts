import { afterAll, afterEach, beforeAll } from "vitest";
import { TestSystem } from "./test-system";

/** Starts one system for a Vitest file, and resets it after each test. */
export function setUpSystem(settingOverrides) {
  const system = new TestSystem();

  beforeAll(() => system.start(settingOverrides));
  afterEach(() => system.reset());
  afterAll(() => system.stop());

  return system;
}
