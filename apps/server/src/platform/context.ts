import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Ports } from "../ports";
import type { Database } from "./database/connection";
import type { DomainEventName } from "./tasks/domain-events";

export interface ServerSettings {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The origin at which users reach this server, without a trailing slash. */
  publicUrl: string;
  databaseUrl: string;
  /** Signs session tokens and keys the hashes of sign-in codes. */
  sessionSecret: string;
  /** ISO 4217 code of the market. */
  currency: string;
  /** BCP 47 tag for amounts and dates that the server formats. */
  locale: string;
  supportEmail: string;
  corsOrigins: string[];
  /** IP addresses and CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Code requests, and separately verifications, that one IP address may make in 10 minutes. */
  signInLimitPerIp: number;
  /** Path of a GeoNames postal code file, or null for the bundled United States file. */
  postcodeFile: string | null;
  /** Timeout of each call to a port. */
  portTimeoutMs: number;
  logLevel: string;
  /** Whether logs and the task queue keep error messages, which can hold personal data. */
  logErrorMessages: boolean;
}

/** What every route, subscription and deadline processor receives. */
export interface Context {
  db: Database;
  pool: Pool;
  ports: Ports;
  settings: ServerSettings;
  logger: Logger;
  /** The background tasks to enqueue for each published event. */
  subscriptions: readonly { eventName: DomainEventName; taskName: string }[];
}
