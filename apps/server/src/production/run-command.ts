import { existsSync } from "node:fs";

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError)
    return error.errors.map(describeFailure).join("; ");
  if (!(error instanceof Error)) return String(error);

  return error.cause
    ? `${error.message}: ${describeFailure(error.cause)}`
    : error.message;
}

/** Loads the optional .env file, runs `command` and exits. A failure is printed without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile(".env");

  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }

  // Adapters may hold connections open. The callback runs once earlier output is written.
  process.stdout.write("", () => process.exit());
}
