import { z } from "zod";

/** Reads the server's address, which Expo inlines from the environment at build time. */
export function readApiUrl(): string {
  return z
    .url("EXPO_PUBLIC_API_URL must be the server's URL")
    .parse(process.env.EXPO_PUBLIC_API_URL)
    .replace(/\/$/, "");
}

export function readSentryDsn(): string | undefined {
  return z.string().optional().parse(process.env.EXPO_PUBLIC_SENTRY_DSN);
}
