import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useIsSocketReady, useLiveSocket } from "../live/live-context";

/** A burst of messages gets one receipt. */
const RECEIPT_DELAY_MS = 150;

function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (listener) => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
}

/** Marks the thread as read up to `sequence` while the user can see it, and again after each reconnect. */
export function useReadReceipt(
  channelUrl: string,
  sequence: number | undefined,
): void {
  const socket = useLiveSocket();
  const isSocketReady = useIsSocketReady();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const canSend = isSocketReady && isScreenFocused && isInForeground;

  useEffect(() => {
    if (!canSend || sequence === undefined) return;

    const timer = setTimeout(
      () => socket.sendFrame({ type: "mark_read", channelUrl, sequence }),
      RECEIPT_DELAY_MS,
    );

    return () => clearTimeout(timer);
  }, [socket, canSend, channelUrl, sequence]);
}
