import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { promisify } from "node:util";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { readDevAddresses } from "../../dev/addresses";
import {
  ensureDevDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/database";

afterEach(() => vi.unstubAllEnvs());

test("npm run dev prints one line when PostgreSQL is not reachable", async () => {
  const env = {
    ...process.env,
    DATABASE_URL: "postgres://pat@/doorstep?host=/nonexistent",
    PORT: "0",
    APP_PORT: "0",
    CONSOLE_PORT: "0",
  };

  await expect(
    promisify(execFile)(process.execPath, ["--import", "tsx", "dev/main.ts"], {
      env,
    }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^PostgreSQL is not reachable at \/nonexistent:\d+\. Start it, or set DATABASE_URL .*\n$/,
    ),
  });
});

test("a refused login names the user and the setting", async () => {
  const databaseUrl = getDevDatabaseUrl();
  vi.stubEnv(
    "DATABASE_URL",
    `${databaseUrl}${databaseUrl.includes("?") ? "&" : "?"}user=unknown_role`,
  );

  await expect(ensureDevDatabase()).rejects.toThrow(
    /refused the login of user "unknown_role".*DATABASE_URL/,
  );
});

test("a port in use names the setting that changes it", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());
  vi.stubEnv("DEV_HOST", "127.0.0.1");
  vi.stubEnv("PORT", server.address().port);

  await expect(readDevAddresses()).rejects.toThrow(
    /^Port \d+ is in use\. Stop the program that uses it, or set PORT /,
  );
});

test("a socket URL keeps its parameters when the database name is replaced", () => {
  expect(
    replaceDatabaseName(
      "postgres://pat@/doorstep?host=/run/postgresql",
      "other",
    ),
  ).toBe("postgres://pat@/other?host=/run/postgresql");
});
