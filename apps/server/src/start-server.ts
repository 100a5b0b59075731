import type { FastifyInstance } from "fastify";
import { FEATURES } from "./features";
import { authenticateToken } from "./features/accounts/sessions";
import type { Context, ServerSettings } from "./platform/context";
import { createDatabase, createPool } from "./platform/database/connection";
import { migrateDatabase } from "./platform/database/migrate";
import { createHttpApp } from "./platform/http/http-app";
import { createLogger } from "./platform/logging/logger";
import { processDeadlines } from "./platform/tasks/deadlines";
import { runWorker } from "./platform/tasks/worker";
import type { Ports } from "./ports";

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Runs the deadline processors now, in addition to their run each minute. */
  processDeadlines(): Promise<void>;
  /** Finishes running requests and tasks, then closes all connections. */
  stop(): Promise<void>;
}

/** Migrates the database, then starts the HTTP API, the WebSocket and the background worker. */
export async function startServer(
  ports: Ports,
  settings: ServerSettings,
): Promise<RunningServer> {
  const logger = createLogger(settings);
  const pool = createPool(settings.databaseUrl, (error) => {
    logger.warn({ reason: error.message }, "Database connection lost");
  });
  const subscriptions = FEATURES.flatMap(
    (feature) => feature.subscriptions ?? [],
  );
  const context: Context = {
    db: createDatabase(pool),
    pool,
    ports,
    settings,
    logger,
    subscriptions,
  };

  await migrateDatabase(pool, logger);

  const routes = FEATURES.flatMap((feature) => feature.routes ?? []);
  const app = await createHttpApp(routes, { context, authenticateToken });
  const url = await app.listen({ host: settings.host, port: settings.port });
  const stopFunctions = FEATURES.flatMap(
    (feature) => feature.start?.(context, app.server) ?? [],
  );
  const workerShutdown = new AbortController();
  const workerRun = runWorker(context, FEATURES, workerShutdown.signal);

  return {
    url,
    app,
    context,
    processDeadlines: () => processDeadlines(context, FEATURES),
    async stop() {
      workerShutdown.abort();
      await Promise.all([
        ...stopFunctions.map((stopFeature) => stopFeature()),
        app.close(),
        workerRun,
      ]);
      await pool.end();
    },
  };
}
