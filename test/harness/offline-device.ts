import { test as base, expect } from "./browser";
import { startNetworkProxy } from "./network-proxy";

function createDevice(page, proxy) {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  let isOffline = false;

  return {
    page,
    proxy,
    readStorage,

    async goOffline() {
      isOffline = true;
      proxy.cutConnections();
      await page.context().setOffline(true);
    },

    async goOnline() {
      isOffline = false;
      proxy.allowConnections();
      await page.context().setOffline(false);
    },

    /** Starts the app cold. Offline mode is lifted while the app's own files load; the proxy stays cut. */
    async restartApp(path = page.url()) {
      await page.context().setOffline(false);
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
      await page.context().setOffline(isOffline);
    },

    /** The cache is saved with a delay, so a test waits for it before a restart. */
    async waitUntilStored(text) {
      await expect
        .poll(
          async () => (await readStorage()).includes(text),
          `${text} is stored`,
        )
        .toBe(true);
    },
  };
}

export const test = base.extend({
  /** Like `openApp`, for a device whose network can be cut. It reaches the server only through its own proxy. */
  async openDevice({ system, openApp }, provide) {
    const proxies = [];

    await provide(async (account, path = "/", contextOptions) => {
      const proxy = await startNetworkProxy(system.url);
      proxies.push(proxy);

      // A static file gives access to the origin's storage without starting the app.
      const page = await openApp(account, "/metadata.json", contextOptions);
      await page.evaluate(
        (apiUrl) => localStorage.setItem("doorstep.apiUrl", apiUrl),
        proxy.url,
      );
      await page.goto(path);

      return createDevice(page, proxy);
    });

    for (const proxy of proxies) proxy.stop();
  },
});
