export interface FileStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Succeeds also when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
