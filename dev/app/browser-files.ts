import type { FileService } from "@doorstep/mobile/platform/services";

async function openFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);

  return response.blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** A kept file is a data URL, which holds its own content, so there is nothing to delete. Sharing downloads. */
export const browserFiles: FileService = {
  openFile,
  keepFile: async (uri) => readAsDataUrl(await openFile(uri)),
  getDisplayUri: (keptUri) => keptUri,
  deleteKeptFile: () => undefined,
  clearFiles: () => Promise.resolve(),
  clearCache: () => Promise.resolve(),

  shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();

    return Promise.resolve();
  },
};
