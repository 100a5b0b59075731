import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { readData } from "../platform/http-client";
import { useRuntime, type Runtime } from "../platform/runtime";

type Download = (http: Runtime["http"]) => Promise<{ data?: ArrayBuffer }>;

/** Downloads a document and opens the share sheet. `download` must pass `parseAs: "arrayBuffer"`. */
export function useShareDownload(
  file: { name: string; mimeType: string },
  download: Download,
): UseMutationResult<void, Error, void> {
  const { http, services } = useRuntime();

  return useMutation({
    mutationFn: async () =>
      services.files.shareFile({
        ...file,
        content: await readData(download(http)),
      }),
  });
}
