import type { Booking } from "@doorstep/contract/schedule";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import type { Transaction } from "../../platform/database/transaction";

type Viewer = Pick<ProfessionalActor, "id" | "role" | "businessId">;

/**
 * Selects the reservations of the jobs that `viewer` can access, soonest first. A worked visit keeps
 * its user id after a reassignment or a removal from the team, so that id does not imply access.
 */
export function selectBookings(db: Database, viewer: Viewer) {
  return db
    .selectFrom("reservations")
    .innerJoinLateral(
      // The limit keeps the planner from starting at jobs, which would read the business's whole history.
      (eb) =>
        eb
          .selectFrom("jobs")
          .selectAll()
          .whereRef("jobs.id", "=", "reservations.jobId")
          .limit(sql.lit(1))
          .as("jobs"),
      (join) => join.onTrue(),
    )
    .select([
      "reservations.id",
      "reservations.jobId",
      "reservations.userId",
      "reservations.startAt as start",
      "reservations.endAt as end",
      "reservations.isFirstVisit",
      "jobs.status",
      "jobs.jobType",
      "jobs.title",
      "jobs.clientName",
    ])
    .where("jobs.businessId", "=", viewer.businessId)
    .$if(viewer.role === "member", (query) =>
      query.where("jobs.assigneeId", "=", viewer.id),
    )
    .orderBy("reservations.startAt");
}

export function listUpcomingBookings(
  tx: Transaction,
  viewer: Viewer,
  userId: string,
): Promise<Booking[]> {
  return selectBookings(tx.db, viewer)
    .where("reservations.userId", "=", userId)
    .where("reservations.endAt", ">", tx.now)
    .execute();
}
