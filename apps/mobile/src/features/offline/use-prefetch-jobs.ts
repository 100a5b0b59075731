import type { JobStatus } from "@doorstep/domain/job-machine";
import { MINUTE_MS } from "@doorstep/domain/time";
import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { useEffect, useEffectEvent, useState } from "react";
import { useApi, type Runtime, type Schemas } from "../../platform/runtime";
import { useJobList } from "../jobs/job-queries";
import { useIsSocketReady, useLiveSocket } from "../live/live-context";
import { PREFETCH_OPTIONS, prefetchSequentially } from "./prefetch";
import { usePrefetchCalendar } from "./use-prefetch-calendar";

/** Bounds the age of a bill that changed while the socket was down, which the job list does not reveal. */
const MAX_BILL_AGE_MS = 30 * MINUTE_MS;

/** Such a bill changes only by a refund, which the job list does reveal. */
const SETTLED_STATUSES: JobStatus[] = ["paid", "cancelled", "no_show"];

/** A job as a list or the calendar shows it. Its cached details must agree with every field that it has. */
type ListedJob = Pick<Schemas["Job"], "id" | "status">;

/** Fetches the job's details and bill, unless the cached ones are current. */
async function prefetchJob(
  api: Runtime["api"],
  queryClient: QueryClient,
  job: ListedJob,
  hasChanged: boolean,
): Promise<void> {
  const init = { params: { path: { id: job.id } } };
  const detailOptions = api.queryOptions("get", "/v1/jobs/{id}", init);
  const billOptions = api.queryOptions("get", "/v1/jobs/{id}/bill", init);

  const detail = queryClient.getQueryData<Schemas["JobDetail"]>(
    detailOptions.queryKey,
  );
  const billUpdatedAtMs =
    queryClient.getQueryState(billOptions.queryKey)?.dataUpdatedAt ?? 0;
  const matchesList = isEqual(detail, { ...detail, ...job });
  const isBillCurrent = SETTLED_STATUSES.includes(job.status)
    ? billUpdatedAtMs > 0
    : Date.now() - billUpdatedAtMs < MAX_BILL_AGE_MS;
  if (matchesList && isBillCurrent && !hasChanged) return;

  await Promise.all([
    queryClient.query({ ...detailOptions, ...PREFETCH_OPTIONS }),
    queryClient.query({ ...billOptions, ...PREFETCH_OPTIONS }),
  ]);
}

/** Returns a set to which the id of each job that the server reports as changed is added. */
function useChangedJobIds(): Set<string> {
  const socket = useLiveSocket();
  const [jobIds] = useState(() => new Set<string>());

  useEffect(
    () =>
      socket.subscribe((event) => {
        if (event.type !== "changed") return;

        for (const { topic, id } of event.changes) {
          if (topic === "job") jobIds.add(id);
        }
      }),
    [socket, jobIds],
  );

  return jobIds;
}

function listBookedJobs(
  calendar: Schemas["Calendar"] | undefined,
): ListedJob[] {
  const bookings = calendar?.people.flatMap((person) => person.bookings) ?? [];

  return bookings.map(({ jobId, status }) => ({ id: jobId, status }));
}

/** Returns the jobs to keep offline, most needed first, and the time at which a list of them last arrived. */
function useListedJobs(): { jobs: ListedJob[]; updatedAtMs: number } {
  const inProgress = useJobList("in_progress", { isPrefetch: true });
  const upcoming = useJobList("upcoming", { isPrefetch: true });
  const done = useJobList("done", { isPrefetch: true });
  const { thisWeek, nextWeek } = usePrefetchCalendar();
  const segments = [inProgress, upcoming, done];
  const weeks = [thisWeek, nextWeek];

  return {
    jobs: [
      ...segments.flatMap(({ data }) => data?.pages[0]?.items ?? []),
      ...weeks.flatMap(({ data }) => listBookedJobs(data)),
    ],
    updatedAtMs: Math.max(
      ...[...segments, ...weeks].map((query) => query.dataUpdatedAt),
    ),
  };
}

/** Keeps the first page of each segment and two calendar weeks in the cache, with the details and bill of each job in them. */
export function usePrefetchJobs(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isSocketReady = useIsSocketReady();
  const changedJobIds = useChangedJobIds();
  const { jobs, updatedAtMs } = useListedJobs();

  const startPrefetch = useEffectEvent(() =>
    prefetchSequentially(
      uniqBy(jobs, (job) => job.id),
      (job) => {
        const hasChanged = changedJobIds.delete(job.id);

        // A failure can leave new details beside an old bill, so the next run fetches both again.
        return prefetchJob(api, queryClient, job, hasChanged).catch(
          () => void changedJobIds.add(job.id),
        );
      },
    ),
  );

  useEffect(
    () => (isSocketReady ? startPrefetch() : undefined),
    [isSocketReady, updatedAtMs],
  );
}
