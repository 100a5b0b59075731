import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";
import { resolve } from "node:path";

export const WEB_APP_DIRECTORY = resolve("dev/app/dist");

function runExpoExport(): void {
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--platform",
      "web",
      "--no-minify",
      // Metro's default uses only one of two cores.
      "--max-workers",
      String(availableParallelism()),
      "--output-dir",
      WEB_APP_DIRECTORY,
    ],
    {
      cwd: "dev/app",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
      },
      encoding: "utf8",
    },
  );
}

/** Halves what each page must parse. Unlike Metro's minifier, it takes a second and keeps the names in stack traces. */
function stripWhitespace(): void {
  const scriptDirectory = resolve(WEB_APP_DIRECTORY, "_expo/static/js/web");

  buildSync({
    entryPoints: [`${scriptDirectory}/*.js`],
    outdir: scriptDirectory,
    allowOverwrite: true,
    minifyWhitespace: true,
    logLevel: "error",
  });
}

/** Builds the app for the browser. It is also Playwright's global setup, which must be a default export. */
export default function exportWebApp(): void {
  runExpoExport();
  stripWhitespace();
}
