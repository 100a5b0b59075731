import { createKeyedHash } from "@doorstep/server/platform/keyed-hash";
import { expect, test, vi } from "vitest";
import { createClient, signInUser } from "../factories/accounts";
import { createApiClient } from "../harness/api-client";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();
const EMAIL = "pat.lee@example.com";

async function requestCode(email = EMAIL) {
  await system.anonymous.post("/v1/auth/request-code", { email });

  return system.ports.mailer.getSignInCode(EMAIL);
}

function verifyCode(code) {
  return system.anonymous.post("/v1/auth/verify", { email: EMAIL, code });
}

async function storeCode(code) {
  await requestCode();
  await system.query("update sign_in_codes set code_hash = $1", [
    createKeyedHash(system.server.context, [EMAIL, code]),
  ]);
}

test("letter case and surrounding spaces do not create a second account", async () => {
  const firstSession = await verifyCode(
    await requestCode("Pat.Lee@Example.com "),
  );
  const secondSession = await verifyCode(await requestCode());

  expect(secondSession.userId).toBe(firstSession.userId);
});

test("a code pasted with spaces signs in", async () => {
  await storeCode("004271");

  await expect(verifyCode(" 004 271 ")).resolves.toHaveProperty("token");
});

test("a code without its leading zeros is rejected", async () => {
  await storeCode("004271");

  await expect(verifyCode("4271")).rejects.toMatchObject({
    field: "code",
    message: "Enter all 6 digits of the code.",
  });
});

test("a code works once", async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject({
    code: "code_invalid",
  });
});

test("a code expires after 10 minutes", async () => {
  const code = await requestCode();
  system.ports.clock.offsetMs += 10 * 60_000;

  await expect(verifyCode(code)).rejects.toMatchObject({
    code: "code_invalid",
  });
});

test("a resend leaves the earlier code valid", async () => {
  const firstCode = await requestCode();
  await requestCode();

  await expect(verifyCode(firstCode)).resolves.toHaveProperty("token");
});

test("the database holds no plain code", async () => {
  const code = await requestCode();

  expect(
    JSON.stringify(await system.query("select * from sign_in_codes")),
  ).not.toContain(code);
});

test("five wrong attempts block the address, even for the right code", async () => {
  await storeCode("004271");
  await Promise.allSettled(
    Array.from({ length: 5 }, () => verifyCode("999999")),
  );

  await expect(verifyCode("004271")).rejects.toMatchObject({
    status: 429,
    message: "Too many tries. Try again in 10 minutes.",
  });
});

test("a mail failure is reported in the words of the sign-in screen", async () => {
  vi.spyOn(system.ports.mailer, "sendMail").mockRejectedValue(
    new Error("ECONNREFUSED"),
  );

  await expect(requestCode()).rejects.toMatchObject({
    status: 503,
    message: "Can't sign in right now, try again",
  });
});

test("a professional's code does not sign in a client", async () => {
  const verification = system.anonymous.post("/v1/client/auth/verify", {
    email: EMAIL,
    code: await requestCode(),
  });

  await expect(verification).rejects.toMatchObject({ code: "code_invalid" });
});

test("with one address on both sides, each token opens only its own side", async () => {
  const user = await signInUser(system, EMAIL);
  const client = await createClient(system, { email: EMAIL });

  await expect(user.get("/v1/client/me")).rejects.toMatchObject({
    status: 403,
  });
  await expect(client.get("/v1/me")).rejects.toMatchObject({ status: 403 });
});

test("a token is rejected after sign-out", async () => {
  const user = await signInUser(system);
  await user.post("/v1/auth/sign-out");

  await expect(user.get("/v1/me")).rejects.toMatchObject({ status: 401 });
});

test("a token expires after 90 days", async () => {
  const user = await signInUser(system);
  await system.advanceClock({ days: 90 });

  await expect(user.get("/v1/me")).rejects.toMatchObject({ status: 401 });
});

test("a token without its signature is rejected", async () => {
  const { token } = await signInUser(system);

  await expect(
    createApiClient(system.url, token.replace(/[^.]+$/, "")).get("/v1/me"),
  ).rejects.toMatchObject({ status: 401 });
});
