import { existsSync } from "node:fs";

/** Adds the variables of the project's optional .env file. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  if (existsSync(".env")) process.loadEnvFile(".env");
}
