import { createSmtpMailer } from "@doorstep/server/adapters/smtp-mailer";
import { startServer, type RunningServer } from "@doorstep/server/start-server";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { DevAddresses } from "./addresses";
import { getDevDatabaseUrl } from "./database";
import { prepareDemoData, type DemoReport } from "./demo";
import { createFakePorts, type FakePorts } from "./fakes";
import { startSmtpServer } from "./fakes/smtp-server";
import { createDevSettings } from "./settings";

export interface DevServer extends RunningServer {
  /** `fakes.mailer` is the inbox behind the local SMTP server. */
  fakes: FakePorts;
  demoReport: DemoReport;
  /** Moves the clock forward, stores its offset for the next start, and runs what has become due. */
  advanceClock(durationMs: number): Promise<void>;
}

const MAX_MESSAGE_COUNT = 100;

/** Starts the real server on the development database, with fake ports. */
export async function startDevServer(
  addresses: DevAddresses,
  databaseObjectId: number,
): Promise<DevServer> {
  // Named by the database's object id, so that dropping the database also resets files and clock.
  const dataDirectory = join(".data", String(databaseObjectId));
  const clockOffsetPath = join(dataDirectory, "clock-offset-ms");
  await mkdir(dataDirectory, { recursive: true });

  const fakes = createFakePorts(dataDirectory, MAX_MESSAGE_COUNT);
  if (existsSync(clockOffsetPath))
    fakes.clock.offsetMs = Number(await readFile(clockOffsetPath, "utf8"));

  console.log("Preparing demo data…");
  const demoReport = await prepareDemoData({
    databaseUrl: getDevDatabaseUrl(),
    fileDirectory: dataDirectory,
    now: fakes.clock.getNow(),
  });

  const smtpServer = await startSmtpServer((mail) => {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);

    return fakes.mailer.sendMail(mail);
  });
  const mailer = createSmtpMailer({
    smtpUrl: smtpServer.url,
    from: "Doorstep <hello@doorstep.example>",
  });

  const { host, port, url: publicUrl } = addresses.api;
  const corsOrigins = [addresses.app, addresses.console].flatMap((origin) => [
    origin.url,
    `http://${origin.host}:${origin.port}`,
  ]);
  fakes.paymentProvider.eventUrl = `http://${host}:${port}/v1/payment-events`;
  const server = await startServer(
    { ...fakes, mailer },
    {
      ...createDevSettings(getDevDatabaseUrl()),
      host,
      port,
      publicUrl,
      corsOrigins,
    },
  );
  await server.processDeadlines();

  return {
    ...server,
    fakes,
    demoReport,
    async advanceClock(durationMs) {
      fakes.clock.offsetMs += durationMs;
      await writeFile(clockOffsetPath, String(fakes.clock.offsetMs));
      await server.processDeadlines();
    },
    async stop() {
      await server.stop();
      await smtpServer.stop();
    },
  };
}
