import { useIsFocused } from "expo-router";
import { isLongList } from "./long-lists";
import { STALE_TIME_MS } from "./query-client";

interface CachedList {
  state: { data: unknown };
}

export interface ListUsage {
  /** True for a caller that keeps the list in the cache without showing it. */
  isPrefetch?: boolean;
}

/** Returns the options of `useInfiniteQuery` for any paged route. A long list is refetched only in view, and only after a change. */
export function usePagingOptions({ isPrefetch }: ListUsage = {}) {
  const isInView = useIsFocused() && !isPrefetch;

  return {
    initialPageParam: null,
    getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
    enabled: isInView || (({ state }: CachedList) => !isLongList(state.data)),
    staleTime: ({ state }: CachedList) =>
      isLongList(state.data) ? Infinity : STALE_TIME_MS,
  };
}
