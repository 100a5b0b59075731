import { useQueryClient } from "@tanstack/react-query";
import { delay } from "es-toolkit/promise";
import { useState } from "react";

/** A refetch keeps retrying while offline, so the spinner has a limit of its own. */
const SPINNER_TIMEOUT_MS = 3000;

/** Refetches everything on screen at the user's request. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    // Cancelling first skips the remaining delay of queries that are waiting to retry.
    await queryClient.cancelQueries();
    await Promise.race([
      queryClient.invalidateQueries(),
      delay(SPINNER_TIMEOUT_MS),
    ]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh: () => void refetchQueries() };
}
