import type {
  BusinessClosure,
  DeletionPreview,
} from "@doorstep/contract/deletion";
import { BUSINESS_CLOSURE_ACTIONS } from "@doorstep/domain/deletion";
import {
  OPEN_JOB_STATUSES,
  type JobStatus,
} from "@doorstep/domain/job-machine";
import { isProfessional, type UserActor } from "@doorstep/domain/permissions";
import { partition } from "es-toolkit";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { buildStatusFilter } from "../jobs/status-filter";
import { countVisibleOffers } from "../offers/business-offers";
import { getUnpaidTotals } from "../payments/list-payments";
import { getTeam } from "../teams/get-team";

function listOpenJobs(
  db: Database,
  filter: { businessId: string; assigneeId?: string },
): Promise<{ status: JobStatus }[]> {
  return db
    .selectFrom("jobs")
    .select("status")
    .where((eb) => eb.and(filter))
    .where(buildStatusFilter(OPEN_JOB_STATUSES))
    .execute();
}

async function previewBusinessClosure(
  context: Context,
  businessId: string,
): Promise<BusinessClosure> {
  const { db } = context;

  const [cancelledJobs, startedJobs] = partition(
    await listOpenJobs(db, { businessId }),
    ({ status }) => BUSINESS_CLOSURE_ACTIONS[status] === "cancel",
  );
  const { seriesCount } = await db
    .selectFrom("jobSeries")
    .select((eb) => eb.fn.countAll<number>().as("seriesCount"))
    .where("businessId", "=", businessId)
    .where("endedAt", "is", null)
    .executeTakeFirstOrThrow();
  const { members, invitations } = await getTeam(db, businessId);
  const { unpaidCents, notRequestedCount } = await getUnpaidTotals(
    db,
    businessId,
  );

  return {
    pendingOfferCount: await countVisibleOffers(context, businessId),
    cancelledJobCount: cancelledJobs.length,
    unbilledJobCount: startedJobs.length + notRequestedCount,
    seriesCount,
    memberCount: members.length,
    invitationCount: invitations.length,
    unpaidCents,
  };
}

export async function getDeletionPreview(
  context: Context,
  actor: UserActor,
): Promise<DeletionPreview> {
  if (!isProfessional(actor))
    return { businessClosure: null, teamRemoval: null };

  if (actor.role === "owner")
    return {
      businessClosure: await previewBusinessClosure(context, actor.businessId),
      teamRemoval: null,
    };

  const openJobs = await listOpenJobs(context.db, {
    businessId: actor.businessId,
    assigneeId: actor.id,
  });

  return {
    businessClosure: null,
    teamRemoval: { openJobCount: openJobs.length },
  };
}
