import { pickBy, uniq } from "es-toolkit";
import { z } from "zod";
import {
  apnsSchema,
  diskSchema,
  fcmSchema,
  modulesSchema,
  s3Schema,
  sentrySchema,
  smtpSchema,
} from "./adapter-settings";
import { databaseSchema, serverSchema } from "./server-settings";

/** Each group parses the whole environment. An optional group that is not in use gets null. */
function createSettingsSchema(usesS3: boolean) {
  return z.object({
    server: serverSchema,
    smtp: smtpSchema,
    files: usesS3 ? s3Schema : diskSchema,
    modules: modulesSchema,
    apns: apnsSchema.nullable(),
    fcm: fcmSchema.nullable(),
    sentry: sentrySchema.nullable(),
  });
}

export type Settings = z.output<ReturnType<typeof createSettingsSchema>>;

/** Throws one error that lists every problem by variable name. */
function parseGroups<Output>(
  schema: z.ZodType<Output>,
  groups: Record<keyof Output, unknown>,
): Output {
  const result = schema.safeParse(groups);
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path: [, variableName], message }) =>
      `  ${String(variableName)} ${message}`,
  );
  throw new Error(
    ["Invalid settings (see docs/operations.md):", ...uniq(problems)].join(
      "\n",
    ),
  );
}

/** Reads the settings from `environment`. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = pickBy(environment, (value) => Boolean(value));
  const hasPrefix = (prefix: string): boolean =>
    Object.keys(variables).some((name) => name.startsWith(prefix));

  return parseGroups(createSettingsSchema(hasPrefix("S3_")), {
    server: variables,
    smtp: variables,
    files: variables,
    modules: variables,
    apns: hasPrefix("APNS_") ? variables : null,
    fcm: hasPrefix("FCM_") ? variables : null,
    sentry: variables.SENTRY_DSN ? variables : null,
  });
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const { database } = parseGroups(z.object({ database: databaseSchema }), {
    database: environment,
  });

  return database.DATABASE_URL;
}
