import type { JobSegment } from "@doorstep/domain/job-machine";
import { upperFirst } from "es-toolkit/string";
import type { VNode } from "preact";
import type { Schemas } from "../../../api-client";
import { ListRow } from "../components/list-row";
import { QueryView } from "../components/query-view";
import { StatusBadge } from "../components/status-badge";
import { api, fetchAllPages } from "../platform/api";
import { formatTimeRange } from "../platform/format";
import { useQuery } from "../platform/queries";

interface Entry {
  path: string;
  title: string;
  detail: string;
  status: Schemas["Job" | "ClientJobRequest"]["status"];
}

async function fetchJobEntries(segment: JobSegment): Promise<Entry[]> {
  const jobs = await fetchAllPages((page) =>
    api.GET("/v1/client/jobs", { params: { query: { ...page, segment } } }),
  );

  return jobs.map(({ id, title, status, slotStart, slotEnd }) => ({
    path: `/jobs/${id}`,
    title,
    detail: formatTimeRange(slotStart, slotEnd),
    status,
  }));
}

async function fetchRequestEntries(): Promise<Entry[]> {
  const requests = await fetchAllPages((query) =>
    api.GET("/v1/client/requests", { params: { query } }),
  );

  return requests
    .filter(({ jobId }) => !jobId)
    .map(({ id, aiIssue, status, windowStart, windowEnd }) => ({
      path: `/requests/${id}`,
      title: upperFirst(aiIssue),
      detail: formatTimeRange(windowStart, windowEnd),
      status,
    }));
}

async function fetchSections(): Promise<{ title: string; entries: Entry[] }[]> {
  const [requests, inProgress, upcoming, done] = await Promise.all([
    fetchRequestEntries(),
    fetchJobEntries("in_progress"),
    fetchJobEntries("upcoming"),
    fetchJobEntries("done"),
  ]);

  return [
    { title: "In progress", entries: inProgress },
    {
      title: "Posted",
      entries: requests.filter(({ status }) => status === "open"),
    },
    { title: "Upcoming", entries: upcoming },
    { title: "Done", entries: done },
    {
      title: "Never booked",
      entries: requests.filter(({ status }) => status !== "open"),
    },
  ].filter(({ entries }) => entries.length > 0);
}

export function HomeScreen(): VNode {
  const query = useQuery({ queryKey: ["home"], queryFn: fetchSections });

  return (
    <>
      <div class="split">
        <h1>My jobs</h1>
        <a class="button primary" href="#/new">
          Post a job
        </a>
      </div>
      {query.data?.length === 0 && (
        <p class="card muted">
          No jobs yet. Post one to see a fair price right away.
        </p>
      )}
      <QueryView query={query}>
        {(sections) =>
          sections.map(({ title, entries }) => (
            <section key={title} class="stack tight">
              <h2>{title}</h2>
              <div class="list">
                {entries.map(({ status, ...entry }) => (
                  <ListRow key={entry.path} {...entry}>
                    <StatusBadge status={status} />
                  </ListRow>
                ))}
              </div>
            </section>
          ))
        }
      </QueryView>
    </>
  );
}
