import { ApiError } from "@doorstep/contract/api-error";
import {
  MAX_IMPORT_BYTES,
  type ImportPreview,
  type ImportResult,
} from "@doorstep/contract/csv";
import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { buildUpload, readData } from "../../platform/http-client";
import { useRuntime } from "../../platform/runtime";

export interface ImportQuery {
  columns?: string;
}

type ImportRoute<Query, Data> = (
  request: ReturnType<typeof buildUpload> & { params: { query: Query } },
) => Promise<{ data?: Data }>;

interface CsvImportOptions<Query, Preview> {
  initialQuery: Query;
  postPreview: ImportRoute<Query, Preview>;
  postImport: ImportRoute<Query, ImportResult>;
}

interface ImportSource<Query> {
  fileName: string;
  content: Blob;
  query: Query;
}

/** The options change only together with their preview, so what is saved is what was shown. */
type ImportDraft<Query, Preview> = ImportSource<Query> & { preview: Preview };

export interface CsvImport<Query, Preview> {
  draft: ImportDraft<Query, Preview> | null;
  result: ImportResult | undefined;
  isPending: boolean;
  error: Error | null;
  chooseFile: () => void;
  changeQuery: (changes: Partial<Query>) => void;
  saveDraft: () => void;
}

function uploadSource<Query, Data>(
  route: ImportRoute<Query, Data>,
  { content, query }: ImportSource<Query>,
): Promise<Data> {
  return readData(route({ ...buildUpload(content), params: { query } }));
}

export function useCsvImport<
  Query extends ImportQuery,
  Preview extends ImportPreview,
>({
  initialQuery,
  postPreview,
  postImport,
}: CsvImportOptions<Query, Preview>): CsvImport<Query, Preview> {
  const { files } = useRuntime().services;
  const [draft, setDraft] = useState<ImportDraft<Query, Preview> | null>(null);
  const [result, setResult] = useState<ImportResult>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
  });

  /** Runs one step at a time, so that an older preview cannot replace a newer one. */
  function runStep(step: () => Promise<void>): void {
    if (!isPending) mutate(step);
  }

  async function loadPreview(source: ImportSource<Query>): Promise<void> {
    setDraft({ ...source, preview: await uploadSource(postPreview, source) });
  }

  async function pickAndPreviewFile(): Promise<void> {
    // No type filter: file providers report CSV under many MIME types, and the server checks the content.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return;

    setDraft(null);
    const content = await files.openFile(asset.uri);
    if (content.size > MAX_IMPORT_BYTES) throw new ApiError("import_too_large");

    const query = { ...(draft?.query ?? initialQuery), columns: undefined };
    await loadPreview({ fileName: asset.name, content, query });
  }

  return {
    draft,
    result,
    isPending,
    error,
    chooseFile: () => runStep(pickAndPreviewFile),
    changeQuery(changes) {
      if (draft)
        runStep(() =>
          loadPreview({ ...draft, query: { ...draft.query, ...changes } }),
        );
    },
    saveDraft() {
      if (draft)
        runStep(async () => setResult(await uploadSource(postImport, draft)));
    },
  };
}
