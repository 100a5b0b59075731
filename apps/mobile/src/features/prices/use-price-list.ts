import { keepPreviousData } from "@tanstack/react-query";
import { useApi } from "../../platform/runtime";
import { useDebouncedSearch } from "../../platform/use-debounced-search";
import { usePagingOptions } from "../../platform/use-paging-options";

export function usePriceList(typedSearch: string) {
  const search = useDebouncedSearch(typedSearch);

  return useApi().useInfiniteQuery(
    "get",
    "/v1/price-items",
    { params: { query: { search } } },
    {
      ...usePagingOptions(),
      placeholderData: keepPreviousData,
      // Only the full list is kept for offline use.
      ...(search !== "" && { gcTime: 0 }),
    },
  );
}
