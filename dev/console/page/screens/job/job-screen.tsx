import { getChannelUrl } from "@doorstep/contract/channel-url";
import { JOB_EVENT_LABELS } from "@doorstep/domain/job-events";
import { isJobOpen } from "@doorstep/domain/job-machine";
import type { VNode } from "preact";
import { buildIdParams, readBody, type Schemas } from "../../../../api-client";
import { ActionButton } from "../../components/action-button";
import { PhotoGrid } from "../../components/photos";
import { QueryView } from "../../components/query-view";
import { StatusBadge } from "../../components/status-badge";
import { api } from "../../platform/api";
import {
  formatPriceRange,
  formatTime,
  formatTimeRange,
} from "../../platform/format";
import { useQuery } from "../../platform/queries";
import { AttendanceNotice } from "./attendance-notice";
import { BillCard } from "./bill-card";
import { RatingCard } from "./rating-card";

interface JobProps {
  job: Schemas["JobDetail"];
}

function JobSummary({ job }: JobProps): VNode {
  const visits = [
    { start: job.slotStart, end: job.slotEnd },
    ...job.furtherVisits,
  ];

  return (
    <section class="card stack">
      <dl>
        <dt>Who</dt>
        <dd>
          {job.assigneeName} of{" "}
          <a href={`#/pros/${job.businessSlug}`}>{job.businessName}</a>
        </dd>
        <dt>When</dt>
        {visits.map(({ start, end }) => (
          <dd key={start}>{formatTimeRange(start, end)}</dd>
        ))}
        <dt>Where</dt>
        <dd>{job.addressText}</dd>
        <dt>Quote</dt>
        <dd>
          {formatPriceRange({
            minCents: job.quoteMinCents,
            maxCents: job.quoteMaxCents,
          })}
          {job.taxRatePpm > 0 && " plus tax"}
        </dd>
      </dl>
      <div class="row">
        {job.offerId && (
          <a
            class="button secondary"
            href={`#/chat/${getChannelUrl(job.offerId)}`}
          >
            Open chat
          </a>
        )}
        {!isJobOpen(job) && (
          <a class="button secondary" href={`#/new/${job.businessSlug}`}>
            Book again
          </a>
        )}
      </div>
    </section>
  );
}

function Timeline({ job }: JobProps): VNode {
  return (
    <section class="card stack tight">
      <h2>Timeline</h2>
      {job.timeline.map(({ id, type, occurredAt }) => (
        <div key={id} class="split">
          {JOB_EVENT_LABELS[type]}
          <time class="muted">{formatTime(occurredAt)}</time>
        </div>
      ))}
    </section>
  );
}

export function JobScreen({ jobId }: { jobId: string }): VNode {
  const query = useQuery({
    queryKey: ["job", jobId],
    queryFn: () =>
      readBody(api.GET("/v1/client/jobs/{id}", buildIdParams(jobId))),
  });

  return (
    <QueryView query={query}>
      {(job) => (
        <>
          <div class="split">
            <h1>{job.title}</h1>
            <StatusBadge status={job.status} />
          </div>
          <AttendanceNotice job={job} />
          <JobSummary job={job} />
          <BillCard jobId={jobId} />
          {job.status === "paid" && <RatingCard job={job} />}
          <section class="card stack">
            <PhotoGrid urls={job.photoUrls} />
            <p>{job.description}</p>
          </section>
          <Timeline job={job} />
          {job.status === "booked" && (
            <ActionButton
              label="Cancel job"
              variant="danger"
              confirmation={`Cancel this job? We'll tell ${job.businessName}.`}
              action={() =>
                api.POST("/v1/client/jobs/{id}/cancel", buildIdParams(jobId))
              }
            />
          )}
        </>
      )}
    </QueryView>
  );
}
