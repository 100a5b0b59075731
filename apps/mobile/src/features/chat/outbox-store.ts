import { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import type { AccountStorage } from "../../platform/account-storage";

const STORAGE_NAME = "outbox";

const queuedPhotoSchema = z.object({
  /** From `FileService.keepFile`. */
  keptUri: z.string(),
  /** Set after the upload, so that a resend does not upload again. */
  photoId: z.string().optional(),
});
export type QueuedPhoto = z.output<typeof queuedPhotoSchema>;

const entrySchema = z.object({
  id: z.string(),
  channelUrl: z.string(),
  text: z.string(),
  photo: queuedPhotoSchema.optional(),
  /** Set when the server refused the message. It is then sent again only at the user's request. */
  refusalReason: z.string().optional(),
});
export type OutboxEntry = z.output<typeof entrySchema>;

const savedStateSchema = z.object({
  /** Oldest first. */
  entries: z.array(entrySchema),
  draftsByChannelUrl: z.record(z.string(), z.string()),
});
type SavedState = z.output<typeof savedStateSchema>;

export interface OutboxState extends SavedState {
  /** The saved state must not be changed before this is true. */
  isRestored: boolean;
  hasStorageFailed: boolean;
  sendingChannelUrls: string[];
}

export type OutboxStore = StoreApi<OutboxState>;

async function readSavedState(
  storage: AccountStorage,
): Promise<Partial<SavedState>> {
  const text = await storage.getItem(STORAGE_NAME);

  return text === null ? {} : savedStateSchema.parse(JSON.parse(text));
}

async function restoreAndPersist(
  store: OutboxStore,
  storage: AccountStorage,
): Promise<void> {
  const savedState = await readSavedState(storage).catch(() => ({
    hasStorageFailed: true,
  }));
  store.setState(savedState);

  store.subscribe(({ entries, draftsByChannelUrl }, previous) => {
    if (
      entries === previous.entries &&
      draftsByChannelUrl === previous.draftsByChannelUrl
    )
      return;

    storage
      .setItem(STORAGE_NAME, JSON.stringify({ entries, draftsByChannelUrl }))
      .then(
        () => store.setState({ hasStorageFailed: false }),
        () => store.setState({ hasStorageFailed: true }),
      );
  });
  store.setState({ isRestored: true });
}

/** Drafts and entries share one stored value, so that text moves from one to the other atomically. */
export function createOutboxStore(storage: AccountStorage): OutboxStore {
  const store = createStore<OutboxState>(() => ({
    entries: [],
    draftsByChannelUrl: {},
    isRestored: false,
    hasStorageFailed: false,
    sendingChannelUrls: [],
  }));
  void restoreAndPersist(store, storage);

  return store;
}
