import { z } from "zod";
import type { ServerSettings } from "../platform/context";
import {
  commaSeparatedListSchema,
  defineInteger,
  filePathSchema,
  ipRangeSchema,
  localeSchema,
  originSchema,
  textSchema,
} from "./variables";

export const databaseSchema = z.object({
  DATABASE_URL: textSchema.regex(
    /^postgres(ql)?:\/\//,
    "must be a postgres:// URL",
  ),
});

export const serverSchema = databaseSchema
  .extend({
    PUBLIC_URL: originSchema,
    SESSION_SECRET: textSchema.min(32, "must have at least 32 characters"),
    SUPPORT_EMAIL: textSchema.pipe(z.email("must be an e-mail address")),
    HOST: textSchema.default("127.0.0.1"),
    PORT: defineInteger(0, 65_535).default(4000),
    TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(ipRangeSchema)),
    SIGN_IN_LIMIT_PER_IP: defineInteger(1, 1_000_000).default(60),
    CORS_ORIGINS: commaSeparatedListSchema.pipe(z.array(originSchema)),
    CURRENCY: z
      .enum(Intl.supportedValuesOf("currency"), "must be an ISO 4217 code")
      .default("USD"),
    LOCALE: localeSchema.default("en-US"),
    POSTCODE_FILE: filePathSchema.optional(),
    PROVIDER_TIMEOUT_MS: defineInteger(100, 60_000).default(10_000),
    LOG_LEVEL: z
      .enum(
        ["debug", "info", "warn", "error"],
        "must be debug, info, warn or error",
      )
      .default("info"),
    LOG_ERROR_MESSAGES: z.stringbool("must be true or false").default(false),
  })
  .transform((variables): ServerSettings => ({
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    databaseUrl: variables.DATABASE_URL,
    sessionSecret: variables.SESSION_SECRET,
    currency: variables.CURRENCY,
    locale: variables.LOCALE,
    supportEmail: variables.SUPPORT_EMAIL,
    corsOrigins: variables.CORS_ORIGINS,
    trustedProxies: variables.TRUSTED_PROXIES,
    signInLimitPerIp: variables.SIGN_IN_LIMIT_PER_IP,
    postcodeFile: variables.POSTCODE_FILE ?? null,
    portTimeoutMs: variables.PROVIDER_TIMEOUT_MS,
    logLevel: variables.LOG_LEVEL,
    logErrorMessages: variables.LOG_ERROR_MESSAGES,
  }));
