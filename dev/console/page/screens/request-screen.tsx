import { upperFirst } from "es-toolkit/string";
import type { VNode } from "preact";
import { useEffect } from "preact/hooks";
import { buildIdParams, readBody, type Schemas } from "../../../api-client";
import { ActionButton } from "../components/action-button";
import { PhotoGrid } from "../components/photos";
import { QueryView } from "../components/query-view";
import { StatusBadge } from "../components/status-badge";
import { api } from "../platform/api";
import { formatBusinessCount, formatTimeRange } from "../platform/format";
import { useQuery } from "../platform/queries";
import { replacePath } from "../platform/router";

function UnbookedRequest({
  request,
}: {
  request: Schemas["ClientJobRequest"];
}): VNode {
  const isOpen = request.status === "open";

  return (
    <>
      <div class="split">
        <h1>{upperFirst(request.aiIssue)}</h1>
        <StatusBadge status={request.status} />
      </div>
      {isOpen && (
        <p class="notice info" role="status">
          {request.pendingOfferCount > 0
            ? `Offered to ${formatBusinessCount(request.pendingOfferCount)}. The first to accept gets the job.`
            : "No business has this job on offer right now. To try other times, withdraw it and post again."}
        </p>
      )}
      <section class="card stack">
        <PhotoGrid urls={request.photoUrls} />
        <p>{request.description}</p>
        <dl>
          <dt>When</dt>
          <dd>{formatTimeRange(request.windowStart, request.windowEnd)}</dd>
          <dt>Where</dt>
          <dd>{request.addressText}</dd>
        </dl>
      </section>
      {isOpen && (
        <ActionButton
          label="Withdraw job"
          variant="danger"
          confirmation="Withdraw this job? No business will be able to accept it."
          action={() =>
            api.POST(
              "/v1/client/requests/{id}/withdraw",
              buildIdParams(request.id),
            )
          }
        />
      )}
    </>
  );
}

/** Redirects to the job's screen when a business accepts. */
export function RequestScreen({ requestId }: { requestId: string }): VNode {
  const query = useQuery({
    queryKey: ["request", requestId],
    queryFn: () =>
      readBody(api.GET("/v1/client/requests/{id}", buildIdParams(requestId))),
  });

  const jobId = query.data?.jobId;
  useEffect(() => {
    if (jobId) replacePath(`/jobs/${jobId}`);
  }, [jobId]);

  return (
    <QueryView query={query}>
      {(request) => !request.jobId && <UnbookedRequest request={request} />}
    </QueryView>
  );
}
