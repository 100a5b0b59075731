import type { Point } from "@doorstep/domain/geo";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { delay } from "es-toolkit/promise";
import { readData } from "../../platform/http-client";
import { useRuntime, type Schemas } from "../../platform/runtime";

const DEBOUNCE_MS = 400;

export type PlaceLookup = { postcode: string } | Point;

export function usePlaceLookup(
  lookup: PlaceLookup | null,
): UseQueryResult<Schemas["Place"]> {
  const { http } = useRuntime();

  return useQuery({
    queryKey: ["post", "/v1/places/lookup", { body: lookup }],
    queryFn:
      lookup === null
        ? skipToken
        : async ({ signal }) => {
            // A new `lookup` aborts `signal`, so a postcode that is still being typed sends no request.
            await delay(DEBOUNCE_MS, { signal });

            return readData(http.POST("/v1/places/lookup", { body: lookup }));
          },
    gcTime: 0,
  });
}
