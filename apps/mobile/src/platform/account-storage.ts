import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SessionStore } from "./session-store";

const KEY_PREFIX = "account:";

export const QUERY_CACHE_KEY = "queries";

export interface AccountStorage {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

/** Device storage for one user's data. It ignores writes that arrive after that user has signed out. */
export function createAccountStorage(
  sessionStore: SessionStore,
  userId: string | undefined,
): AccountStorage {
  const getKey = (name: string): string =>
    `${KEY_PREFIX}${userId ?? "anonymous"}:${name}`;

  return {
    getItem: (name) => AsyncStorage.getItem(getKey(name)),
    removeItem: (name) => AsyncStorage.removeItem(getKey(name)),
    async setItem(name, value) {
      if (userId && sessionStore.getState().session?.userId === userId)
        await AsyncStorage.setItem(getKey(name), value);
    },
  };
}

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();

  await Promise.all(
    keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => AsyncStorage.removeItem(key)),
  );
}
