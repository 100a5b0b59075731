import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

export const WEB_APP_DIRECTORY = resolve("dev/app/dist");

/** Builds the app for the browser. It is also Playwright's global setup, which must be a default export. */
export default function exportWebApp(): void {
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--platform",
      "web",
      "--no-minify",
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
