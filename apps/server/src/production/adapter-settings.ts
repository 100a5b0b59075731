import { attempt } from "es-toolkit";
import { z } from "zod";
import type { ApnsSettings } from "../adapters/apns-push-sender";
import type { FcmSettings } from "../adapters/fcm-push-sender";
import type { S3Settings } from "../adapters/s3-file-store";
import type { SentrySettings } from "../platform/monitoring";
import {
  fileContentSchema,
  filePathSchema,
  httpUrlSchema,
  privateKeySchema,
  textSchema,
} from "./variables";

export const smtpSchema = z
  .object({
    SMTP_URL: textSchema.pipe(
      z.url({
        protocol: /^smtps?$/,
        error: "must be an smtp:// or smtps:// URL",
      }),
    ),
    MAIL_FROM: textSchema.regex(/\S@\S/, "must contain an e-mail address"),
  })
  .transform((variables) => ({
    smtpUrl: variables.SMTP_URL,
    from: variables.MAIL_FROM,
  }));

export const diskSchema = z
  .object({
    FILE_DIRECTORY: z.string("is required unless S3_BUCKET_URL is set"),
  })
  .transform((variables) => ({ directory: variables.FILE_DIRECTORY }));

export const s3Schema = z
  .object({
    S3_BUCKET_URL: httpUrlSchema,
    S3_REGION: textSchema.default("us-east-1"),
    S3_ACCESS_KEY_ID: textSchema,
    S3_SECRET_ACCESS_KEY: textSchema,
    FILE_DIRECTORY: z.never("cannot be set together with S3").optional(),
  })
  .transform((variables): S3Settings => ({
    bucketUrl: variables.S3_BUCKET_URL.replace(/\/$/, ""),
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  }));

export const modulesSchema = z
  .object({
    PAYMENT_PROVIDER_MODULE: filePathSchema.optional(),
    IMAGE_INTERPRETER_MODULE: filePathSchema.optional(),
  })
  .transform((variables) => ({
    paymentProvider: variables.PAYMENT_PROVIDER_MODULE ?? null,
    imageInterpreter: variables.IMAGE_INTERPRETER_MODULE ?? null,
  }));

export const apnsSchema = z
  .object({
    APNS_KEY_FILE: fileContentSchema.pipe(privateKeySchema),
    APNS_KEY_ID: textSchema,
    APNS_TEAM_ID: textSchema,
    APNS_BUNDLE_ID: textSchema,
    APNS_CLIENT_BUNDLE_ID: textSchema.optional(),
    APNS_URL: httpUrlSchema.default("https://api.push.apple.com"),
  })
  .transform((variables): ApnsSettings => ({
    url: variables.APNS_URL,
    privateKey: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    bundleId: variables.APNS_BUNDLE_ID,
    clientBundleId: variables.APNS_CLIENT_BUNDLE_ID,
  }));

const KEY_FILE_ERROR = "must be the JSON key file of a service account";

const serviceAccountFileSchema = fileContentSchema
  .transform((json) => attempt((): unknown => JSON.parse(json))[1])
  .pipe(
    z.object(
      {
        project_id: z.string(KEY_FILE_ERROR),
        client_email: z.string(KEY_FILE_ERROR),
        private_key: z.string(KEY_FILE_ERROR).pipe(privateKeySchema),
        token_uri: z.url(KEY_FILE_ERROR),
      },
      KEY_FILE_ERROR,
    ),
  );

export const fcmSchema = z
  .object({
    FCM_KEY_FILE: serviceAccountFileSchema,
    FCM_URL: httpUrlSchema.default("https://fcm.googleapis.com"),
  })
  .transform(({ FCM_KEY_FILE: account, FCM_URL: url }): FcmSettings => ({
    url,
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    tokenUrl: account.token_uri,
  }));

const SAMPLE_RATE_ERROR = "must be a number from 0 to 1";

export const sentrySchema = z
  .object({
    SENTRY_DSN: textSchema.regex(
      /^https?:\/\/\w+@.+\/\d+$/,
      "must be a Sentry DSN",
    ),
    SENTRY_TRACES_SAMPLE_RATE: z.coerce
      .number(SAMPLE_RATE_ERROR)
      .min(0, SAMPLE_RATE_ERROR)
      .max(1, SAMPLE_RATE_ERROR)
      .default(0.1),
  })
  .transform((variables): SentrySettings => ({
    dsn: variables.SENTRY_DSN,
    tracesSampleRate: variables.SENTRY_TRACES_SAMPLE_RATE,
  }));
