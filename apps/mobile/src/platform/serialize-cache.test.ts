import { QueryClient, dehydrate, hydrate } from "@tanstack/react-query";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { MAX_CACHE_BYTES, serializeCache } from "./serialize-cache";

function restoreCache(queryClient) {
  const text = serializeCache({
    timestamp: 1,
    buster: "",
    clientState: dehydrate(queryClient),
  });
  const restoredClient = new QueryClient();
  hydrate(restoredClient, JSON.parse(text).clientState);

  return restoredClient;
}

test("a cache above the byte limit keeps the account and the newest queries", () => {
  const queryClient = new QueryClient();
  // Three bytes per character, so that two of these fit and three do not.
  const largeText = "水".repeat(MAX_CACHE_BYTES / 8);
  queryClient.setQueryData(["get", "/v1/me"], largeText, { updatedAt: 1 });
  queryClient.setQueryData(["older"], largeText, { updatedAt: 2 });
  queryClient.setQueryData(["newer"], largeText, { updatedAt: 3 });

  const queries = restoreCache(queryClient).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([
    ["get", "/v1/me"],
    ["newer"],
  ]);
});

test("a long paged list keeps its first three pages", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["jobs"], {
    pages: range(20),
    pageParams: range(20),
  });

  expect(restoreCache(queryClient).getQueryData(["jobs"])).toEqual({
    pages: range(3),
    pageParams: range(3),
  });
});

test("an array keeps the item count that its query asks for", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(["history"], {
    meta: { maxPersistedItemCount: 3 },
  });
  queryClient.setQueryData(["history"], range(5000));

  expect(restoreCache(queryClient).getQueryData(["history"])).toEqual([
    0, 1, 2,
  ]);
});
