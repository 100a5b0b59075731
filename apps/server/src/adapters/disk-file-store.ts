import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStore } from "../ports/file-store";

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content);
    },

    async readFile(key) {
      try {
        return await readFile(join(rootDirectory, key));
      } catch (error) {
        if (
          error instanceof Error &&
          "code" in error &&
          error.code === "ENOENT"
        )
          return null;
        throw error;
      }
    },

    deleteFile: (key) => rm(join(rootDirectory, key), { force: true }),
  };
}
