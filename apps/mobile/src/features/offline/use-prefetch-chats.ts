import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime } from "../../platform/runtime";
import { useIsSocketReady } from "../live/live-context";
import { isHistoryCurrent } from "../chat/history";
import { buildHistoryOptions } from "../chat/history-queries";
import { useThreadList } from "../chat/thread-queries";
import { PREFETCH_OPTIONS, prefetchSequentially } from "./prefetch";

/** Keeps the first page of the chat list in the cache, with the latest messages of each thread on it. */
export function usePrefetchChats(): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isSocketReady = useIsSocketReady();
  const { data, dataUpdatedAt } = useThreadList({ isPrefetch: true });
  const threads = data?.pages[0]?.items;

  useEffect(() => {
    if (!threads || !isSocketReady) return;

    return prefetchSequentially(
      threads,
      async ({ channelUrl, lastMessage }) => {
        const options = buildHistoryOptions(runtime, channelUrl);
        const history = queryClient.getQueryData(options.queryKey) ?? [];
        if (!isHistoryCurrent(history, lastMessage?.sequence ?? 0))
          await queryClient.query({ ...options, ...PREFETCH_OPTIONS });
      },
    );
  }, [runtime, queryClient, threads, dataUpdatedAt, isSocketReady]);
}
