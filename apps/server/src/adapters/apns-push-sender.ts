import apn from "@parse/node-apn";
import type { PushMessage, PushSender } from "../ports/push-sender";

export interface ApnsSettings {
  /** https://api.push.apple.com, or https://api.sandbox.push.apple.com for development builds. */
  url: string;
  /** The PEM text of the .p8 signing key. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** The bundle id of the clients' app. Without it, a push to a client rejects. */
  clientBundleId?: string;
  /** A PEM certificate to trust in place of Node's root certificates. */
  caCertificate?: string;
}

export interface ClosablePushSender extends PushSender {
  /** Closes open connections, which would keep the process running. */
  close(): Promise<void>;
}

const HTTPS_PORT = 443;

/** BadDeviceToken (400) does not count: a wrong `url` setting causes it for every valid token. */
const UNREGISTERED_STATUS = 410;

function buildNotification(
  { title, body, data }: PushMessage,
  bundleId: string,
): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: "alert",
    alert: { title, body },
    sound: "default",
    // expo-notifications passes only the top-level `body` object to the app.
    payload: { body: data },
  });
}

/** Sends to iOS devices over one HTTP/2 connection. The library renews the signing token every 55 minutes. */
export function createApnsPushSender(
  settings: ApnsSettings,
): ClosablePushSender {
  const { url, privateKey, keyId, teamId, caCertificate } = settings;
  const bundleIds = {
    user: settings.bundleId,
    client: settings.clientBundleId,
  };
  const { hostname, port } = new URL(url);
  const provider = new apn.Provider({
    address: hostname,
    port: port ? Number(port) : HTTPS_PORT,
    token: { key: Buffer.from(privateKey), keyId, teamId },
    connectionRetryLimit: 0,
    ...(caCertificate && { ca: [caCertificate] }),
  });

  return {
    async sendPush(message) {
      const bundleId = bundleIds[message.accountKind];
      if (!bundleId)
        throw new Error(
          `APNs has no bundle id for accountKind ${message.accountKind}`,
        );

      const { failed } = await provider.send(
        buildNotification(message, bundleId),
        message.deviceToken,
      );
      const [failure] = failed;
      if (!failure) return "sent";
      if (failure.status === UNREGISTERED_STATUS) return "unregistered";

      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`APNs request failed: ${reason ?? "no reason given"}`);
    },
    close: () => provider.shutdown(),
  };
}
