import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";

export function useTimeOffList(userId: string) {
  return useApi().useInfiniteQuery(
    "get",
    "/v1/users/{id}/time-off",
    { params: { path: { id: userId } } },
    usePagingOptions(),
  );
}
