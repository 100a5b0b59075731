/** React Query refetches a paged list one page after another, so a list that is out of view must stay short. */
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { isPlainObject } from "es-toolkit/predicate";

const MAX_HIDDEN_PAGE_COUNT = 3;

export function isLongList(data: unknown): data is InfiniteData<unknown> {
  return (
    isPlainObject(data) &&
    Array.isArray(data.pages) &&
    data.pages.length > MAX_HIDDEN_PAGE_COUNT
  );
}

export function truncateList(
  list: InfiniteData<unknown>,
): InfiniteData<unknown> {
  return {
    pages: list.pages.slice(0, MAX_HIDDEN_PAGE_COUNT),
    pageParams: list.pageParams.slice(0, MAX_HIDDEN_PAGE_COUNT),
  };
}

/** Drops the later pages of each long list when its screen closes. */
export function truncateClosedLists(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "observerRemoved" || query.isActive()) return;
    if (!isLongList(query.state.data)) return;

    // A refetch in flight would restore the pages.
    void query.cancel({ revert: true }).then(() => {
      if (query.isActive() || !isLongList(query.state.data)) return;

      query.setState({ data: truncateList(query.state.data) });
      void queryClient.invalidateQueries({
        predicate: (other) => other === query,
      });
    });
  });
}
