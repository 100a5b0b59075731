import { vi } from "vitest";

/** Polls `condition`, with a timeout that suffices on a loaded machine. */
export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000 });
}
