import { isJobOpen } from "@doorstep/domain/job-machine";
import { buildIdParams, readBody } from "../api-client";
import { DEMO_TEAM } from "./data/businesses";
import { CONTACTS } from "./data/contacts";
import { HOMEOWNERS } from "./data/homeowners";
import type { DemoState, ExistingJob } from "./demo-state";
import { workAndRateJob } from "./scenarios/job-steps";
import { workOwnJob } from "./scenarios/own-jobs";
import type { Scenario, Simulation } from "./simulation";

/** Works the job at its booked time, provided that both its assignee and its client belong to the demo. */
async function* workOverdueJob(
  { accounts }: Simulation,
  { id, slotStart, assigneeEmail, homeownerEmail, contactEmail }: ExistingJob,
  variant: number,
): Scenario {
  const professional = DEMO_TEAM.find(({ email }) => email === assigneeEmail);
  const homeowner = HOMEOWNERS.find(({ email }) => email === homeownerEmail);
  const isDemoContact = CONTACTS.some(({ email }) => email === contactEmail);
  if (!professional || !(homeowner || isDemoContact)) return;

  yield slotStart.getTime();
  const assignee = await accounts.getProfessional(professional);
  const job = await readBody(
    assignee.api.GET("/v1/jobs/{id}", buildIdParams(id)),
  );

  if (homeowner) {
    const client = await accounts.getHomeowner(homeowner);
    yield* workAndRateJob({ job, assignee, client }, variant);
  } else {
    yield* workOwnJob({ job, assignee }, variant);
  }
}

/** A started job that has line items is left alone, since its bill may be the developer's. */
function isOverdue(job: ExistingJob, nowMs: number): boolean {
  const isUnbilled = job.status === "booked" || !job.hasLineItems;

  return isJobOpen(job) && isUnbilled && job.slotStart.getTime() < nowMs;
}

/** Works the jobs whose time came while the server was stopped, which would otherwise all be no-shows. */
export function listCatchUpScenarios(
  simulation: Simulation,
  { jobs }: DemoState,
): Scenario[] {
  return jobs
    .filter((job) => isOverdue(job, simulation.nowMs))
    .map((job, index) => workOverdueJob(simulation, job, index));
}
