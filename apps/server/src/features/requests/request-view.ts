import type { JobRequest } from "@doorstep/contract/requests";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { getPhotoUrl } from "../media/photo-urls";

export interface RequestViewRow extends Row<"jobRequests"> {
  clientFirstName: string;
  clientRatingAvg: number | null;
  clientRatingCount: number | null;
}

/** Selects the columns of `RequestViewRow`. Callers add joins and filters. */
export function selectRequestViews(db: Database) {
  return db
    .selectFrom("jobRequests")
    .innerJoin("clients", "clients.id", "jobRequests.clientId")
    .leftJoin("ratingTotals", "ratingTotals.subjectId", "jobRequests.clientId")
    .selectAll("jobRequests")
    .select([
      "clients.firstName as clientFirstName",
      "ratingTotals.ratingAvg as clientRatingAvg",
      "ratingTotals.ratingCount as clientRatingCount",
    ]);
}

/** Response schemas drop every column that they do not name, such as the address and the card token. */
export function buildRequestView(row: RequestViewRow): JobRequest {
  return {
    ...row,
    clientRatingCount: row.clientRatingCount ?? 0,
    photoUrls: row.photoIds.map(getPhotoUrl),
    isDirect: row.targetBusinessId !== null,
  };
}
