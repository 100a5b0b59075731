import type { DevicePlatform } from "@doorstep/contract/notifications";

export interface PushMessage {
  platform: DevicePlatform;
  /** Users and clients have different apps. */
  accountKind: "user" | "client";
  deviceToken: string;
  title: string;
  body: string;
  /** Delivered to the app when the notification is tapped. */
  data: Record<string, string>;
}

export type PushOutcome = "sent" | "unregistered";

export interface PushSender {
  /** Resolves to `unregistered` when `deviceToken` is no longer valid, and rejects on any other failure. */
  sendPush(message: PushMessage): Promise<PushOutcome>;
}
