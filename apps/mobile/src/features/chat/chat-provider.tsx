import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createContext, use, useEffect, useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { uploadPhoto } from "../../components/photos/upload-photo";
import { createAccountStorage } from "../../platform/account-storage";
import { createRefetchScheduler } from "../../platform/refetch-queries";
import { useRuntime, type Runtime } from "../../platform/runtime";
import { useSession } from "../../platform/session";
import { useIsSocketReady, useLiveSocket } from "../live/live-context";
import type { LiveSocket } from "../live/live-socket";
import { cacheMessages } from "./history-queries";
import { Outbox } from "./outbox";
import {
  createOutboxStore,
  type OutboxEntry,
  type OutboxState,
} from "./outbox-store";
import { sendMessage } from "./send-message";
import { THREAD_QUERY_FILTERS } from "./thread-queries";

const OutboxContext = createContext<Outbox | null>(null);

function createOutbox(
  runtime: Runtime,
  userId: string | undefined,
  socket: LiveSocket,
): Outbox {
  const storage = createAccountStorage(runtime.sessionStore, userId);

  return new Outbox(createOutboxStore(storage), {
    files: runtime.services.files,
    generateId: randomUUID,
    isConnected: () => socket.isReady,
    uploadPhoto: (uri) => uploadPhoto(runtime, uri),
    sendMessage: (message) => sendMessage(socket, message),
  });
}

/** Applies messages and read receipts to the cache. Returns the unsubscribe function. */
function subscribeToChatEvents(
  socket: LiveSocket,
  queryClient: QueryClient,
): () => void {
  const scheduleThreadRefetch = createRefetchScheduler(
    queryClient,
    THREAD_QUERY_FILTERS,
  );

  return socket.subscribe((event) => {
    if (event.type === "message" || event.type === "message_ack")
      cacheMessages(queryClient, event.message.channelUrl, [event.message]);
    if (event.type === "message" || event.type === "read_receipt")
      scheduleThreadRefetch();
  });
}

/** Receives and sends messages on whichever screen is open. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const userId = useSession()?.userId;
  const socket = useLiveSocket();
  const isSocketReady = useIsSocketReady();
  const outbox = useMemo(
    () => createOutbox(runtime, userId, socket),
    [runtime, userId, socket],
  );
  const isRestored = useStore(outbox.store, (state) => state.isRestored);

  useEffect(
    () => subscribeToChatEvents(socket, queryClient),
    [socket, queryClient],
  );

  useEffect(() => {
    if (isSocketReady && isRestored) outbox.flushEntries();
  }, [outbox, isSocketReady, isRestored]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error("useOutbox was called outside ChatProvider");

  return outbox;
}

export function useOutboxState<Value>(
  selectValue: (state: OutboxState) => Value,
): Value {
  return useStore(useOutbox().store, useShallow(selectValue));
}

/** Returns the thread's unsent messages, oldest first. */
export function useOutboxEntries(channelUrl: string): OutboxEntry[] {
  return useOutboxState(({ entries }) =>
    entries.filter((entry) => entry.channelUrl === channelUrl),
  );
}

export function useDraft(channelUrl: string): string {
  return useOutboxState((state) => state.draftsByChannelUrl[channelUrl] ?? "");
}
