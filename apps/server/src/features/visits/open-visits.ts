import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import { loadPeople, type Person } from "../schedule/load-people";
import { selectVisits, type Visit } from "../schedule/visits";

/** Lists the visits of `jobs` that remain to be worked, earliest first. They follow the job to a new assignee. */
export async function listOpenVisits(
  db: Database,
  jobs: readonly Row<"jobs">[],
  now: Date,
): Promise<Visit[]> {
  const statusByJobId = new Map(jobs.map((job) => [job.id, job.status]));
  const visits = await selectVisits(db)
    .where("jobId", "=", matchAny([...statusByJobId.keys()]))
    .execute();

  return visits.filter(
    (visit) =>
      visit.needsRescheduling ||
      visit.endAt > now ||
      statusByJobId.get(visit.jobId) !== "in_progress",
  );
}

/** Loads everyone in the business with calendars that cover `now` and all `visits`. */
export function loadPeopleForVisits(
  db: Database,
  businessId: string,
  visits: readonly Visit[],
  now: Date,
): Promise<Person[]> {
  const timesMs = [
    now,
    ...visits.flatMap((visit) => [visit.startAt, visit.endAt]),
  ].map(Number);

  return loadPeople(db, {
    businessIds: [businessId],
    window: { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) },
  });
}
