import type { QueryObserverResult } from "@tanstack/query-core";
import { buildIdParams, readBody, type Schemas } from "../../../../api-client";
import { api } from "../../platform/api";
import { useQuery } from "../../platform/queries";

export function useBill(jobId: string): QueryObserverResult<Schemas["Bill"]> {
  return useQuery({
    queryKey: ["bill", jobId],
    queryFn: () =>
      readBody(api.GET("/v1/client/jobs/{id}/bill", buildIdParams(jobId))),
  });
}
