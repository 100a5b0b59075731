import { QUERY_CACHE_KEY, createAccountStorage } from "./account-storage";
import type { FileService } from "./services";
import type { SessionStore } from "./session-store";

/** When the server ends a session, as it does on removal from a team, only the user's unsent messages stay on the device. */
export function wipeCachesOnExpiry(
  sessionStore: SessionStore,
  files: FileService,
): void {
  sessionStore.subscribe(({ expiredUserId }) => {
    if (expiredUserId === null) return;

    void createAccountStorage(sessionStore, expiredUserId).removeItem(
      QUERY_CACHE_KEY,
    );
    void files.clearCache();
  });
}
