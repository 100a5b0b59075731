import { scrubErrorEvent } from "@doorstep/contract/monitoring";
import * as Sentry from "@sentry/node";
import { isConnectionError } from "./database/connection-error";

export interface SentrySettings {
  dsn: string;
  tracesSampleRate: number;
}

const FLUSH_TIMEOUT_MS = 2000;

/** Starts Sentry without its automatic instrumentation, which records URLs, headers, bodies and console output. */
export function startMonitoring(settings: SentrySettings): void {
  Sentry.init({
    ...settings,
    defaultIntegrations: false,
    integrations: [
      Sentry.linkedErrorsIntegration(),
      Sentry.spanStreamingIntegration(),
    ],
    maxBreadcrumbs: 0,
    beforeSend: scrubErrorEvent,
  });
}

/** Reports `error` unless it is an `ApiError` or an outage. `summary` must hold no personal data. */
export function reportError(error: unknown, summary: string): void {
  if (isConnectionError(error)) return;

  Sentry.captureException(error, { tags: { summary } });
}

/** Records the span of a request or task that has just ended. `name` must hold no personal data. */
export function recordSpan(span: {
  op: "http.server" | "queue.process";
  name: string;
  durationMs: number;
  hasFailed: boolean;
}): void {
  if (!Sentry.isInitialized()) return;

  const { op, name, durationMs, hasFailed } = span;
  const endTime = new Date();
  const startTime = new Date(endTime.getTime() - durationMs);
  const sentrySpan = Sentry.startInactiveSpan({ op, name, startTime });

  sentrySpan.setStatus(Sentry.getSpanStatusFromHttpCode(hasFailed ? 500 : 200));
  sentrySpan.end(endTime);
}

export async function flushMonitoring(): Promise<void> {
  await Sentry.flush(FLUSH_TIMEOUT_MS);
}
