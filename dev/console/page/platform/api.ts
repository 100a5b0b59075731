import { SERVER_TIME_HEADER } from "@doorstep/contract/headers";
import { createApiClient, readBody } from "../../../api-client";
import { sessionToken } from "./session";
import { settings } from "./tool-client";

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const api = createApiClient(settings.apiUrl, () => sessionToken);

/** The server's clock can be ahead of the browser's. */
export async function fetchServerTime(): Promise<Date> {
  const { response } = await api.GET("/v1/client/me");

  return new Date(response.headers.get(SERVER_TIME_HEADER) ?? Date.now());
}

/** Follows `nextCursor` to the end, since one homeowner's lists are short. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
  }) => Promise<{ data?: Page<Item>; response: Response }>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await readBody(fetchPage({ cursor }));

  return nextCursor
    ? [...items, ...(await fetchAllPages(fetchPage, nextCursor))]
    : items;
}

export function saveFile(content: Blob, filename: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
