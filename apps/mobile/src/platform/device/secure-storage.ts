import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItem,
} from "expo-secure-store";
import type { SecureStorage } from "../services";

/** iOS can start the app while the phone is locked. A session must not move to another phone with a backup. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem(key) {
    try {
      return getItem(key, OPTIONS);
    } catch {
      // The keychain is locked until the first unlock, and Android's keystore can lose its key.
      return null;
    }
  },
  setItem: (key, value) => setItem(key, value, OPTIONS),
  removeItem: (key) => void deleteItemAsync(key, OPTIONS),
};
