import { usePrefetchChats } from "./use-prefetch-chats";
import { usePrefetchJobs } from "./use-prefetch-jobs";

/** Caches what must open with no network, whether or not the user has opened it. */
export function OfflinePrefetcher(): null {
  usePrefetchJobs();
  usePrefetchChats();

  return null;
}
