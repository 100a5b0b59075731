import {
  createApnsPushSender,
  type ApnsSettings,
  type ClosablePushSender,
} from "./apns-push-sender";
import { createFcmPushSender, type FcmSettings } from "./fcm-push-sender";

/** Routes each message by its platform. Sending to a platform without settings rejects, and so is logged. */
export function createPushSender({
  apns,
  fcm,
}: {
  apns: ApnsSettings | null;
  fcm: FcmSettings | null;
}): ClosablePushSender {
  const senders = {
    ios: apns && createApnsPushSender(apns),
    android: fcm && createFcmPushSender(fcm),
  };

  return {
    async sendPush(message) {
      const sender = senders[message.platform];
      if (!sender)
        throw new Error(
          `Push is not configured for platform ${message.platform}`,
        );

      return sender.sendPush(message);
    },
    async close() {
      await senders.ios?.close();
    },
  };
}
