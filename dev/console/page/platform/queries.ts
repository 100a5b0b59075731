/** Preact bindings for TanStack Query's framework-free core. */
import { ApiError } from "@doorstep/contract/api-error";
import {
  QueryCache,
  QueryClient,
  QueryObserver,
  hashKey,
  type QueryObserverOptions,
  type QueryObserverResult,
} from "@tanstack/query-core";
import { useSyncExternalStore } from "preact/compat";
import { useCallback, useMemo, useState } from "preact/hooks";
import { endSession } from "./session";

const queryClient = new QueryClient({
  // The servers are on loopback, so the browser's offline state does not apply.
  defaultOptions: { queries: { retry: false, networkMode: "always" } },
  queryCache: new QueryCache({
    onError(error) {
      if (error instanceof ApiError && error.code === "unauthenticated")
        endSession();
    },
  }),
});
queryClient.mount();

/** Cancels first, because a fetch that is under way may have read the state before the change. */
export async function refetchQueries(): Promise<void> {
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

export function useQuery<Data>(
  options: QueryObserverOptions<Data>,
): QueryObserverResult<Data> {
  const observer = useMemo(
    () => new QueryObserver(queryClient, options),
    [hashKey(options.queryKey)],
  );
  const subscribe = useCallback(
    (listener: () => void) => observer.subscribe(listener),
    [observer],
  );

  return useSyncExternalStore(subscribe, () => observer.getCurrentResult());
}

interface ActionState {
  isPending: boolean;
  error: unknown;
  /** Runs `action`, then refetches what is on screen. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function useAction(): ActionState {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runAction(action: () => Promise<unknown>): void {
    setIsPending(true);
    setError(null);
    void action()
      .catch(setError)
      .then(refetchQueries)
      .finally(() => setIsPending(false));
  }

  return { isPending, error, runAction };
}
