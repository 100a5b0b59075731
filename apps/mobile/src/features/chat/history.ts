import type { Message } from "@doorstep/contract/chat";
import { takeWhile, uniqBy } from "es-toolkit/array";

/** The cached messages of one thread, newest first. */
export type History = Message[];

export const HISTORY_PAGE_SIZE = 40;

export function addMessages(history: History, messages: Message[]): History {
  return uniqBy([...messages, ...history], ({ id }) => id).sort(
    (first, second) => second.sequence - first.sequence,
  );
}

/**
 * Puts `page`, the thread's latest page, in place of what was known when it was requested, up to `knownSequence`.
 * Older messages stay only as far as they continue the page without a gap, so paging back never skips one.
 */
export function mergeLatestPage(
  history: History,
  page: Message[],
  knownSequence: number,
): History {
  const newestSequence = Math.max(page[0]?.sequence ?? 0, knownSequence);
  const oldestSequence = page.at(-1)?.sequence ?? 0;

  const newerMessages = history.filter(
    ({ sequence }) => sequence > newestSequence,
  );
  const olderMessages = takeWhile(
    history.filter(({ sequence }) => sequence < oldestSequence),
    ({ sequence }, index) => sequence === oldestSequence - 1 - index,
  );

  return [...newerMessages, ...page, ...olderMessages];
}

/** True when `history` holds the whole page of messages that ends at `lastSequence`. */
export function isHistoryCurrent(
  history: History,
  lastSequence: number,
): boolean {
  const expectedCount = Math.min(lastSequence, HISTORY_PAGE_SIZE);
  const latestMessages = history.filter(
    ({ sequence }) =>
      sequence <= lastSequence && sequence > lastSequence - expectedCount,
  );

  return latestMessages.length === expectedCount;
}
