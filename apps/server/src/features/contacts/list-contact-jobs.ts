import { idSchema, instantSchema } from "@doorstep/contract/fields";
import type { Job } from "@doorstep/contract/jobs";
import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { z } from "zod";
import type { Database } from "../../platform/database/connection";
import { fetchPage } from "../../platform/database/pagination";
import { selectJobViews } from "../jobs/job-view";
import { IS_UNPAID } from "../jobs/unpaid-jobs";
import { getContact } from "./contact-view";

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

export async function listContactJobs(
  db: Database,
  actor: ProfessionalActor,
  contactId: string,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  const contact = await getContact(db, actor, contactId);
  const query = selectJobViews(db).where("jobs.contactId", "=", contact.id);

  return fetchPage(query, pageQuery, {
    columns: [IS_UNPAID, "jobs.slotStart", "jobs.id"],
    direction: "desc",
    keySchema: sortKeySchema,
    getSortKey: (job) => [job.status === "completed", job.slotStart, job.id],
  });
}
