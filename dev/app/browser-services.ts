import type { Services } from "@doorstep/mobile/platform/services";
import { readApiUrl } from "@doorstep/mobile/platform/settings";
import { browserFiles } from "./browser-files";
import { browserPush } from "./browser-push";

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  const reportState = (): void => listener(navigator.onLine);

  window.addEventListener("online", reportState, {
    signal: subscription.signal,
  });
  window.addEventListener("offline", reportState, {
    signal: subscription.signal,
  });
  reportState();

  return () => subscription.abort();
}

/** Browser replacements for the phone's services. */
export function createBrowserServices(): Services {
  return {
    // Browser tests share one build, and point it at their own server through this key.
    apiUrl: localStorage.getItem("doorstep.apiUrl") ?? readApiUrl(),
    secureStorage: localStorage,
    files: browserFiles,
    push: browserPush,
    shareLink(url) {
      window.open(url, "_blank", "noopener");

      return Promise.resolve();
    },
    watchConnectivity,
  };
}
