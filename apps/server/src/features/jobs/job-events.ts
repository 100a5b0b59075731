import type { JobEventType } from "@doorstep/domain/job-events";
import type { Transaction } from "../../platform/database/transaction";

/** Adds an entry to the job's timeline and returns its id. Chat lines, notifications and e-mails follow from it. */
export async function recordJobEvent(
  tx: Transaction,
  jobId: string,
  type: JobEventType,
  actorId: string | null,
): Promise<number> {
  const jobEvent = await tx.db
    .insertInto("jobEvents")
    .values({ jobId, type, actorId, occurredAt: tx.now })
    .returning("id")
    .executeTakeFirstOrThrow();

  tx.publishEvent("job.event_recorded", {
    jobId,
    jobEventId: jobEvent.id,
    type,
    actorId,
  });
  tx.announceChange({ topic: "job", id: jobId });

  return jobEvent.id;
}
