import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { resolve } from "node:path";
import { bundlePrograms } from "../../apps/server/bundle-programs";

const ENTRY_PATHS = [
  "apps/server/src/support-command.ts",
  "test/harness/server-process-entry.ts",
];

export function getProgramPath(programName) {
  return resolve(process.env.PROGRAM_DIRECTORY, `${programName}.js`);
}

/** Vitest's global setup. A child process starts twice as fast from a bundle as from TypeScript source. */
export default async function bundleTestPrograms() {
  // Inside the project, so that the bundles find node_modules.
  await mkdir("dist", { recursive: true });
  const directory = await mkdtemp(resolve("dist/test-"));
  await bundlePrograms(ENTRY_PATHS, directory);
  process.env.PROGRAM_DIRECTORY = directory;

  return () => rm(directory, { recursive: true });
}
