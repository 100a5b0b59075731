import { once } from "node:events";
import pTimeout from "p-timeout";
import { createPorts } from "./production/create-ports";
import { listDisabledServices } from "./production/disabled-services";
import { runCommand } from "./production/run-command";
import { readSettings } from "./production/settings";
import { flushMonitoring, startMonitoring } from "./platform/monitoring";
import { startServer } from "./start-server";

/** Below the 30 seconds after which Kubernetes, by default, kills the process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  if (settings.sentry) startMonitoring(settings.sentry);

  const ports = await createPorts(settings);
  const server = await startServer(ports, settings.server);
  const { logger } = server.context;

  // Node's own handler would print the error's message and properties.
  process.on("uncaughtException", (error) => {
    logger.fatal({ err: error }, "Uncaught exception");
    void flushMonitoring().finally(() => process.exit(1));
  });

  // The listeners stay, because npm forwards a signal that the process has also received directly.
  const shutdown = new AbortController();
  process.on("SIGTERM", () => shutdown.abort());
  process.on("SIGINT", () => shutdown.abort());

  for (const notice of listDisabledServices(settings)) logger.warn(notice);
  logger.info({ url: server.url }, "Server started");

  await once(shutdown.signal, "abort");
  logger.info("Server stopping");
  await pTimeout(server.stop(), {
    milliseconds: SHUTDOWN_TIMEOUT_MS,
    message: `Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`,
  });
  await flushMonitoring();
}

await runCommand(runServer);
