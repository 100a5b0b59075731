import type { SeriesConflicts } from "@doorstep/contract/own-jobs";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { getJobRowFor } from "../jobs/jobs";

/** The horizon bounds the number of upcoming jobs in a series, so the list is not paged. */
export async function listSeriesConflicts(
  { db, ports }: Context,
  actor: ProfessionalActor,
  jobId: string,
): Promise<SeriesConflicts> {
  const { seriesId } = await getJobRowFor(db, actor, jobId);
  if (!seriesId) return { jobs: [] };

  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "slotStart"])
    .where("seriesId", "=", seriesId)
    .where("slotStart", ">", ports.clock.getNow())
    .where("status", "=", "booked")
    .where("needsRescheduling", "=", true)
    .where("id", "!=", jobId)
    .orderBy("slotStart")
    .execute();

  return { jobs };
}
