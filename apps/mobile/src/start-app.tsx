import { focusManager, onlineManager } from "@tanstack/react-query";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppState } from "react-native";
import { MonitorContext, type Monitor } from "./platform/monitor";
import { RuntimeContext, createRuntime } from "./platform/runtime";
import type { Services } from "./platform/services";

/** Registers the app with the services that the entry point chose. */
export function startApp(
  services: Services,
  monitor: Monitor | null = null,
): void {
  const runtime = createRuntime(services);

  void preventAutoHideAsync();
  onlineManager.setEventListener(services.watchConnectivity);
  AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );

  registerRootComponent(function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <MonitorContext value={monitor}>
          <ExpoRoot context={require.context("./app")} />
        </MonitorContext>
      </RuntimeContext>
    );
  });
}
