/** Runs the real Sentry SDK. The collector replaces its native module, which uploads the envelopes on a phone. */
import { ApiError } from "@doorstep/contract/api-error";
import { NativeModules } from "react-native";

const PERSONAL_VALUES = [
  "maya@example.com",
  "Maya",
  "14 Alder Street",
  "The key is under the mat",
  "code=004271",
  "eyJhbGciOiJIUzI1NiJ9",
];
const PERSONAL_TEXT = PERSONAL_VALUES.join(" ");

NativeModules.RNSentry = {
  initNativeSdk: jest.fn(async () => true),
  fetchNativeRelease: async () => ({
    id: "com.doorstep.pro",
    version: "1.0.0",
    build: "1",
  }),
  fetchNativeDeviceContexts: async () => ({
    user: { email: "maya@example.com" },
    contexts: { device: { name: "Maya's phone", model: "Pixel 9" } },
    breadcrumbs: [{ category: "http", data: { url: PERSONAL_TEXT } }],
  }),
  fetchNativeSdkInfo: async () => null,
  fetchNativeAppStart: async () => null,
  fetchNativeFrames: async () => null,
  fetchModules: async () => null,
  popTimeToDisplayFor: async () => null,
  enableNativeFramesTracking() {},
  addBreadcrumb() {},
  setContext() {},
  setTag() {},
};

// On import, the SDK looks up its native module and starts an interval that would keep Jest running.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ["performance"] });
const Sentry = jest.requireActual("@sentry/react-native");
const { startSentryMonitor } = jest.requireActual(
  "@doorstep/mobile/platform/device/sentry-monitor",
);

let monitor;

/** Resolves to the next envelope that the collector receives. */
function collectEnvelope() {
  return new Promise((resolve) => {
    NativeModules.RNSentry.captureEnvelope = async (base64) =>
      resolve(atob(base64));
  });
}

function findPersonalValues(envelope) {
  return PERSONAL_VALUES.filter((value) => envelope.includes(value));
}

beforeAll(() => {
  // A release build, in which the SDK does not ask Metro to symbolicate.
  globalThis.__DEV__ = false;
  monitor = startSentryMonitor("http://key@127.0.0.1/1");
});

test("an error arrives with its type and without personal data", async () => {
  Sentry.addBreadcrumb({ category: "console", message: PERSONAL_TEXT });

  monitor.reportError(
    new TypeError(PERSONAL_TEXT, { cause: new Error(PERSONAL_TEXT) }),
  );
  const envelope = await collectEnvelope();

  expect(envelope).toContain('"type":"TypeError"');
  expect(envelope).toContain('"lineno":');
  expect(envelope).toContain('"model":"Pixel 9"');
  expect(findPersonalValues(envelope)).toEqual([]);
});

test("a trace arrives with its route and without personal data", async () => {
  const url = `/v1/contacts?search=${PERSONAL_TEXT}`;
  Sentry.getClient().getOptions().tracesSampleRate = 1;

  Sentry.startSpan(
    {
      name: "jobs/[id]",
      op: "navigation",
      attributes: { url },
      parentSpan: null,
    },
    () =>
      Sentry.startInactiveSpan({
        name: `GET ${url}`,
        op: "http.client",
        attributes: { url },
      }).end(),
  );
  const envelope = await collectEnvelope();

  expect(envelope).toContain('"transaction":"jobs/[id]"');
  expect(envelope).toContain('"op":"http.client"');
  expect(findPersonalValues(envelope)).toEqual([]);
});

test("an ApiError is not reported", async () => {
  monitor.reportError(new ApiError("offline"));
  monitor.reportError(new RangeError("Unexpected"));

  expect(await collectEnvelope()).toContain('"type":"RangeError"');
});

test("native crash reports keep no breadcrumbs", () => {
  expect(NativeModules.RNSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0 }),
  );
});
