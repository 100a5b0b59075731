import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import { useEffect, useMemo, type ReactNode } from "react";
import {
  isServerResponsive,
  reportSocketLost,
} from "../../platform/connection";
import { scheduleFullRefetch } from "../../platform/refetch-queries";
import { useRuntime } from "../../platform/runtime";
import { useSession } from "../../platform/session";
import { expireSession } from "../../platform/session-store";
import { LiveSocketContext } from "./live-context";
import { LiveSocket, type LiveEvent } from "./live-socket";

/** Runs `socket`, and refetches after each change and each gap. Returns the function that stops it. */
function startLiveUpdates(
  socket: LiveSocket,
  queryClient: QueryClient,
  handleSessionEnd: () => void,
): () => void {
  const scheduleRefetch = (): void => scheduleFullRefetch(queryClient);

  function handleEvent(event: LiveEvent): void {
    if (event.type === "ready") reportSocketLost(false);
    if (event.type === "disconnected") reportSocketLost(true);
    if (["ready", "resync", "changed"].includes(event.type)) scheduleRefetch();
    // Only a response ends "Reconnecting", and the request that failed may not be retried.
    if (event.type === "pong" && !isServerResponsive()) scheduleRefetch();
    if (event.type === "error" && event.code === "unauthenticated")
      handleSessionEnd();
  }

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline) socket.checkConnection();
    else socket.dropConnection();
  }

  // The system may have closed the socket of a suspended app without any event.
  function handleFocus(isInForeground: boolean): void {
    if (!isInForeground) return;

    socket.checkConnection();
    scheduleRefetch();
  }

  const unsubscribeFunctions = [
    socket.subscribe(handleEvent),
    onlineManager.subscribe(handleConnectivity),
    focusManager.subscribe(handleFocus),
  ];
  socket.start();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    socket.stop();
    reportSocketLost(false);
  };
}

export function LiveProvider({ children }: { children: ReactNode }): ReactNode {
  const { services, sessionStore } = useRuntime();
  const queryClient = useQueryClient();
  const token = useSession()?.token ?? "";
  const socket = useMemo(
    () => new LiveSocket(services.apiUrl, token),
    [services, token],
  );

  useEffect(
    () =>
      startLiveUpdates(socket, queryClient, () =>
        expireSession(sessionStore, token),
      ),
    [socket, queryClient, sessionStore, token],
  );

  return <LiveSocketContext value={socket}>{children}</LiveSocketContext>;
}
