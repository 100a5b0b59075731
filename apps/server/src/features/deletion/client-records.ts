import type { Database } from "../../platform/database/connection";

export function selectContactIds(db: Database, clientId: string) {
  return db
    .selectFrom("contacts")
    .select("id")
    .where("clientId", "=", clientId);
}

/** Selects the client's marketplace jobs, and the jobs that a business booked for them from its client list. */
export function selectJobIdsOfClient(db: Database, clientId: string) {
  const jobIds = db.selectFrom("jobs").select("jobs.id");

  // A deleted contact's jobs are recognized only by their copy of the name and address.
  const jobIdsOfDeletedContacts = jobIds
    .innerJoin("jobs as marketplaceJobs", (join) =>
      join
        .onRef("marketplaceJobs.businessId", "=", "jobs.businessId")
        .onRef("marketplaceJobs.clientName", "=", "jobs.clientName")
        .onRef("marketplaceJobs.addressText", "=", "jobs.addressText"),
    )
    .where("marketplaceJobs.clientId", "=", clientId)
    .where("jobs.clientId", "is", null)
    .where("jobs.contactId", "is", null);

  return jobIds
    .where("clientId", "=", clientId)
    .union(jobIds.where("contactId", "in", selectContactIds(db, clientId)))
    .union(jobIdsOfDeletedContacts);
}
