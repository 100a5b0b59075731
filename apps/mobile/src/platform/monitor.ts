import { createContext } from "react";

export interface Monitor {
  reportError(error: Error): void;
  /** Starts tracing the screen changes of the root navigation container. */
  traceNavigation(containerRef: unknown): void;
}

/** Null when the build has no Sentry DSN. */
export const MonitorContext = createContext<Monitor | null>(null);
