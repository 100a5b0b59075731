import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/chromium";

const DISABLED_FEATURES = [
  // Each browser context would load two hidden pages for its address bar.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Each browser context would start a renderer process that it never uses.
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's own, so it repeats the entries that matter here.
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export default defineConfig({
  testDir: "test",
  testMatch: "**/*.spec.ts",
  globalSetup: "./dev/export-web-app.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        // The pages of a pooled context then share one process.
        "--process-per-site",
        // A page lives too briefly to repay optimizing compilation.
        "--js-flags=--no-turbofan --no-maglev",
        `--disable-features=${DISABLED_FEATURES}`,
      ],
    },
    screenshot: "only-on-failure",
  },
});
