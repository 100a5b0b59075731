import { ApiError } from "@doorstep/contract/api-error";
import { canAccessThread, type ThreadParties } from "@doorstep/domain/chat";
import type { Actor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError } from "../../platform/database/rows";

export interface ThreadKey {
  offerId: string;
  businessId: string;
  clientId: string;
  channelUrl: string;
}

/** The ids of a thread's members. An assignee who has left the business is not one. */
export const MEMBER_IDS = sql<string[]>`
  array(
    select users.id from users
    where users.business_id = offers.business_id
      and (users.role = 'owner' or users.id = jobs.assignee_id)
  ) || job_requests.client_id
`.as("memberIds");

/** Selects what decides access to each offer's thread, whether or not the thread has a row yet. */
export function selectThreads(db: Database) {
  return db
    .selectFrom("offers")
    .innerJoin("jobRequests", "jobRequests.id", "offers.jobRequestId")
    .innerJoin("businesses", "businesses.id", "offers.businessId")
    .innerJoin("clients", "clients.id", "jobRequests.clientId")
    .leftJoin("jobs", "jobs.offerId", "offers.id")
    .select([
      "offers.id as offerId",
      "offers.businessId",
      "offers.status as offerStatus",
      "offers.expiresAt as offerExpiresAt",
      "jobRequests.clientId",
      "jobs.assigneeId",
      "businesses.closedAt as businessClosedAt",
      "clients.disabledAt as clientDisabledAt",
    ]);
}

/** Returns `thread`, or throws `not_found` or `access_denied`. */
export function authorizeThread<Thread extends ThreadParties>(
  actor: Actor,
  thread: Thread | undefined,
): Thread {
  if (!thread) throw createNotFoundError();
  if (!canAccessThread(actor, thread))
    throw new ApiError("access_denied", {
      message: "You aren't a member of this chat.",
    });

  return thread;
}
