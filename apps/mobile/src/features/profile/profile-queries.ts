import { useBusiness } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";

export function usePublicProfile() {
  const { slug } = useBusiness();

  return useApi().useQuery("get", "/v1/public/profiles/{slug}", {
    params: { path: { slug } },
  });
}

export function useReviewList() {
  const { slug } = useBusiness();

  return useApi().useInfiniteQuery(
    "get",
    "/v1/public/profiles/{slug}/reviews",
    { params: { path: { slug } } },
    usePagingOptions(),
  );
}
