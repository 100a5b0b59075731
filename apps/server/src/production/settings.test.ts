import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "./settings";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/doorstep",
  PUBLIC_URL: "https://api.example.com/",
  SESSION_SECRET: "s".repeat(32),
  SMTP_URL: "smtps://smtp.example.com",
  MAIL_FROM: "Doorstep <hello@example.com>",
  SUPPORT_EMAIL: "support@example.com",
  FILE_DIRECTORY: "files",
};

const PRIVATE_KEY = generateKeyPairSync("ec", {
  namedCurve: "P-256",
}).privateKey.export({ type: "pkcs8", format: "pem" });

function readWithVariables(variables) {
  return readSettings({ ...REQUIRED_VARIABLES, ...variables });
}

function writeKeyFile(content) {
  const directory = mkdtempSync(join(tmpdir(), "doorstep-key-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "key");
  writeFileSync(path, content);

  return path;
}

test("the required variables suffice", () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({
    server: {
      publicUrl: "https://api.example.com",
      trustedProxies: [],
      logErrorMessages: false,
    },
    apns: null,
    fcm: null,
    sentry: null,
  });
});

test("an empty secret has no default", () => {
  expect(() => readWithVariables({ SESSION_SECRET: "" })).toThrow(
    "SESSION_SECRET is required",
  );
});

test("all problems are listed at once, without their values", () => {
  const variables = {
    PUBLIC_URL: "api.example.com",
    SESSION_SECRET: "hunter2",
    PORT: "eighty",
    TRUSTED_PROXIES: "10.0.0.0/8, nginx",
    CORS_ORIGINS: "https://example.com/app",
    CURRENCY: "dollars",
    LOCALE: "en_US",
    S3_BUCKET_URL: "https://s3.example.com/doorstep",
    S3_ACCESS_KEY_ID: "key",
    FCM_KEY_FILE: "missing.json",
  };

  expect(() => readWithVariables(variables)).toThrow(
    new Error(`Invalid settings (see docs/operations.md):
  PUBLIC_URL must be an http:// or https:// URL
  SESSION_SECRET must have at least 32 characters
  PORT must be an integer from 0 to 65535
  TRUSTED_PROXIES must list IP addresses or CIDR ranges
  CORS_ORIGINS must have no path
  CURRENCY must be an ISO 4217 code
  LOCALE must be a BCP 47 tag such as en-US
  S3_SECRET_ACCESS_KEY is required
  FILE_DIRECTORY cannot be set together with S3
  FCM_KEY_FILE must be the path of a readable file`),
  );
});

test("the APNs key is read from its file", () => {
  const { apns } = readWithVariables({
    APNS_KEY_FILE: writeKeyFile(PRIVATE_KEY),
    APNS_KEY_ID: "KEY1234567",
    APNS_TEAM_ID: "TEAM123456",
    APNS_BUNDLE_ID: "com.example.doorstep",
  });

  expect(apns).toMatchObject({ privateKey: PRIVATE_KEY, keyId: "KEY1234567" });
});

test("the FCM account is read from its key file", () => {
  const account = {
    project_id: "doorstep",
    client_email: "push@example.com",
    private_key: PRIVATE_KEY,
    token_uri: "https://oauth.example.com/token",
  };

  const { fcm } = readWithVariables({
    FCM_KEY_FILE: writeKeyFile(JSON.stringify(account)),
  });

  expect(fcm).toMatchObject({ projectId: "doorstep", privateKey: PRIVATE_KEY });
});
