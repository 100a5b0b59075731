import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout as delay } from "node:timers/promises";
import { LOOPBACK_HOST, type DevAddresses } from "./addresses";
import { SetupError } from "./setup-error";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const POLL_INTERVAL_MS = 250;

/** Starts Expo's development server without network access or terminal input. It ends with this process. */
export function startExpo({ app, api }: DevAddresses): ChildProcess {
  const hostFlag = app.host === LOOPBACK_HOST ? "--localhost" : "--lan";
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", hostFlag, "--port", String(app.port)],
    {
      cwd: "dev/app",
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_PUBLIC_API_URL: api.url,
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(app.url).hostname,
      },
    },
  );
  process.once("exit", () => expo.kill());

  return expo;
}

async function waitForExpo(expo: ChildProcess, origin: string): Promise<void> {
  while (!(await fetch(`${origin}/status`).catch(() => null))) {
    if (expo.exitCode !== null)
      throw new SetupError(
        "Expo stopped while starting. Its output above gives the cause.",
      );
    await delay(POLL_INTERVAL_MS);
  }
}

/** Expo bundles on the first request. Sending that request here lets the browser's first page load use the cache. */
export async function buildWebBundle(
  expo: ChildProcess,
  { app }: DevAddresses,
): Promise<void> {
  const origin = `http://${app.host}:${app.port}`;
  await waitForExpo(expo, origin);

  const page = await fetch(origin, { headers: { accept: "text/html" } });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) return;

  const bundle = await fetch(new URL(bundlePath, origin));
  await bundle.arrayBuffer();
}
