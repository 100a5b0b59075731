import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { BuiltServer } from "../harness/built-server";
import { blockWrites } from "../harness/table-lock";
import { waitUntil } from "../harness/wait-until";

const server = new BuiltServer();

beforeAll(() => server.prepare());
afterAll(() => server.cleanUp());

test("a provider module that lacks a method stops the start", async () => {
  await server.writeFile("empty.mjs", "export default () => ({});");

  await expect(
    server.start({ IMAGE_INTERPRETER_MODULE: "empty.mjs" }),
  ).rejects.toThrow(
    "Cannot load empty.mjs: it does not implement interpretJob",
  );
});

describe("with only the required settings", () => {
  let owner;

  beforeAll(async () => {
    await server.start();
    owner = await createOwner(server, { hasPayouts: false });
  });

  test.each(["health", "ready"])("the %s route answers", async (routeName) => {
    expect(await server.anonymous.get(`/v1/public/${routeName}`)).toEqual({});
  });

  test.each([
    "Card payments are off",
    "Image interpretation is off",
    "Push to iOS is off",
    "Push to Android is off",
  ])("the log says: %s", (notice) => {
    expect(server.output).toContain(notice);
  });

  test("payouts cannot be linked", async () => {
    await expect(
      owner.post("/v1/business/payout-account"),
    ).rejects.toMatchObject({
      code: "payments_not_configured",
    });
  });

  test("the public profile page renders", async () => {
    const response = await fetch(`${server.url}/pros/${owner.business.slug}`);

    expect(await response.text()).toContain("Rivera Plumbing");
  });

  test("SIGTERM lets a running request finish, then exits with code 0", async () => {
    const lock = await blockWrites(server, "users");
    const update = owner.patch("/v1/me", { displayName: "Rosa" });
    await lock.waitForBlockedTransactions(1);

    const exitCode = server.terminate();
    await waitUntil(() => server.output.includes("Server stopping"));
    await lock.release();

    expect(await update).toMatchObject({ displayName: "Rosa" });
    expect(await exitCode).toBe(0);
  });
});
