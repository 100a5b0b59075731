import type { JobDetail } from "@doorstep/contract/jobs";
import type { Actor } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";
import { createNotFoundError } from "../../platform/database/rows";
import { getPhotoUrl } from "../media/photo-urls";
import { selectFurtherVisits } from "../schedule/visits";
import { CAN_EMAIL_CONTACT } from "./contact-email";
import { selectJobViews } from "./job-view";
import { authorizeJob } from "./jobs";

const selectJob = precompileQuery(
  (db, bindParameter: BindParameter<{ jobId: string }>) =>
    selectJobViews(db)
      .innerJoin("businesses", "businesses.id", "jobs.businessId")
      .leftJoin("contacts", "contacts.id", "jobs.contactId")
      .leftJoin("jobSeries", (join) =>
        join
          .onRef("jobSeries.id", "=", "jobs.seriesId")
          .on("jobSeries.endedAt", "is", null),
      )
      .select([
        "jobs.clientId",
        "jobs.description",
        "jobs.photoIds",
        "businesses.name as businessName",
        "businesses.slug as businessSlug",
        "contacts.phone as clientPhone",
        CAN_EMAIL_CONTACT.as("canEmailContact"),
        "jobSeries.intervalWeeks as seriesIntervalWeeks",
      ])
      .where("jobs.id", "=", bindParameter("jobId")),
);

const selectTimeline = precompileQuery(
  (db, bindParameter: BindParameter<{ jobId: string }>) =>
    db
      .selectFrom("jobEvents")
      .select(["id", "type", "occurredAt"])
      .where("jobId", "=", bindParameter("jobId"))
      .orderBy("id"),
);

const selectVisitTimes = precompileQuery(
  (db, bindParameter: BindParameter<{ jobId: string }>) =>
    selectFurtherVisits(db, bindParameter("jobId")).select([
      "startAt as start",
      "endAt as end",
    ]),
);

export async function getJobDetail(
  db: Database,
  actor: Actor,
  jobId: string,
): Promise<JobDetail> {
  const [job] = await selectJob(db, { jobId });
  if (!job) throw createNotFoundError();
  authorizeJob(actor, job);

  const [timeline, furtherVisits] = await Promise.all([
    selectTimeline(db, { jobId }),
    selectVisitTimes(db, { jobId }),
  ]);

  return {
    ...job,
    clientPhone: actor.kind === "client" ? null : job.clientPhone,
    canNotifyClient: job.clientId !== null || job.canEmailContact,
    photoUrls: job.photoIds.map(getPhotoUrl),
    furtherVisits,
    timeline,
  };
}
