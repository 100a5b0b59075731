import {
  ANDROID_CHANNEL_ID,
  pushDataSchema,
} from "@doorstep/contract/notifications";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "es-toolkit/function";
import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { PushPermission, PushService } from "../push-service";

const LAUNCH_PUSH_IDS_KEY = "launchPushIds";
const MAX_LAUNCH_PUSH_ID_COUNT = 50;

function readPath({ request }: Notifications.Notification): string | undefined {
  return pushDataSchema.safeParse(request.content.data).data?.path;
}

/**
 * Records that a push launched the app, and returns false if it has done so before.
 * Android delivers the launch intent again whenever it recreates the activity, such as after process death.
 */
async function recordLaunchPush({
  request,
  date,
}: Notifications.Notification): Promise<boolean> {
  // A push that replaces an earlier one has the same identifier.
  const id = `${request.identifier}:${date}`;
  const storedIds = await AsyncStorage.getItem(LAUNCH_PUSH_IDS_KEY);
  const ids = JSON.parse(storedIds ?? "[]") as string[];
  if (ids.includes(id)) return false;

  await AsyncStorage.setItem(
    LAUNCH_PUSH_IDS_KEY,
    JSON.stringify([id, ...ids].slice(0, MAX_LAUNCH_PUSH_ID_COUNT)),
  );

  return true;
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";

  return canAskAgain ? "requestable" : "blocked";
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;

  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Offers, jobs and messages",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePush: PushService = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === "blocked") return Linking.openSettings();

    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  watchDevice(listener) {
    // Expo Go cannot receive this app's pushes, and its token functions throw on Android.
    if (isRunningInExpoGo()) return noop;

    const subscription = Notifications.addPushTokenListener(({ data }) =>
      listener({
        platform: Platform.OS === "ios" ? "ios" : "android",
        token: String(data),
      }),
    );

    // The fetched token is also emitted to the listener above.
    createAndroidChannel()
      .then(Notifications.getDevicePushTokenAsync)
      .catch((error: unknown) => console.warn("Push token unavailable", error));

    return () => subscription.remove();
  },

  watchTaps(listener) {
    function handleResponse(
      response: Notifications.NotificationResponse,
    ): void {
      // Otherwise the next subscriber would open the same screen again.
      Notifications.clearLastNotificationResponse();

      const path = readPath(response.notification);
      if (path) listener(path);
    }

    async function handleLaunchResponse(
      response: Notifications.NotificationResponse,
    ): Promise<void> {
      // A storage failure must not drop a real tap.
      const isFirstLaunch = await recordLaunchPush(response.notification).catch(
        () => true,
      );
      if (isFirstLaunch) handleResponse(response);
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void handleLaunchResponse(launchResponse);

    return () => subscription.remove();
  },

  showBannersExcept(path) {
    Notifications.setNotificationHandler({
      handleNotification(notification) {
        const isShown = readPath(notification) !== path;

        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });

    return () => Notifications.setNotificationHandler(null);
  },

  unregisterDevice() {
    // Android cannot delete its token offline. The session's revocation then ends the pushes.
    void Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
