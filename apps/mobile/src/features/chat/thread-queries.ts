import type { QueryFilters } from "@tanstack/react-query";
import { useApi, type Schemas } from "../../platform/runtime";
import {
  usePagingOptions,
  type ListUsage,
} from "../../platform/use-paging-options";

/** Matches the chat list, each thread and the unread count. */
export const THREAD_QUERY_FILTERS: QueryFilters = {
  predicate: ({ queryKey }) => String(queryKey[1]).startsWith("/v1/chats"),
};

export function useThreadList(usage?: ListUsage) {
  return useApi().useInfiniteQuery(
    "get",
    "/v1/chats",
    {},
    usePagingOptions(usage),
  );
}

export function useListedThreads(): Schemas["ChatThread"][] {
  return useThreadList().data?.pages.flatMap((page) => page.items) ?? [];
}

/** Starts from the chat list's copy, so that a chat opens at once and offline. */
export function useThread(channelUrl: string) {
  const { data: threadList } = useApi().useInfiniteQuery(
    "get",
    "/v1/chats",
    {},
    { ...usePagingOptions(), subscribed: false },
  );
  const placeholderData = threadList?.pages
    .flatMap((page) => page.items)
    .find((thread) => thread.channelUrl === channelUrl);

  return useApi().useQuery(
    "get",
    "/v1/chats/{channelUrl}",
    { params: { path: { channelUrl } } },
    { placeholderData },
  );
}
