import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/native/**"],
    globalSetup: [
      "test/harness/create-template-database.ts",
      "test/harness/bundle-test-programs.ts",
    ],
    setupFiles: ["test/harness/seed-property-tests.ts"],
    // Each file has its own server and database, so workers can share loaded modules.
    isolate: false,
    // Enough to keep two cores busy, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    // A larger young generation means fewer garbage collections.
    execArgv: ["--max-semi-space-size=64"],
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
