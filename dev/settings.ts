import type { ServerSettings } from "@doorstep/server/platform/context";

/** Settings for a server on loopback. The secret is public, so they are for development and tests only. */
export function createDevSettings(databaseUrl: string): ServerSettings {
  return {
    host: "127.0.0.1",
    port: 0,
    publicUrl: "http://127.0.0.1",
    databaseUrl,
    sessionSecret: "development-only-secret-of-32-bytes",
    currency: "USD",
    locale: "en-US",
    supportEmail: "support@doorstep.example",
    corsOrigins: [],
    trustedProxies: [],
    signInLimitPerIp: 1_000_000,
    postcodeFile: null,
    portTimeoutMs: 10_000,
    logLevel: "error",
    logErrorMessages: true,
  };
}
