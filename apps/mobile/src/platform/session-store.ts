import type { Session } from "@doorstep/contract/accounts";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SecureStorage } from "./services";

interface SessionState {
  session: Session | null;
  /** The user whose session the server ended. Their unsent messages are kept until someone signs in. */
  expiredUserId: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore(
    persist((): SessionState => ({ session: null, expiredUserId: null }), {
      name: "doorstep.session",
      storage: createJSONStorage(() => secureStorage),
    }),
  );
}

/** Returns the app to Sign in, unless `rejectedToken` belongs to an earlier session. */
export function expireSession(
  sessionStore: SessionStore,
  rejectedToken: string,
): void {
  const { session } = sessionStore.getState();
  if (session?.token === rejectedToken)
    sessionStore.setState({ session: null, expiredUserId: session.userId });
}
