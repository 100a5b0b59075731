import {
  getTitlesByRecipient,
  type JobNotificationRule,
} from "@doorstep/domain/job-notifications";
import { compact } from "es-toolkit";
import type { Transaction } from "../../platform/database/transaction";
import type { JobOverview } from "../jobs/job-overview";
import { createNotifications } from "./create-notifications";

interface JobNotification {
  rule: JobNotificationRule;
  sourceId: string;
  actorId: string | null;
  /** The last part of the body, such as a time or an amount. */
  detailText: string | null;
}

/** The body names the job and the other side: the business to the client, and the client to a professional. */
export async function notifyJobParticipants(
  tx: Transaction,
  job: JobOverview,
  { rule, sourceId, actorId, detailText }: JobNotification,
): Promise<void> {
  const titlesByRecipient = getTitlesByRecipient(rule, job, actorId);

  await createNotifications(
    tx,
    [...titlesByRecipient].map(([accountId, title]) => {
      const otherSideName =
        accountId === job.clientId ? job.businessName : job.clientName;

      return {
        accountId,
        sourceId,
        kind: rule.kind,
        title,
        body: compact([job.title, otherSideName, detailText]).join(" · "),
        path: `/jobs/${job.id}`,
        jobId: job.id,
      };
    }),
  );
}
