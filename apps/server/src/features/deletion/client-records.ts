import type { Database } from "../../platform/database/connection";

/** Selects the client's marketplace jobs, and the jobs that a business booked for them from its client list. */
export function selectJobIdsOfClient(db: Database, clientId: string) {
  return db
    .selectFrom("jobs")
    .select("id")
    .where((eb) => eb.or({ clientId, contactClientId: clientId }));
}
