import { ApiError } from "@doorstep/contract/api-error";
import { DAY_MS } from "@doorstep/domain/time";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { truncateClosedLists } from "./long-lists";
import { refetchAfterWrite } from "./refetch-queries";

export const CACHE_LIFETIME_MS = 14 * DAY_MS;
export const STALE_TIME_MS = 5000;

const MAX_RETRY_DELAY_MS = 8000;

/** True for an error that repeating the same request cannot fix. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !["offline", "internal_error", "service_unavailable"].includes(error.code)
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: STALE_TIME_MS,
        networkMode: "offlineFirst",
        retry: (_failureCount, error) => !isPermanentError(error),
        retryDelay: (failureCount) =>
          Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      },
      // A write fails at once when offline. Only chat queues its sends.
      mutations: { networkMode: "always" },
    },
    // Any write, accepted or not, refetches what is on screen, so no screen lists its dependents.
    mutationCache: new MutationCache({
      onSettled: () => refetchAfterWrite(queryClient),
    }),
  });
  truncateClosedLists(queryClient);

  return queryClient;
}
