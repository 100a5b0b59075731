/** Bundles the server and the operator command into dist/server, or into the directory given as the argument. */
import { fileURLToPath } from "node:url";
import { bundlePrograms } from "./bundle-programs";

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

await bundlePrograms(
  ["src/main.ts", "src/support-command.ts"].map(resolvePath),
  process.argv[2] ?? resolvePath("../../dist/server"),
);
