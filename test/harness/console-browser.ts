import { test as base } from "./browser";
import { startTestConsole } from "./test-console";

export const test = base.extend({
  /** The homeowner console, signed out, in a browser context of its own. */
  async consolePage({ system, openApp }, provide) {
    const homeownerConsole = await startTestConsole(system);
    await provide(await openApp(null, homeownerConsole.url));
    await homeownerConsole.stop();
  },
});
