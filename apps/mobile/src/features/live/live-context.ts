import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { LiveSocket } from "./live-socket";

export const LiveSocketContext = createContext<LiveSocket | null>(null);

export function useLiveSocket(): LiveSocket {
  const socket = use(LiveSocketContext);
  if (!socket) throw new Error("useLiveSocket was called outside LiveProvider");

  return socket;
}

export function useIsSocketReady(): boolean {
  const socket = useLiveSocket();

  return useSyncExternalStore(
    useCallback((listener) => socket.subscribe(listener), [socket]),
    () => socket.isReady,
  );
}
