import { once } from "node:events";
import { readDevAddresses, type DevAddresses } from "./addresses";
import { ensureDevDatabase } from "./database";
import type { DemoReport } from "./demo";
import { loadEnvironmentFile } from "./environment";
import { buildWebBundle, startExpo } from "./expo-process";
import { SetupError } from "./setup-error";

function printInstructions(
  addresses: DevAddresses,
  { logins, scenarioErrors }: DemoReport,
): void {
  const loginLines = [
    ...logins,
    {
      email: "any other address",
      description:
        'a new account: set it up, then press "Send me a job" in the console',
    },
  ].map(({ email, description }) => `  ${email.padEnd(23)}${description}`);

  console.log(`
Doorstep is running. Ctrl-C stops it.

  App                    ${addresses.app.url}
  Homeowner console      ${addresses.console.url}
  API                    ${addresses.api.url}

Sign in as one of these. Codes appear here and in the console's inbox.

${loginLines.join("\n")}
`);
  if (scenarioErrors.length > 0)
    console.log(
      "Some demo jobs were left out, as the demo accounts have changed.\n",
    );
}

async function runDevEnvironment(): Promise<void> {
  loadEnvironmentFile();
  const addresses = await readDevAddresses();
  const databaseObjectId = await ensureDevDatabase();

  // These take seconds to load, so they wait until the checks above have passed.
  const { startDevServer } = await import("./dev-server");
  const { startConsole } = await import("./console/console-server");

  const expo = startExpo(addresses);
  const expoExit = once(expo, "exit");
  const [server] = await Promise.all([
    startDevServer(addresses, databaseObjectId),
    buildWebBundle(expo, addresses),
  ]);
  const homeownerConsole = await startConsole(server, addresses.console.port);
  printInstructions(addresses, server.demoReport);

  await Promise.race([
    once(process, "SIGINT"),
    once(process, "SIGTERM"),
    expoExit,
  ]);
  await homeownerConsole.stop();
  await server.stop();
}

try {
  await runDevEnvironment();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
