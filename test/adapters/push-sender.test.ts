import { truncateNotificationText } from "@doorstep/domain/notification-text";
import { MINUTE_MS } from "@doorstep/domain/time";
import { createPushSender } from "@doorstep/server/adapters/push-sender";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { startApnsServer } from "../harness/apns-server";
import { buildFcmError, startFcmServer } from "../harness/fcm-server";

const CONTENT = {
  accountKind: "user",
  title: "New job offer",
  body: "Leaking sink trap · $150–$200",
  data: { kind: "offer", path: "/offers/1" },
};
const IOS_MESSAGE = {
  ...CONTENT,
  platform: "ios",
  deviceToken: "ab12".repeat(16),
};
const ANDROID_MESSAGE = {
  ...CONTENT,
  platform: "android",
  deviceToken: "c1:APA91b-x_y",
};

let apns, fcm, sender;

beforeEach(async () => {
  apns = await startApnsServer();
  fcm = await startFcmServer();
  sender = createPushSender({ apns: apns.settings, fcm: fcm.settings });
});

afterEach(async () => {
  vi.useRealTimers();
  await sender.close();
  apns.stop();
  fcm.stop();
});

async function sendAtMinutes(message, minuteOffsets) {
  const startMs = Date.now();
  for (const minuteOffset of minuteOffsets) {
    vi.setSystemTime(startMs + minuteOffset * MINUTE_MS);
    await sender.sendPush(message);
  }
}

describe("APNs", () => {
  test("the payload has the alert, and the data where expo-notifications reads it", async () => {
    expect(await sender.sendPush(IOS_MESSAGE)).toBe("sent");

    expect(apns.requests[0].url).toBe(`/3/device/${IOS_MESSAGE.deviceToken}`);
    expect(apns.requests[0].payload).toEqual({
      aps: {
        alert: { title: CONTENT.title, body: CONTENT.body },
        sound: "default",
      },
      body: CONTENT.data,
    });
  });

  test.each([
    ["user", "com.example.doorstep"],
    ["client", "com.example.doorstep.home"],
  ])("a push to a %s has the topic %s", async (accountKind, topic) => {
    await sender.sendPush({ ...IOS_MESSAGE, accountKind });

    expect(apns.requests[0].headers["apns-topic"]).toBe(topic);
  });

  test("status 410 reports the token as unregistered", async () => {
    apns.forcedError = [410, "Unregistered"];

    expect(await sender.sendPush(IOS_MESSAGE)).toBe("unregistered");
  });

  test("BadDeviceToken is a failure and not an unregistered token", async () => {
    apns.forcedError = [400, "BadDeviceToken"];

    await expect(sender.sendPush(IOS_MESSAGE)).rejects.toThrow(
      "BadDeviceToken",
    );
  });

  test("a server error is not retried", async () => {
    apns.forcedError = [503, "ServiceUnavailable"];

    await expect(sender.sendPush(IOS_MESSAGE)).rejects.toThrow(
      "ServiceUnavailable",
    );
    expect(apns.requests).toHaveLength(1);
  });

  test("the signing token is kept for 20 minutes and renewed within 60", async () => {
    await sendAtMinutes(IOS_MESSAGE, [0, 20, 59]);

    const [first, second, third] = apns.requests.map(
      ({ headers }) => headers.authorization,
    );
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });
});

describe("FCM", () => {
  test("the message has the notification, and the data where expo-notifications reads it", async () => {
    expect(await sender.sendPush(ANDROID_MESSAGE)).toBe("sent");

    expect(fcm.messages).toEqual([
      {
        token: ANDROID_MESSAGE.deviceToken,
        notification: { title: CONTENT.title, body: CONTENT.body },
        data: {
          title: CONTENT.title,
          message: CONTENT.body,
          body: '{"kind":"offer","path":"/offers/1"}',
        },
        android: { priority: "HIGH", notification: { channel_id: "default" } },
      },
    ]);
  });

  test("UNREGISTERED reports the token as unregistered", async () => {
    fcm.forcedSendError = buildFcmError(404, "NOT_FOUND", "UNREGISTERED");

    expect(await sender.sendPush(ANDROID_MESSAGE)).toBe("unregistered");
  });

  test("a 404 for a wrong project is a failure and not an unregistered token", async () => {
    fcm.forcedSendError = buildFcmError(404, "NOT_FOUND");

    await expect(sender.sendPush(ANDROID_MESSAGE)).rejects.toThrow("NOT_FOUND");
  });

  test("a gateway error is not retried", async () => {
    fcm.forcedSendError = [502, "<html>Bad gateway</html>"];

    await expect(sender.sendPush(ANDROID_MESSAGE)).rejects.toThrow(
      "status 502",
    );
    expect(fcm.messages).toHaveLength(1);
  });

  test("concurrent messages share one access token", async () => {
    await Promise.all([1, 2, 3].map(() => sender.sendPush(ANDROID_MESSAGE)));

    expect(fcm.accessTokens).toHaveLength(1);
  });

  test("the access token is renewed shortly before it expires", async () => {
    await sendAtMinutes(ANDROID_MESSAGE, [0, 50, 58]);

    expect(fcm.accessTokens).toHaveLength(2);
  });

  test("a failed token request does not affect the next message", async () => {
    fcm.forcedTokenError = [503, "Unavailable"];
    await expect(sender.sendPush(ANDROID_MESSAGE)).rejects.toThrow(
      "status 503",
    );
    fcm.forcedTokenError = null;

    expect(await sender.sendPush(ANDROID_MESSAGE)).toBe("sent");
  });
});

test.each([IOS_MESSAGE, ANDROID_MESSAGE])(
  "the longest notification fits the payload limit on $platform",
  async (message) => {
    const longText = "水".repeat(4000);
    const text = truncateNotificationText({ title: longText, body: longText });

    expect(await sender.sendPush({ ...message, ...text })).toBe("sent");
  },
);

test("a platform without settings rejects while the other one sends", async () => {
  const androidSender = createPushSender({ apns: null, fcm: fcm.settings });

  await expect(androidSender.sendPush(IOS_MESSAGE)).rejects.toThrow(
    "not configured for platform ios",
  );
  expect(await androidSender.sendPush(ANDROID_MESSAGE)).toBe("sent");
});
