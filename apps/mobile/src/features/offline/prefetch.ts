import { noop } from "es-toolkit/function";

/** A prefetch is not retried, because the next refetch of its list starts it again. */
export const PREFETCH_OPTIONS = { retry: false, staleTime: 0 };

/**
 * Prefetches one item at a time, so that the requests of the open screen are not delayed.
 * An item that fails is skipped. Returns a function that cancels the remaining items.
 */
export function prefetchSequentially<Item>(
  items: readonly Item[],
  prefetchItem: (item: Item) => Promise<void>,
): () => void {
  let isCanceled = false;

  async function prefetchItems(): Promise<void> {
    for (const item of items) {
      if (isCanceled) return;
      await prefetchItem(item).catch(noop);
    }
  }

  void prefetchItems();

  return () => {
    isCanceled = true;
  };
}
