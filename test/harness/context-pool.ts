/**
 * Reuses browser contexts between tests. Each keeps one page open on the app's origin,
 * which keeps its renderer process alive, and with it the app's compiled code.
 */
export class ContextPool {
  #idleContexts = [];
  #reusableContexts = new WeakSet();

  constructor(browser, appUrl) {
    this.browser = browser;
    this.appUrl = appUrl;
  }

  async #createContext(contextOptions) {
    const context = await this.browser.newContext({
      baseURL: this.appUrl,
      ...contextOptions,
    });
    if (!contextOptions) this.#reusableContexts.add(context);

    // A static file gives access to the origin's storage without starting the app.
    const storagePage = await context.newPage();
    await storagePage.goto("/metadata.json");

    return context;
  }

  /** Returns a context whose storage holds only `storageItems`. With `contextOptions`, it is new and is not reused. */
  async acquireContext(storageItems, contextOptions) {
    const idleContext = contextOptions ? undefined : this.#idleContexts.pop();
    const context = idleContext ?? (await this.#createContext(contextOptions));

    const [storagePage] = context.pages();
    await storagePage.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, storageItems);

    return context;
  }

  async releaseContext(context) {
    if (!this.#reusableContexts.has(context)) return context.close();

    const [, ...testPages] = context.pages();
    await Promise.all(testPages.map((page) => page.close()));
    await context.setOffline(false);
    this.#idleContexts.push(context);
  }
}
