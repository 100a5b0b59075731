import { describe, expect, test } from "vitest";
import { generateEmail } from "../factories/accounts";
import { setUpSystem } from "../harness/set-up-system";

/** Posts once per X-Forwarded-For value, each time for another e-mail address, and returns the statuses. */
async function postFromAddresses(system, path, forwardedForValues) {
  const statuses = [];

  for (const forwardedFor of forwardedForValues) {
    const response = await fetch(system.url + path, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        "x-forwarded-for": forwardedFor,
      },
      body: JSON.stringify({ email: generateEmail("pro"), code: "123456" }),
    });
    statuses.push(response.status);
  }

  return statuses;
}

describe("behind a trusted proxy", () => {
  const system = setUpSystem({
    signInLimitPerIp: 1,
    trustedProxies: ["127.0.0.1"],
  });

  test.each([
    ["/v1/auth/request-code", 200],
    ["/v1/auth/verify", 400],
    ["/v1/client/auth/request-code", 200],
    ["/v1/client/auth/verify", 400],
  ])("%s is limited per client address", async (path, usualStatus) => {
    const addresses = ["203.0.113.1", "203.0.113.1", "203.0.113.2"];

    expect(await postFromAddresses(system, path, addresses)).toEqual([
      usualStatus,
      429,
      usualStatus,
    ]);
  });

  test("only the address that the proxy appended counts", async () => {
    const chains = ["192.0.2.1, 203.0.113.1", "192.0.2.2, 203.0.113.1"];

    expect(
      await postFromAddresses(system, "/v1/auth/request-code", chains),
    ).toEqual([200, 429]);
  });
});

describe("without a trusted proxy", () => {
  const system = setUpSystem({ signInLimitPerIp: 1 });

  test("X-Forwarded-For is ignored", async () => {
    const addresses = ["203.0.113.1", "203.0.113.2"];

    expect(
      await postFromAddresses(system, "/v1/auth/request-code", addresses),
    ).toEqual([200, 429]);
  });
});
