import type { JobSegment } from "@doorstep/domain/job-machine";
import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "../../platform/runtime";
import {
  usePagingOptions,
  type ListUsage,
} from "../../platform/use-paging-options";

export function useJobList(segment: JobSegment, usage?: ListUsage) {
  return useApi().useInfiniteQuery(
    "get",
    "/v1/jobs",
    { params: { query: { segment } } },
    usePagingOptions(usage),
  );
}

export function useJob(id: string) {
  return useApi().useQuery("get", "/v1/jobs/{id}", {
    params: { path: { id } },
  });
}

/** Returns an `onSuccess` handler that shows the job from a write's response without waiting for a refetch. */
export function useSetJob(): (job: { id: string }) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  return (job) => {
    queryClient.setQueryData(
      api.queryOptions("get", "/v1/jobs/{id}", {
        params: { path: { id: job.id } },
      }).queryKey,
      job,
    );
  };
}
