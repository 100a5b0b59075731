import type { JobType } from "@doorstep/domain/catalog";
import {
  OPEN_JOB_STATUSES,
  type JobStatus,
} from "@doorstep/domain/job-machine";
import type { Database } from "@doorstep/server/platform/database/connection";
import type { SqlBool } from "kysely";
import type { Simulation } from "./simulation";

export interface ExistingJob {
  id: string;
  status: JobStatus;
  slotStart: Date;
  hasLineItems: SqlBool;
  assigneeEmail: string;
  homeownerEmail: string | null;
  contactEmail: string | null;
}

/** What the demo business has before a top-up. */
export interface DemoState {
  /** The job types of its open offers. */
  offeredJobTypes: JobType[];
  /** Its open jobs, and all jobs from today on. */
  jobs: ExistingJob[];
}

export async function canReceiveOffers(
  db: Database,
  businessId: string,
): Promise<boolean> {
  const business = await db
    .selectFrom("businesses")
    .select("id")
    .where("id", "=", businessId)
    .where((eb) =>
      eb.and({ closedAt: null, payoutsEnabled: true, offersPaused: false }),
    )
    .executeTakeFirst();

  return business !== undefined;
}

/** Reads the tables, because the API's job lists would turn overdue jobs into no-shows. */
export async function loadDemoState(
  simulation: Simulation,
  businessId: string,
): Promise<DemoState> {
  const { db } = simulation.server.context;

  const offers = await db
    .selectFrom("offers")
    .select("jobType")
    .where("businessId", "=", businessId)
    .where("status", "=", "pending")
    .where("expiresAt", ">", new Date(simulation.nowMs))
    .execute();

  const jobs = await db
    .selectFrom("jobs")
    .innerJoin("users", "users.id", "jobs.assigneeId")
    .leftJoin("clients", "clients.id", "jobs.clientId")
    .leftJoin("contacts", "contacts.id", "jobs.contactId")
    .select([
      "jobs.id",
      "jobs.status",
      "jobs.slotStart",
      "users.email as assigneeEmail",
      "clients.email as homeownerEmail",
      "contacts.email as contactEmail",
    ])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom("lineItems")
            .whereRef("lineItems.jobId", "=", "jobs.id"),
        )
        .as("hasLineItems"),
    )
    .where("jobs.businessId", "=", businessId)
    .where((eb) =>
      eb.or([
        eb("jobs.status", "in", OPEN_JOB_STATUSES),
        eb("jobs.slotStart", ">=", new Date(simulation.getTime(0, 0))),
      ]),
    )
    .execute();

  return { offeredJobTypes: offers.map(({ jobType }) => jobType), jobs };
}
