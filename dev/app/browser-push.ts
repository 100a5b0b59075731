import type { PushService } from "@doorstep/mobile/platform/push-service";

const TOKEN_KEY = "doorstep.pushToken";

/** Permission counts as granted unless this key is set. */
const PERMISSION_PENDING_KEY = "doorstep.pushPermissionPending";

/** A path under this key simulates a launch by a tapped push. */
const TAPPED_PATH_KEY = "doorstep.tappedPushPath";

/** This event on `window` has the running app read that key again. */
const TAP_EVENT = "doorstep.pushTap";

/** Registers a fake token, so that the server's pushes to this browser appear in the push outbox. */
export const browserPush: PushService = {
  getPermission: () =>
    Promise.resolve(
      localStorage.getItem(PERMISSION_PENDING_KEY) ? "requestable" : "granted",
    ),

  requestPermission() {
    localStorage.removeItem(PERMISSION_PENDING_KEY);

    return Promise.resolve();
  },

  watchDevice(listener) {
    const token =
      localStorage.getItem(TOKEN_KEY) ??
      `browser-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(TOKEN_KEY, token);
    listener({ platform: "android", token });

    return () => undefined;
  },

  watchTaps(listener) {
    function reportTap(): void {
      const path = localStorage.getItem(TAPPED_PATH_KEY);
      localStorage.removeItem(TAPPED_PATH_KEY);
      if (path) listener(path);
    }

    reportTap();
    window.addEventListener(TAP_EVENT, reportTap);

    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },

  showBannersExcept: () => () => undefined,

  unregisterDevice: () => localStorage.removeItem(TOKEN_KEY),
};
