/** A history is one growing query. An infinite query would refetch every loaded page after each change. */
import type { Message } from "@doorstep/contract/chat";
import {
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import { readData } from "../../platform/http-client";
import { useRuntime, type Runtime } from "../../platform/runtime";
import {
  HISTORY_PAGE_SIZE,
  addMessages,
  mergeLatestPage,
  type History,
} from "./history";

function getHistoryKey(channelUrl: string): string[] {
  return ["chat-history", channelUrl];
}

async function fetchMessages(
  { http }: Runtime,
  channelUrl: string,
  beforeSequence?: number,
): Promise<Message[]> {
  const query = { cursor: beforeSequence, limit: HISTORY_PAGE_SIZE };
  const page = await readData(
    http.GET("/v1/chats/{channelUrl}/messages", {
      params: { path: { channelUrl }, query },
    }),
  );

  return page.items;
}

export function buildHistoryOptions(runtime: Runtime, channelUrl: string) {
  return queryOptions({
    queryKey: getHistoryKey(channelUrl),
    async queryFn({ client, queryKey }) {
      const readHistory = (): History =>
        client.getQueryData<History>(queryKey) ?? [];
      const knownSequence = readHistory()[0]?.sequence ?? 0;
      const page = await fetchMessages(runtime, channelUrl);

      return mergeLatestPage(readHistory(), page, knownSequence);
    },
    staleTime: 0,
    meta: { maxPersistedItemCount: 3 * HISTORY_PAGE_SIZE },
  });
}

export function cacheMessages(
  queryClient: QueryClient,
  channelUrl: string,
  messages: Message[],
): void {
  queryClient.setQueryData<History>(getHistoryKey(channelUrl), (history = []) =>
    addMessages(history, messages),
  );
}

export function useHistory(channelUrl: string): UseQueryResult<History> {
  return useQuery(buildHistoryOptions(useRuntime(), channelUrl));
}

export interface OlderMessages {
  hasOlderMessages: boolean;
  status: "idle" | "loading" | "failed";
  loadOlderMessages: () => void;
}

export function useOlderMessages(
  channelUrl: string,
  history: History,
): OlderMessages {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<OlderMessages["status"]>("idle");
  // Above 1 when the thread's first messages were deleted with their sender's account.
  const [firstSequence, setFirstSequence] = useState(1);
  const oldestSequence = history.at(-1)?.sequence ?? 0;
  const hasOlderMessages = oldestSequence > firstSequence;

  async function loadPage(): Promise<void> {
    setStatus("loading");
    const messages = await fetchMessages(runtime, channelUrl, oldestSequence);

    if (messages.length === 0) setFirstSequence(oldestSequence);
    cacheMessages(queryClient, channelUrl, messages);
    setStatus("idle");
  }

  return {
    hasOlderMessages,
    status,
    loadOlderMessages() {
      if (hasOlderMessages && status !== "loading")
        loadPage().catch(() => setStatus("failed"));
    },
  };
}
