import { usePathname } from "expo-router";
import { noop } from "es-toolkit/function";
import { useEffect, type ReactNode } from "react";
import { useIsConnected } from "../../platform/connection";
import { openPath } from "../../platform/navigation";
import { useRuntime } from "../../platform/runtime";
import { useMarkPathRead } from "./unread-notifications";
import { usePushPermission } from "./use-push-permission";

/** Registers on each launch and each reconnection, which also repeats a registration that failed. */
function useDeviceRegistration(): void {
  const { http, services } = useRuntime();
  const { permission } = usePushPermission();
  const isConnected = useIsConnected();

  useEffect(() => {
    if (permission !== "granted" || !isConnected) return;

    return services.push.watchDevice((device) => {
      http.PUT("/v1/device", { body: device }).catch(noop);
    });
  }, [http, services, permission, isConnected]);
}

/** Connects the signed-in app to the phone's pushes. It renders nothing. */
export function PushListener(): ReactNode {
  const { push } = useRuntime().services;
  const currentPath = usePathname();

  useDeviceRegistration();
  useMarkPathRead(currentPath);
  useEffect(() => push.showBannersExcept(currentPath), [push, currentPath]);
  useEffect(() => push.watchTaps(openPath), [push]);

  return null;
}
