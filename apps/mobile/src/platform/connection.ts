import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { create } from "zustand";

const useServerState = create(() => ({
  isResponsive: true,
  isSocketLost: false,
}));

export function reportServerResponsive(isResponsive: boolean): void {
  useServerState.setState({ isResponsive });
}

export function isServerResponsive(): boolean {
  return useServerState.getState().isResponsive;
}

export function reportSocketLost(isSocketLost: boolean): void {
  useServerState.setState({ isSocketLost });
}

/** False while the device has no network, the server is slow or unreachable, or the WebSocket is lost. */
export function useIsConnected(): boolean {
  const isServerReachable = useServerState(
    (state) => state.isResponsive && !state.isSocketLost,
  );
  const isOnline = useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );

  return isOnline && isServerReachable;
}
