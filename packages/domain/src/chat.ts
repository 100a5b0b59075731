import { getOfferStatus, type OfferStatus } from "./offer-machine";
import { canAccessJob, isOwnerOf, type Actor } from "./permissions";

export const READ_ONLY_REASONS = ["offer_ended", "account_closed"] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

export interface ThreadParties {
  businessId: string;
  clientId: string;
  /** Null until the offer is accepted. */
  assigneeId: string | null;
}

interface ThreadLifecycle {
  offerStatus: OfferStatus;
  offerExpiresAt: Date;
  businessClosedAt: Date | null;
  clientDisabledAt: Date | null;
}

/** The members are the client, the business's owner and, once there is a job, its assignee. */
export function canAccessThread(
  actor: Actor,
  { businessId, clientId, assigneeId }: ThreadParties,
): boolean {
  if (assigneeId !== null)
    return canAccessJob(actor, { businessId, clientId, assigneeId });

  return actor.kind === "client"
    ? actor.id === clientId
    : isOwnerOf(actor, businessId);
}

/** Returns null while the thread accepts messages. */
export function getReadOnlyReason(
  thread: ThreadLifecycle,
  now: Date,
): ReadOnlyReason | null {
  const status = getOfferStatus(
    { status: thread.offerStatus, expiresAt: thread.offerExpiresAt },
    now,
  );
  if (status !== "pending" && status !== "accepted") return "offer_ended";

  return (thread.businessClosedAt ?? thread.clientDisabledAt)
    ? "account_closed"
    : null;
}
