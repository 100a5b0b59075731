import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import type { FileService } from "../services";

/** Kept files are addressed by name, because iOS moves the app's directory on each update. */
const KEPT_FILE_SCHEME = "kept:";

function openDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });

  return directory;
}

const openKeptDirectory = (): Directory =>
  openDirectory(Paths.document, "kept");
const openSharedDirectory = (): Directory =>
  openDirectory(Paths.cache, "shared");

function resolveFile(uri: string): File {
  return uri.startsWith(KEPT_FILE_SCHEME)
    ? new File(openKeptDirectory(), uri.slice(KEPT_FILE_SCHEME.length))
    : new File(uri);
}

async function clearCache(): Promise<void> {
  openSharedDirectory().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const deviceFiles: FileService = {
  openFile: (uri) => Promise.resolve(resolveFile(uri)),

  async keepFile(uri) {
    const file = new File(uri);
    await file.copy(openKeptDirectory());

    return KEPT_FILE_SCHEME + file.name;
  },

  getDisplayUri: (keptUri) => resolveFile(keptUri).uri,

  deleteKeptFile(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
  },

  async clearFiles() {
    openKeptDirectory().delete();
    await clearCache();
  },

  clearCache,

  async shareFile({ name, mimeType, content }) {
    const file = new File(openSharedDirectory(), name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
