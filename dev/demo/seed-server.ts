import { clientEmailsFeature } from "@doorstep/server/features/client-emails/index";
import { paymentsFeature } from "@doorstep/server/features/payments/index";
import type { Context } from "@doorstep/server/platform/context";
import { startServer, type RunningServer } from "@doorstep/server/start-server";
import { difference } from "es-toolkit/array";
import { setTimeout as delay } from "node:timers/promises";
import { createFakePorts, type FakePorts } from "../fakes";
import { AdjustableClock } from "../fakes/adjustable-clock";
import { createDevSettings } from "../settings";

export interface SeedServerOptions {
  databaseUrl: string;
  fileDirectory: string;
}

export interface SeedServer extends RunningServer {
  fakes: FakePorts;
  /** Until this is called, only payments run background tasks. */
  enableSubscriptions(): void;
  /** Resolves once this server's background tasks and provider events have run. */
  waitForTasks(): Promise<void>;
}

const QUEUE_POLL_INTERVAL_MS = 5;

/** Returns the highest id of the queued tasks that have not failed, or 0. */
async function getLatestTaskId({ pool }: Context): Promise<number> {
  const { rows } = await pool.query<{ id: number | null }>({
    name: "get_latest_task_id",
    text: "select max(id) as id from graphile_worker.jobs where last_error is null",
  });

  return rows[0]?.id ?? 0;
}

/**
 * Starts the real server on a free port with fakes of its own, so that its mail and pushes reach nobody.
 * Its clock stands at the epoch until it is set, so no deadline is due early.
 */
export async function startSeedServer({
  databaseUrl,
  fileDirectory,
}: SeedServerOptions): Promise<SeedServer> {
  const fakes = {
    ...createFakePorts(fileDirectory),
    clock: new AdjustableClock(() => 0),
  };
  const server = await startServer(fakes, createDevSettings(databaseUrl));
  fakes.paymentProvider.eventUrl = `${server.url}/v1/payment-events`;

  // E-mails, notifications and chat lines for half a year would take most of the seed's time.
  const { context } = server;
  const recentSubscriptions = difference(
    context.subscriptions,
    clientEmailsFeature.subscriptions ?? [],
  );
  context.subscriptions = paymentsFeature.subscriptions ?? [];

  // A task of a killed process stays locked for hours, so earlier tasks are not awaited.
  const earlierTaskId = await getLatestTaskId(context);

  return {
    ...server,
    fakes,
    enableSubscriptions() {
      context.subscriptions = recentSubscriptions;
    },
    async waitForTasks() {
      const { pendingDeliveries } = fakes.paymentProvider;

      for (;;) {
        await Promise.all(pendingDeliveries);
        const hasTasks = (await getLatestTaskId(context)) > earlierTaskId;
        if (!hasTasks && pendingDeliveries.size === 0) return;

        await delay(QUEUE_POLL_INTERVAL_MS);
      }
    },
  };
}
