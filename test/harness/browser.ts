import { test as base, expect } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import serveDirectory from "sirv";
import { WEB_APP_DIRECTORY } from "../../dev/export-web-app";
import { ContextPool } from "./context-pool";

export { expect };

/** Chromium itself logs each 4xx response and each dropped connection, which many tests provoke. */
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to .* failed/;

function buildStorageItems(apiUrl, account) {
  const items = { "doorstep.apiUrl": apiUrl };
  if (account) {
    const state = {
      session: { token: account.token, userId: account.id },
      expiredUserId: null,
    };
    items["doorstep.session"] = JSON.stringify({ state, version: 0 });
  }

  return items;
}

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const server = createServer(
        serveDirectory(WEB_APP_DIRECTORY, { single: true, maxAge: 3600 }),
      ).listen(0, "127.0.0.1");
      await once(server, "listening");
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: "worker" },
  ],

  workerSystem: [
    async ({ appUrl }, provide) => {
      // Imported here, so that the process that only lists the tests does not load the server.
      const { TestSystem } = await import("./test-system");
      const system = new TestSystem();
      await system.start({ corsOrigins: [appUrl] });
      await provide(system);
      await system.stop();
    },
    { scope: "worker" },
  ],

  contextPool: [
    ({ browser, appUrl }, provide) => provide(new ContextPool(browser, appUrl)),
    { scope: "worker" },
  ],

  async system({ workerSystem }, provide) {
    await provide(workerSystem);
    await workerSystem.reset();
  },

  /**
   * `openApp(account, path, contextOptions)` opens the app on a device of its own and returns the page.
   * With a null `account` it starts signed out. Any console error fails the test.
   * A test that installs a clock passes `contextOptions`, even if empty, so that no later test gets its context.
   */
  async openApp({ contextPool, system }, provide) {
    const contexts = [];
    const consoleErrors = [];

    await provide(async (account, path = "/", contextOptions) => {
      const context = await contextPool.acquireContext(
        buildStorageItems(system.url, account),
        contextOptions,
      );
      contexts.push(context);

      const page = await context.newPage();
      page.on("pageerror", (error) => consoleErrors.push(error.stack));
      page.on("console", (message) => {
        if (
          message.type() === "error" &&
          !NETWORK_LOG_PATTERN.test(message.text())
        )
          consoleErrors.push(message.text());
      });
      await page.goto(path);

      return page;
    });

    await Promise.all(
      contexts.map((context) => contextPool.releaseContext(context)),
    );
    expect(consoleErrors).toEqual([]);
  },
});

/** A string `name` must match exactly. */
export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Screens beneath the current one stay in the document, so hidden text is excluded. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
