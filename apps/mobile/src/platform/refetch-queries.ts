import type { QueryClient, QueryFilters } from "@tanstack/react-query";
import { noop } from "es-toolkit/function";

const BATCH_WINDOW_MS = 150;

/**
 * Refetches the matching queries that are in use, and marks the others stale.
 * A request in flight may predate the change, so it is repeated once it ends. It is not canceled,
 * because on a slow network frequent changes would then keep any response from arriving.
 */
async function refetchQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  const invalidateQueries = (scope: QueryFilters): Promise<void> =>
    queryClient.invalidateQueries(scope, { cancelRefetch: false });
  const queries = queryClient.getQueryCache().findAll(filters);

  // The server is reachable, so queries that are waiting to retry skip their delay.
  await queryClient.cancelQueries({
    predicate: (query) =>
      query.state.fetchFailureCount > 0 && queries.includes(query),
  });

  for (const { state, promise, queryKey } of queries) {
    if (state.fetchStatus === "fetching")
      promise?.then(() => invalidateQueries({ queryKey, exact: true }), noop);
  }
  await invalidateQueries(filters);
}

/** Returns a function that schedules a refetch. A burst of calls leads to one refetch. */
export function createRefetchScheduler(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void refetchQueries(queryClient, filters);
    }, BATCH_WINDOW_MS);
  };
}

/** One scheduler per client, so that a write and the live event that it causes lead to one refetch. */
const schedulers = new WeakMap<QueryClient, () => void>();

export function scheduleFullRefetch(queryClient: QueryClient): void {
  const scheduleRefetch =
    schedulers.get(queryClient) ?? createRefetchScheduler(queryClient);
  schedulers.set(queryClient, scheduleRefetch);
  scheduleRefetch();
}

export function refetchAfterWrite(queryClient: QueryClient): void {
  // A refetch that predates the write would replace the data that the write's response put in the cache.
  void queryClient.cancelQueries({
    type: "active",
    predicate: ({ state }) => state.data !== undefined,
  });
  scheduleFullRefetch(queryClient);
}
