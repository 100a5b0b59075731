import type { Database } from "../../../platform/database/connection";
import { matchAny } from "../../../platform/database/expressions";
import { selectJobIdsOfClient } from "../client-records";

/** The keys of the rows that concern one account. A list is empty where it does not apply to the account's kind. */
export interface ErasureScope {
  accountIds: string[];
  /** The address of a user. A client's address may also be that of a user who stays. */
  userEmails: string[];
  ownedBusinessIds: string[];
  /** The offers for a client's requests. */
  offerIds: string[];
  /** Every job of a client, or of an owner's business. */
  jobIds: string[];
  /** Excludes the jobs of an owner's marketplace clients, whose details are their own. */
  anonymizedJobIds: string[];
  /** Ratings of clients on the user's jobs. They store no author, so each counts as the assignee's. */
  givenRatingIds: string[];
  /** The subjects of the ratings that the account has received. */
  ratedIds: string[];
  /** The offers and sent messages that other people were notified of. */
  notificationSourceIds: string[];
}

async function listIds(query: {
  execute: () => Promise<{ id: string }[]>;
}): Promise<string[]> {
  const rows = await query.execute();

  return rows.map((row) => row.id);
}

/** Reads every key before any row changes, so that no table's policy depends on another's. */
export async function loadErasureScope(
  db: Database,
  accountId: string,
): Promise<ErasureScope> {
  const user = await db
    .selectFrom("users")
    .select(["email", "role", "businessId"])
    .where("id", "=", accountId)
    .executeTakeFirst();
  const ownedBusinessIds =
    user?.role === "owner" && user.businessId ? [user.businessId] : [];

  const clientJobIds = await listIds(selectJobIdsOfClient(db, accountId));
  const businessJobs = db
    .selectFrom("jobs")
    .select("id")
    .where("businessId", "=", matchAny(ownedBusinessIds));
  const ownClientJobs = businessJobs.where("clientId", "is", null);
  const offers = db
    .selectFrom("offers")
    .innerJoin("jobRequests", "jobRequests.id", "offers.jobRequestId")
    .select("offers.id")
    .where("jobRequests.clientId", "=", accountId);
  const givenRatings = db
    .selectFrom("ratings")
    .innerJoin("jobs", "jobs.id", "ratings.jobId")
    .select("ratings.id")
    .where("jobs.assigneeId", "=", accountId)
    .where("ratings.fromRole", "=", "pro");
  const sentMessages = db
    .selectFrom("messages")
    .select("id")
    .where("senderId", "=", accountId);

  return {
    accountIds: [accountId],
    userEmails: user ? [user.email] : [],
    ownedBusinessIds,
    offerIds: await listIds(offers),
    jobIds: [...clientJobIds, ...(await listIds(businessJobs))],
    anonymizedJobIds: [...clientJobIds, ...(await listIds(ownClientJobs))],
    givenRatingIds: await listIds(givenRatings),
    ratedIds: [accountId, ...ownedBusinessIds],
    notificationSourceIds: await listIds(offers.union(sentMessages)),
  };
}
