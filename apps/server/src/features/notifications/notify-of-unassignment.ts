import { getJobTypeLabel } from "@doorstep/domain/catalog";
import { formatVisitTime } from "@doorstep/domain/visit-time-format";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { createNotifications } from "./create-notifications";

/** Notifies a former assignee who is still in the team. They have lost access to the job, so it names no client. */
export async function notifyOfUnassignment(
  tx: Transaction,
  {
    jobId,
    formerAssigneeId,
    slotStart,
    eventId,
  }: DomainEvent<"job.unassigned">,
  locale: string,
): Promise<void> {
  const job = await tx.db
    .selectFrom("jobs")
    .innerJoin("businesses", "businesses.id", "jobs.businessId")
    .innerJoin("users", "users.businessId", "jobs.businessId")
    .select(["jobs.jobType", "businesses.timeZone"])
    .where("jobs.id", "=", jobId)
    .where("users.id", "=", formerAssigneeId)
    .executeTakeFirst();
  if (!job) return;

  const time = formatVisitTime(new Date(slotStart), {
    locale,
    timeZone: job.timeZone,
  });
  await createNotifications(tx, [
    {
      accountId: formerAssigneeId,
      sourceId: eventId,
      kind: "job",
      title: "Job given to someone else",
      body: `${getJobTypeLabel(job.jobType)} · ${time}`,
      path: "/calendar",
      jobId: null,
    },
  ]);
}
