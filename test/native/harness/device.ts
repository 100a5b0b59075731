/** What the operating system holds and does. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { AppState, DeviceEventEmitter, NativeModules } from "react-native";

export const PERMISSIONS = {
  granted: { granted: true, canAskAgain: true },
  undetermined: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

export const PUSH_TOKEN = "device-push-token";

export const keychain = new Map();

const APP_STATE_EVENT = "appStateChange";

export async function resetDevice() {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();

  SecureStore.getItem.mockImplementation((key) => keychain.get(key) ?? null);
  SecureStore.setItem.mockImplementation((key, value) => {
    keychain.set(key, value);
  });
  SecureStore.deleteItemAsync.mockImplementation(async (key) => {
    keychain.delete(key);
  });

  DeviceEventEmitter.removeAllListeners(APP_STATE_EVENT);
  AppState.addEventListener.mockImplementation((_type, listener) =>
    DeviceEventEmitter.addListener(APP_STATE_EVENT, listener),
  );

  Notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
  Notifications.getDevicePushTokenAsync.mockImplementation(async () => {
    const [listener] = Notifications.addPushTokenListener.mock.lastCall;
    listener({ data: PUSH_TOKEN });
  });
}

export function setAppState(state) {
  act(() => DeviceEventEmitter.emit(APP_STATE_EVENT, state));
}

/** Returns what expo-notifications reports for a tap on a push that leads to `path`. */
export function buildPushResponse(path) {
  const request = {
    identifier: crypto.randomUUID(),
    content: { data: { path } },
  };

  return { notification: { date: Date.now(), request } };
}

export function tapPush(path) {
  const [listener] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => listener(buildPushResponse(path)));
}

/** Keeps every request but a GET pending. Returns a function that fails those requests and undoes that. */
export function stallWrites() {
  const { fetch } = globalThis;
  const rejectFunctions = [];
  globalThis.fetch = (request, options) =>
    request.method === "GET"
      ? fetch(request, options)
      : new Promise((_resolve, reject) => rejectFunctions.push(reject));

  return () => {
    globalThis.fetch = fetch;
    rejectFunctions.forEach((reject) => reject(new Error("Connection lost")));
  };
}

/** Keeps every new socket connecting. Returns the spy, whose `mockRestore` undoes that. */
export function stallSockets() {
  return jest
    .spyOn(NativeModules.WebSocketModule, "connect")
    .mockImplementation();
}
