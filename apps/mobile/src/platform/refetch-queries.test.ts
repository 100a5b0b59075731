import { MutationObserver, QueryObserver } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createQueryClient } from "./query-client";
import { createRefetchScheduler, scheduleFullRefetch } from "./refetch-queries";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function observeQuery(queryFn) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ["job"],
    queryFn,
    retryDelay: 60_000,
  });
  observer.subscribe(() => {});

  return {
    queryClient,
    observer,
    scheduleRefetch: createRefetchScheduler(queryClient),
  };
}

test("a burst of changes leads to one refetch", async () => {
  const fetchJob = vi.fn().mockResolvedValue("booked");
  const { scheduleRefetch } = observeQuery(fetchJob);

  for (let count = 0; count < 50; count++) scheduleRefetch();
  await vi.advanceTimersByTimeAsync(1000);

  expect(fetchJob).toHaveBeenCalledTimes(2);
});

test("a change during a query's first request is not missed", async () => {
  const fetchJob = vi
    .fn()
    .mockReturnValueOnce(delay(2000).then(() => "booked"))
    .mockResolvedValue("paid");
  const { observer, scheduleRefetch } = observeQuery(fetchJob);

  scheduleRefetch();
  await vi.advanceTimersByTimeAsync(3000);

  expect(observer.getCurrentResult().data).toBe("paid");
});

test("a query that is waiting to retry is refetched without its delay", async () => {
  const fetchJob = vi
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue("paid");
  const { observer, scheduleRefetch } = observeQuery(fetchJob);

  scheduleRefetch();
  await vi.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data).toBe("paid");
});

test("a write and its live event lead to one refetch", async () => {
  const fetchJob = vi.fn().mockResolvedValue("booked");
  const { queryClient } = observeQuery(fetchJob);
  await vi.advanceTimersByTimeAsync(1000);

  await new MutationObserver(queryClient, { mutationFn: vi.fn() }).mutate();
  scheduleFullRefetch(queryClient);
  await vi.advanceTimersByTimeAsync(1000);

  expect(fetchJob).toHaveBeenCalledTimes(2);
});

test("a response that predates a write does not replace the write's result", async () => {
  const { queryClient, observer } = observeQuery(() =>
    delay(50).then(() => "booked"),
  );
  await vi.advanceTimersByTimeAsync(1000);
  void observer.refetch();

  await new MutationObserver(queryClient, {
    mutationFn: async () => queryClient.setQueryData(["job"], "paid"),
  }).mutate();
  await vi.advanceTimersByTimeAsync(100);

  expect(observer.getCurrentResult().data).toBe("paid");
});
