import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type { Review } from "@doorstep/contract/profiles";
import type { Database } from "../../platform/database/connection";
import {
  fetchPage,
  timeAndIdKeySchema,
} from "../../platform/database/pagination";

export function listReviews(
  db: Database,
  businessId: string,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  const query = db
    .selectFrom("ratings")
    .innerJoin("jobs", "jobs.id", "ratings.jobId")
    .select([
      "ratings.id",
      "ratings.stars",
      "ratings.comment",
      "ratings.createdAt",
      "jobs.clientName as clientFirstName",
      "jobs.jobType",
    ])
    .where("ratings.subjectId", "=", businessId)
    .where("ratings.revealedAt", "is not", null);

  return fetchPage(query, pageQuery, {
    columns: ["ratings.createdAt", "ratings.id"],
    direction: "desc",
    keySchema: timeAndIdKeySchema,
    getSortKey: ({ createdAt, id }) => [createdAt, id],
  });
}
