import { buildAccountRequests } from "./accounts";
import { buildBusinessRequests } from "./business";
import { buildClientRequests } from "./client";
import { buildJobRequests } from "./jobs";
import { buildPublicRequests } from "./public";

/**
 * Returns, by route name, a request that succeeds on `fixture` (see `sendRequest`), with the callers
 * that are `allowed` to send it. Every other caller must be refused: with 401, 403 or 404, or with
 * the entry's `refusalCode`. Each route in docs/openapi.json needs an entry.
 */
export function buildValidRequests(fixture) {
  return {
    ...buildPublicRequests(fixture),
    ...buildAccountRequests(fixture),
    ...buildBusinessRequests(fixture),
    ...buildJobRequests(fixture),
    ...buildClientRequests(fixture),
  };
}
