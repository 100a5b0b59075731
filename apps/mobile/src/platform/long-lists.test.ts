import { InfiniteQueryObserver } from "@tanstack/react-query";
import { delay, noop, range } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createQueryClient } from "./query-client";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createLongList() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["jobs"], {
    pages: range(20),
    pageParams: range(20),
  });

  return {
    queryClient,
    getPageCount: () => queryClient.getQueryData(["jobs"]).pages.length,
    openList: (options) =>
      new InfiniteQueryObserver(queryClient, {
        queryKey: ["jobs"],
        queryFn: ({ pageParam }) => delay(10).then(() => pageParam),
        initialPageParam: 0,
        getNextPageParam: (page) => page + 1,
        ...options,
      }).subscribe(noop),
  };
}

test("a long list keeps three pages once its screen closes, even during a refetch", async () => {
  const { queryClient, getPageCount, openList } = createLongList();
  openList({ enabled: false });
  const closeList = openList();
  void queryClient.invalidateQueries();

  closeList();
  await vi.advanceTimersByTimeAsync(1000);

  expect(getPageCount()).toBe(3);
});

test("a long list keeps its pages while another screen shows it", async () => {
  const { getPageCount, openList } = createLongList();
  openList();
  const closeList = openList();

  closeList();
  await vi.advanceTimersByTimeAsync(1000);

  expect(getPageCount()).toBe(20);
});
