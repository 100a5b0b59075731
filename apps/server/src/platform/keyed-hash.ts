import { createHmac } from "node:crypto";
import type { Context } from "./context";

/** Hashes `parts` with the server's secret, so that a copy of the database cannot be brute-forced. */
export function createKeyedHash(
  { settings }: Context,
  parts: readonly string[],
): string {
  return createHmac("sha256", settings.sessionSecret)
    .update(JSON.stringify(parts))
    .digest("base64url");
}
