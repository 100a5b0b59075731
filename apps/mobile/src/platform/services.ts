import type { PushService } from "./push-service";

export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface FileService {
  /** Opens a picked or kept file for upload. */
  openFile(uri: string): Promise<Blob>;
  /** Copies a temporary file to storage that survives a restart, and returns its new URI. */
  keepFile(uri: string): Promise<string>;
  /** Returns the URI with which an image view can show a kept file. It is not valid after an app update. */
  getDisplayUri(keptUri: string): string;
  deleteKeptFile(uri: string): void;
  /** Deletes kept files and cached images. */
  clearFiles(): Promise<void>;
  /** Deletes cached images and shared documents, and leaves kept files. */
  clearCache(): Promise<void>;
  /** Hands a document to the system's share sheet. */
  shareFile(file: {
    name: string;
    mimeType: string;
    content: ArrayBuffer;
  }): Promise<void>;
}

/** What the app needs from its host. An entry point passes these to `startApp`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  files: FileService;
  push: PushService;
  shareLink: (url: string) => Promise<void>;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
