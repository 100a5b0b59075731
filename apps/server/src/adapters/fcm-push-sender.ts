import { ANDROID_CHANNEL_ID } from "@doorstep/contract/notifications";
import { z } from "zod";
import type { PushMessage, PushSender } from "../ports/push-sender";
import {
  createAccessTokenSource,
  type ServiceAccount,
} from "./google-access-token";

export interface FcmSettings extends ServiceAccount {
  /** https://fcm.googleapis.com */
  url: string;
  projectId: string;
}

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const REQUEST_TIMEOUT_MS = 10_000;

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).optional(),
  }),
});

function readErrorCode(responseBody: unknown): string {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  const fcmError = error?.details?.find((detail) => detail.errorCode);

  return fcmError?.errorCode ?? error?.status ?? "no error code";
}

/**
 * expo-notifications shows a message in the foreground only if it has `notification`,
 * and reads the content of a tapped one from these keys of `data`.
 */
function buildMessage({ deviceToken, title, body, data }: PushMessage): object {
  return {
    token: deviceToken,
    notification: { title, body },
    data: { title, message: body, body: JSON.stringify(data) },
    android: {
      priority: "HIGH",
      notification: { channel_id: ANDROID_CHANNEL_ID },
    },
  };
}

/** Sends to Android devices through FCM's HTTP v1 API. */
export function createFcmPushSender(settings: FcmSettings): PushSender {
  const getAccessToken = createAccessTokenSource(settings, MESSAGING_SCOPE);
  const sendUrl = new URL(
    `/v1/projects/${settings.projectId}/messages:send`,
    settings.url,
  );

  return {
    async sendPush(message) {
      const response = await fetch(sendUrl, {
        method: "POST",
        headers: {
          authorization: `Bearer ${await getAccessToken()}`,
          "content-type": "application/json",
        },
        body: JSON.stringify({ message: buildMessage(message) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });

      // A gateway error is an HTML page.
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) return "sent";

      const errorCode = readErrorCode(responseBody);
      if (errorCode === "UNREGISTERED") return "unregistered";

      throw new Error(
        `FCM request failed with status ${response.status}: ${errorCode}`,
      );
    },
  };
}
