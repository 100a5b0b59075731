import { getNoShowMark } from "@doorstep/domain/no-show-mark";
import type { Database } from "../../platform/database/connection";
import { notifyChanges } from "../../platform/live/changes";
import { closeSupportFlag } from "../support/support-flags";

/** Closes a dispute's flag and restores the client's mark. Resolves to false when no open dispute has `supportFlagId`. */
export function upholdNoShow(
  db: Database,
  supportFlagId: string,
  now: Date,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const job = await transaction
      .selectFrom("jobs")
      .innerJoin("supportFlags", "supportFlags.jobId", "jobs.id")
      .selectAll("jobs")
      .where("supportFlags.id", "=", supportFlagId)
      .where("supportFlags.reason", "=", "no_show_disputed")
      .where("supportFlags.closedAt", "is", null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!job) return false;

    // A no-show that the professional has since withdrawn has no mark, and gets none.
    await transaction
      .updateTable("jobs")
      .set({ noShowMark: getNoShowMark(job) })
      .where("id", "=", job.id)
      .where("noShowMark", "=", "disputed")
      .execute();
    await notifyChanges(transaction, [{ topic: "job", id: job.id }]);

    return closeSupportFlag(transaction, supportFlagId, now);
  });
}
