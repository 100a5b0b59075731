import { ApiError } from "@doorstep/contract/api-error";
import { RECORDED_PAYMENT_METHODS } from "@doorstep/domain/billing";
import type { JobType } from "@doorstep/domain/catalog";
import { DAY_MS } from "@doorstep/domain/time";
import { sortBy } from "es-toolkit/array";
import { buildIdParams, readBody } from "../../api-client";
import { getCyclicItem } from "../cycle";
import { DEMO_BUSINESS, DEMO_OWNER } from "../data/businesses";
import type { DemoContact } from "../data/contacts";
import type { Scenario, Simulation } from "../simulation";
import { startJob, type AssignedJob } from "./job-steps";

export interface OwnWork {
  jobType: JobType;
  title: string;
  priceCents: number;
  intervalWeeks?: 1 | 2 | 4;
}

interface OwnJobPlan {
  contact: DemoContact;
  work: OwnWork;
  slotStartMs: number;
  /** Varies the payment method. */
  variant: number;
}

export async function* workOwnJob(
  { job, assignee }: AssignedJob,
  variant: number,
): Scenario {
  yield* startJob({ job, assignee });

  yield Date.parse(job.slotEnd);
  await assignee.api.POST("/v1/jobs/{id}/payment/record", {
    ...buildIdParams(job.id),
    body: { method: getCyclicItem(RECORDED_PAYMENT_METHODS, variant) },
  });
}

/** The demo owner books a job for an own client and works it, with each repetition if it has any. */
export async function* bookAndWorkOwnJob(
  { accounts }: Simulation,
  { contact, work, slotStartMs, variant }: OwnJobPlan,
): Scenario {
  yield slotStartMs - 4 * DAY_MS;

  const owner = await accounts.getProfessional(DEMO_OWNER);
  const query = { search: contact.email };
  const contacts = await readBody(
    owner.api.GET("/v1/contacts", { params: { query } }),
  );
  const contactId = contacts.items[0]?.id;
  if (!contactId) throw new ApiError("not_found");

  const firstJob = await readBody(
    owner.api.POST("/v1/jobs", {
      body: {
        ...work,
        contactId,
        trade: DEMO_BUSINESS.trade,
        slotStart: new Date(slotStartMs).toISOString(),
      },
    }),
  );
  const contactJobs = await readBody(
    owner.api.GET("/v1/contacts/{id}/jobs", buildIdParams(contactId)),
  );
  const jobs = firstJob.seriesId
    ? contactJobs.items.filter((job) => job.seriesId === firstJob.seriesId)
    : [firstJob];

  for (const job of sortBy(jobs, ["slotStart"]))
    yield* workOwnJob({ job, assignee: owner }, variant);
}
