/** Reads that apply the no-show deadline, so that they never show an overdue job as booked. */
import type { Job, JobDetail, JobListQuery } from "@doorstep/contract/jobs";
import type { Page } from "@doorstep/contract/pagination";
import type {
  ClientActor,
  ProfessionalActor,
} from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { getJobDetail } from "./get-job-detail";
import { listJobs } from "./list-jobs";
import { isOverdue, markNoShowsFor } from "./no-show-deadline";

export async function getCurrentJob(
  context: Context,
  actor: ProfessionalActor | ClientActor,
  jobId: string,
): Promise<JobDetail> {
  const job = await getJobDetail(context.db, actor, jobId);
  if (!isOverdue(job, context.ports.clock.getNow())) return job;

  await markNoShowsFor(context, actor);

  return getJobDetail(context.db, actor, jobId);
}

export async function listCurrentJobs(
  context: Context,
  actor: ProfessionalActor | ClientActor,
  query: JobListQuery,
): Promise<Page<Job>> {
  // An overdue job is missing from "done", so that segment's page cannot reveal one.
  if (query.segment !== "done") {
    const page = await listJobs(context.db, actor, query);
    const now = context.ports.clock.getNow();
    if (!page.items.some((job) => isOverdue(job, now))) return page;
  }

  await markNoShowsFor(context, actor);

  return listJobs(context.db, actor, query);
}
