import { idSchema, instantSchema } from "@doorstep/contract/fields";
import type { Job, JobListQuery } from "@doorstep/contract/jobs";
import type { Page } from "@doorstep/contract/pagination";
import {
  JOB_STATUSES_BY_SEGMENT,
  type JobSegment,
} from "@doorstep/domain/job-machine";
import type {
  ClientActor,
  ProfessionalActor,
} from "@doorstep/domain/permissions";
import { memoize } from "es-toolkit";
import { sql } from "kysely";
import { z } from "zod";
import type { Database } from "../../platform/database/connection";
import { buildPage, decodeCursor } from "../../platform/database/pagination";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import { selectJobViews } from "./job-view";
import { buildStatusFilter } from "./status-filter";
import { IS_UNPAID } from "./unpaid-jobs";

type JobQuery = ReturnType<typeof selectJobViews>;

const sortKeySchema = z.object({
  isUnpaid: z.boolean(),
  slotStart: instantSchema,
  id: idSchema,
});

/** What determines the SQL text. */
interface ListVariant {
  role: "client" | ProfessionalActor["role"];
  segment: JobSegment;
  hasCursor: boolean;
}

interface ListParameters extends Partial<z.output<typeof sortKeySchema>> {
  actorId: string;
  businessId: string | null;
  rowCount: number;
}

function filterByActor(
  query: JobQuery,
  { role }: ListVariant,
  bindParameter: BindParameter<ListParameters>,
): JobQuery {
  if (role === "client")
    return query.where("jobs.clientId", "=", bindParameter("actorId"));

  const businessQuery = query.where(
    "jobs.businessId",
    "=",
    bindParameter("businessId"),
  );

  return role === "owner"
    ? businessQuery
    : businessQuery.where("jobs.assigneeId", "=", bindParameter("actorId"));
}

function sortSoonestFirst(
  query: JobQuery,
  { hasCursor }: ListVariant,
  bindParameter: BindParameter<ListParameters>,
): JobQuery {
  const sortedQuery = query.orderBy("slotStart").orderBy("jobs.id");

  return hasCursor
    ? sortedQuery.where(
        sql<boolean>`(slot_start, jobs.id) > (${bindParameter("slotStart")}, ${bindParameter("id")})`,
      )
    : sortedQuery;
}

function sortUnpaidThenLatestFirst(
  query: JobQuery,
  { hasCursor }: ListVariant,
  bindParameter: BindParameter<ListParameters>,
): JobQuery {
  const sortedQuery = query
    .orderBy(IS_UNPAID, "desc")
    .orderBy("slotStart", "desc")
    .orderBy("jobs.id", "desc");

  return hasCursor
    ? sortedQuery.where(
        sql<boolean>`(${IS_UNPAID}, slot_start, jobs.id) < (${bindParameter("isUnpaid")}, ${bindParameter("slotStart")}, ${bindParameter("id")})`,
      )
    : sortedQuery;
}

function precompileList(variant: ListVariant) {
  const sortJobs =
    variant.segment === "done" ? sortUnpaidThenLatestFirst : sortSoonestFirst;

  return precompileQuery((db, bindParameter: BindParameter<ListParameters>) => {
    const query = filterByActor(selectJobViews(db), variant, bindParameter);

    return sortJobs(query, variant, bindParameter)
      .where(buildStatusFilter(JOB_STATUSES_BY_SEGMENT[variant.segment]))
      .limit(bindParameter("rowCount"));
  });
}

const getListQuery = memoize(precompileList, { getCacheKey: JSON.stringify });

export async function listJobs(
  db: Database,
  actor: ProfessionalActor | ClientActor,
  { segment, cursor, limit }: JobListQuery,
): Promise<Page<Job>> {
  const isClient = actor.kind === "client";
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : null;
  const selectJobs = getListQuery({
    role: isClient ? "client" : actor.role,
    segment,
    hasCursor: after !== null,
  });

  const jobs = await selectJobs(db, {
    actorId: actor.id,
    businessId: isClient ? null : actor.businessId,
    rowCount: limit + 1,
    ...after,
  });

  return buildPage(jobs, limit, ({ status, slotStart, id }) => ({
    isUnpaid: status === "completed",
    slotStart,
    id,
  }));
}
