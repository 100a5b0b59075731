import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "../../platform/runtime";

export function useJobRatings(jobId: string) {
  return useApi().useQuery(
    "get",
    "/v1/jobs/{id}/ratings",
    { params: { path: { id: jobId } } },
    // The section mounts when the job becomes paid, and a result from before payment is then outdated.
    {
      refetchOnMount: (query) =>
        query.state.data?.closesAt === null ? "always" : true,
    },
  );
}

/** The response replaces the cached ratings, so the saved rating shows without waiting for a refetch. */
export function useRateClient() {
  const api = useApi();
  const queryClient = useQueryClient();

  return api.useMutation("post", "/v1/jobs/{id}/ratings", {
    onSuccess(ratings, { params }) {
      queryClient.setQueryData(
        api.queryOptions("get", "/v1/jobs/{id}/ratings", { params }).queryKey,
        ratings,
      );
    },
  });
}
