import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { findJobOverview } from "../jobs/job-overview";
import { findPayment } from "../payments/payments";
import { notifyJobParticipants } from "./notify-job-participants";

/** Notifies the client, unless their payment has stopped waiting for them. The bill holds the URL; a push does not. */
export async function notifyOfClientAction(
  tx: Transaction,
  { jobId, eventId }: DomainEvent<"payment.client_action_required">,
): Promise<void> {
  const job = await findJobOverview(tx.db, jobId);
  const payment = await findPayment(tx.db, jobId);
  if (!job || !payment?.clientActionUrl) return;

  await notifyJobParticipants(tx, job, {
    rule: {
      kind: "payment",
      clientTitle: "Confirm your payment with your bank",
    },
    sourceId: eventId,
    actorId: null,
    detailText: null,
  });
}
