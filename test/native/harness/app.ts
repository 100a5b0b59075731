import { createDeviceServices } from "@doorstep/mobile/platform/device/services";
import { startApp } from "@doorstep/mobile/start-app";
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { keychain, resetDevice, setAppState } from "./device";

const WAIT_TIMEOUT_MS = 20_000;

globalThis.createRequireContext = (directory) =>
  getMockContext(`apps/mobile/src/${directory}`);

/** Returns a function that cancels every pending timeout, as the end of the app's process would. */
function trackTimeouts() {
  const { setTimeout } = globalThis;
  const timers = [];
  globalThis.setTimeout = (...args) => {
    timers.push(setTimeout(...args));

    return timers.at(-1);
  };

  return () => timers.splice(0).forEach(clearTimeout);
}

/** Gives each test of the file an empty server and a new device. Any console error or warning fails the test. */
export function setUpApp() {
  const system = new backend.TestSystem();
  const clearTimeouts = trackTimeouts();
  const consoleSpies = ["error", "warn"].map((level) =>
    jest.spyOn(console, level),
  );
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

  beforeAll(() => system.start());
  afterAll(() => system.stop());

  beforeEach(async () => {
    // Responses and socket frames arrive at any time, so React must not expect them inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await resetDevice();
  });

  afterEach(async () => {
    cleanup();
    await system.reset();
    clearTimeouts();
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  return system;
}

/** Starts the app as its entry point does. Without an `account` it starts signed out. */
export function launchApp(system, account) {
  if (account) {
    const state = { session: { token: account.token, userId: account.id } };
    keychain.set("doorstep.session", JSON.stringify({ state, version: 0 }));
  }

  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  startApp(createDeviceServices(system.url));
  const [, getRootComponent] = registerComponent.mock.lastCall;

  render(createElement(getRootComponent()));
  setAppState("active");
}

/** Launches the app for an onboarded `account`, and opens `path` on top of Jobs. */
export async function openScreen(system, account, path) {
  launchApp(system, account);
  await findHeading("Jobs");
  act(() => router.navigate(path));
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

/** Waits until the control exists and is enabled. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
