import { createStore } from "zustand";
import { createHttpClient } from "./http-client";
import { isPermanentError } from "./query-client";
import type { Services } from "./services";
import type { SessionStore } from "./session-store";

const PENDING_TOKEN_KEY = "doorstep.pendingRevocation";
const RETRY_INTERVAL_MS = 3000;

/** Resolves to false when the request must be repeated. */
function requestRevocation(apiUrl: string, token: string): Promise<boolean> {
  // The app's own store may hold another user's session by now.
  const sessionStore: SessionStore = createStore<
    ReturnType<SessionStore["getState"]>
  >(() => ({ session: { token, userId: "" }, expiredUserId: null }));

  return createHttpClient(apiUrl, sessionStore)
    .POST("/v1/auth/sign-out")
    .then(() => true, isPermanentError);
}

/**
 * Has the server drop the session of `token`, and with it this device's push token.
 * Resolves after the first attempt. A failed attempt is repeated in the background until one succeeds.
 */
export async function revokeSession(
  services: Services,
  token: string,
): Promise<void> {
  const { apiUrl, secureStorage } = services;
  const isStored = (): boolean =>
    secureStorage.getItem(PENDING_TOKEN_KEY) === token;

  if (!isStored()) secureStorage.setItem(PENDING_TOKEN_KEY, token);

  if (!(await requestRevocation(apiUrl, token)))
    setTimeout(() => void revokeSession(services, token), RETRY_INTERVAL_MS);
  else if (isStored()) secureStorage.removeItem(PENDING_TOKEN_KEY);
}

/** Continues a revocation that was still pending when the app was closed. */
export function resumeSessionRevocation(services: Services): void {
  const token = services.secureStorage.getItem(PENDING_TOKEN_KEY);
  if (token) void revokeSession(services, token);
}
