import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import pg from "pg";
import type { Context } from "../context";
import {
  CHANGE_CHANNEL,
  parseAnnouncements,
  type Announcement,
} from "./changes";

const PROBE_INTERVAL_MS = 15_000;
const DATABASE_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

/** Calls never overlap. One that rejects restarts the listener, which leads to `handleGap`. */
interface AnnouncementHandlers {
  /** Listening has begun or resumed, and earlier announcements may have been missed. */
  handleGap: () => Promise<void>;
  /** Receives what has arrived since the previous call, in commit order. */
  handleAnnouncements: (announcements: Announcement[]) => Promise<void>;
}

/** Listens on a connection of its own. Rejects when it fails or `stopSignal` aborts. */
async function listenUntilFailure(
  context: Context,
  handlers: AnnouncementHandlers,
  stopSignal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: context.settings.databaseUrl,
    application_name: CHANGE_CHANNEL,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  const failure = new AbortController();
  const reportFailure = (error: unknown): void => failure.abort(error);
  const signal = AbortSignal.any([stopSignal, failure.signal]);
  const payloads: string[] = [];

  client.on("error", reportFailure);
  client.on("notification", ({ payload = "[]" }) => payloads.push(payload));

  // A half-open connection raises no error until something is written to it.
  const probeTimer = setInterval(
    () => void client.query("select 1").catch(reportFailure),
    PROBE_INTERVAL_MS,
  );

  try {
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    await handlers.handleGap();

    for (;;) {
      signal.throwIfAborted();
      if (payloads.length === 0) await once(client, "notification", { signal });

      await handlers.handleAnnouncements(
        payloads.splice(0).flatMap(parseAnnouncements),
      );
    }
  } finally {
    clearInterval(probeTimer);
    await client.end();
  }
}

/** Passes announcements to `handlers`, reconnecting after each failure. Resolves once `signal` aborts. */
export async function listenForAnnouncements(
  context: Context,
  handlers: AnnouncementHandlers,
  signal: AbortSignal,
): Promise<void> {
  async function handleFailure(error: unknown): Promise<void> {
    if (signal.aborted) return;

    context.logger.warn({ reason: String(error) }, "Live listener failed");
    await delay(RECONNECT_DELAY_MS);
  }

  while (!signal.aborted)
    await listenUntilFailure(context, handlers, signal).catch(handleFailure);
}
