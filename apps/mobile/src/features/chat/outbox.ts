import type { ApiError } from "@doorstep/contract/api-error";
import type { NewMessage } from "@doorstep/contract/chat";
import { without } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isPermanentError } from "../../platform/query-client";
import type { FileService } from "../../platform/services";
import type { OutboxEntry, OutboxStore, QueuedPhoto } from "./outbox-store";

const RETRY_DELAY_MS = 5000;

interface OutboxDependencies {
  files: Pick<FileService, "keepFile" | "deleteKeptFile">;
  generateId: () => string;
  isConnected: () => boolean;
  uploadPhoto: (uri: string) => Promise<{ id: string }>;
  /** Resolves when the server has acknowledged the message. */
  sendMessage: (message: NewMessage) => Promise<void>;
}

/** A rate limit passes, and an expired session's messages are sent once the same user signs in again. */
function isRefusal(error: unknown): error is ApiError {
  return (
    isPermanentError(error) &&
    !["rate_limited", "unauthenticated"].includes(error.code)
  );
}

/**
 * Holds drafts and unsent messages. Each thread's messages go one at a time, in order.
 * An entry stays until it is acknowledged and keeps its id, so the server stores it exactly once.
 */
export class Outbox {
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly store: OutboxStore,
    private readonly dependencies: OutboxDependencies,
  ) {}

  setDraft(channelUrl: string, text: string): void {
    this.store.setState(({ draftsByChannelUrl }) => ({
      draftsByChannelUrl: { ...draftsByChannelUrl, [channelUrl]: text },
    }));
  }

  enqueueDraft(channelUrl: string): void {
    const { entries, draftsByChannelUrl } = this.store.getState();
    const text = draftsByChannelUrl[channelUrl]?.trim();
    if (!text) return;

    this.store.setState({
      entries: [
        ...entries,
        { id: this.dependencies.generateId(), channelUrl, text },
      ],
      draftsByChannelUrl: omit(draftsByChannelUrl, [channelUrl]),
    });
    this.flushEntries();
  }

  async enqueuePhoto(channelUrl: string, pickedUri: string): Promise<void> {
    const { files, generateId } = this.dependencies;
    const keptUri = await files.keepFile(pickedUri).catch(() => null);
    this.store.setState({ hasStorageFailed: keptUri === null });
    if (keptUri === null) return;

    const photo = { keptUri };
    this.store.setState(({ entries }) => ({
      entries: [...entries, { id: generateId(), channelUrl, text: "", photo }],
    }));
    this.flushEntries();
  }

  retryEntry(entryId: string): void {
    this.updateEntry(entryId, { refusalReason: undefined });
    this.flushEntries();
  }

  removeEntry({ id, photo }: OutboxEntry): void {
    this.store.setState(({ entries }) => ({
      entries: entries.filter((entry) => entry.id !== id),
    }));
    if (photo) this.dependencies.files.deleteKeptFile(photo.keptUri);
  }

  flushEntries(): void {
    if (!this.dependencies.isConnected()) return;

    for (const { channelUrl } of this.store.getState().entries) {
      if (!this.store.getState().sendingChannelUrls.includes(channelUrl))
        void this.flushThread(channelUrl);
    }
  }

  private async flushThread(channelUrl: string): Promise<void> {
    this.setIsSending(channelUrl, true);

    try {
      let entry = this.findNextEntry(channelUrl);
      while (entry && this.dependencies.isConnected()) {
        await this.sendEntry(entry);
        entry = this.findNextEntry(channelUrl);
      }
    } catch {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.flushEntries(), RETRY_DELAY_MS);
    }

    this.setIsSending(channelUrl, false);
  }

  /** Removes the entry or marks it as refused. Rejects when a later attempt may succeed. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, channelUrl, text, photo } = entry;

    try {
      const photoId =
        photo && (photo.photoId ?? (await this.uploadPhoto(id, photo)));
      await this.dependencies.sendMessage({ id, channelUrl, text, photoId });
      this.removeEntry(entry);
    } catch (error) {
      if (!isRefusal(error)) throw error;

      this.updateEntry(id, { refusalReason: error.message });
    }
  }

  private async uploadPhoto(
    entryId: string,
    photo: QueuedPhoto,
  ): Promise<string> {
    const { id: photoId } = await this.dependencies.uploadPhoto(photo.keptUri);
    this.updateEntry(entryId, { photo: { ...photo, photoId } });

    return photoId;
  }

  private findNextEntry(channelUrl: string): OutboxEntry | undefined {
    return this.store
      .getState()
      .entries.find(
        (entry) => entry.channelUrl === channelUrl && !entry.refusalReason,
      );
  }

  private updateEntry(entryId: string, changes: Partial<OutboxEntry>): void {
    this.store.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry.id === entryId ? { ...entry, ...changes } : entry,
      ),
    }));
  }

  private setIsSending(channelUrl: string, isSending: boolean): void {
    this.store.setState(({ sendingChannelUrls }) => ({
      sendingChannelUrls: isSending
        ? [...sendingChannelUrls, channelUrl]
        : without(sendingChannelUrls, channelUrl),
    }));
  }
}
