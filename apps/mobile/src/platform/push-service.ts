import type { Device } from "@doorstep/contract/notifications";

/** `requestable`: the system prompt can be shown. `blocked`: only the system's settings can grant it. */
export type PushPermission = "granted" | "requestable" | "blocked";

/** A method that returns a function stays in effect until that function is called. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, or opens the system's settings when permission is blocked. */
  requestPermission(): Promise<void>;
  /** Calls `listener` with the device's token, and again whenever the token changes. */
  watchDevice(listener: (device: Device) => void): () => void;
  /** Calls `listener` with the path of each tapped push, including the one that launched the app. */
  watchTaps(listener: (path: string) => void): () => void;
  /** Shows pushes that arrive in the foreground, except those that lead to `path`. */
  showBannersExcept(path: string): () => void;
  /** Removes delivered pushes, and invalidates the device's token where that is possible. */
  unregisterDevice(): void;
}
