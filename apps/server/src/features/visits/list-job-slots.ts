import type { JobSlotQuery } from "@doorstep/contract/visits";
import type { WeekSlotOptions } from "@doorstep/contract/week-slots";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getJobRowFor } from "../jobs/jobs";
import { selectVisits, type Visit } from "../schedule/visits";
import { getWeekSlotOptions } from "../schedule/week-slot-options";
import { assertCanAssign } from "./change-booking";
import { getVisitMinutes } from "./visit-slots";

async function findVisitToMove(
  db: Database,
  job: Row<"jobs">,
  visitId: string | undefined,
): Promise<Visit | undefined> {
  const visits = await selectVisits(db).where("jobId", "=", job.id).execute();

  return visits.find((visit) =>
    visitId
      ? visit.id === visitId
      : job.status === "booked" && visit.isFirstVisit,
  );
}

/** Lists the slots to which a booked job can move or, with `query.visitId`, those for that further visit. */
export async function listJobSlots(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  query: JobSlotQuery,
): Promise<WeekSlotOptions> {
  const job = await getJobRowFor(context.db, actor, jobId);
  const { assigneeId = job.assigneeId } = query;
  assertCanAssign(actor, assigneeId);

  const visit = await findVisitToMove(context.db, job, query.visitId);
  const canChangeAssignee = actor.role === "owner" && visit?.isFirstVisit;

  return getWeekSlotOptions(context, {
    businessId: job.businessId,
    trade: job.trade,
    presentAssigneeId: job.assigneeId,
    from: query.from,
    durationMinutes: query.durationMinutes ?? getVisitMinutes(job, visit),
    ignoredReservationId: visit?.id,
    ...(canChangeAssignee ? { assigneeId } : { onlyPersonId: job.assigneeId }),
  });
}
