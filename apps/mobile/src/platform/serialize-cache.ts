import type { DehydratedState } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { orderBy } from "es-toolkit/array";
import { isLongList, truncateList } from "./long-lists";

type PersistedQuery = DehydratedState["queries"][number];

/** Android's AsyncStorage writes a value above 2 MB without an error, and then cannot read it. */
export const MAX_CACHE_BYTES = 1_500_000;

/** React Query keeps the identity of unchanged data, so each result is measured once. */
const byteCountsByData = new WeakMap<object, number>();

function countBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Keeps the first pages of a paged query, and the first `meta.maxPersistedItemCount` items of an array. */
function truncateData({ state: { data }, meta }: PersistedQuery): unknown {
  if (isLongList(data)) return truncateList(data);

  return Array.isArray(data) && typeof meta?.maxPersistedItemCount === "number"
    ? data.slice(0, meta.maxPersistedItemCount)
    : data;
}

function replaceData(query: PersistedQuery, data: unknown): PersistedQuery {
  return { ...query, state: { ...query.state, data } };
}

function countDataBytes(query: PersistedQuery): number {
  const { data } = query.state;
  if (typeof data !== "object" || data === null) return countBytes(data);

  const byteCount =
    byteCountsByData.get(data) ?? countBytes(truncateData(query));
  byteCountsByData.set(data, byteCount);

  return byteCount;
}

/** The account comes first, because no screen opens without it. Then newer data precedes older. */
function getPriority({ queryKey, state }: PersistedQuery): number {
  return queryKey[1] === "/v1/me" ? Infinity : state.dataUpdatedAt;
}

/** Serializes the queries that fit into `MAX_CACHE_BYTES`, by priority. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of orderBy(
    client.clientState.queries,
    [getPriority],
    ["desc"],
  )) {
    const byteCount =
      countBytes(replaceData(query, null)) + countDataBytes(query);
    if (byteCount > remainingBytes) continue;

    queries.push(replaceData(query, truncateData(query)));
    remainingBytes -= byteCount;
  }

  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
