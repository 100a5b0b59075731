import { createRatio, type Ratio } from "@doorstep/domain/ratio";
import type { Interval } from "@doorstep/domain/time";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";

const MIN_REPEAT_JOB_COUNT = 2;

/**
 * One person's marketplace jobs and own-client jobs share this key, through the contact's client.
 * It is null for an own-client job whose contact was deleted.
 */
const CLIENT_KEY = sql<
  string | null
>`coalesce(jobs.client_id, contacts.client_id, jobs.contact_id)`;

/** Returns the share of the period's paying clients who have paid for two or more jobs by its end. */
export async function getRepeatClientShare(
  db: Database,
  businessId: string,
  period: Interval,
): Promise<Ratio> {
  const payingClients = db
    .selectFrom("payments")
    .innerJoin("jobs", "jobs.id", "payments.jobId")
    .leftJoin("contacts", "contacts.id", "jobs.contactId")
    .select((eb) => eb.fn.countAll<number>().as("jobCount"))
    .where("payments.businessId", "=", businessId)
    .where("payments.status", "=", "succeeded")
    .where("payments.paidAt", "<", new Date(period.endMs))
    .where(CLIENT_KEY, "is not", null)
    .groupBy(CLIENT_KEY)
    .having(
      (eb) => eb.fn.max("payments.paidAt"),
      ">=",
      new Date(period.startMs),
    );

  const { repeatClientCount, clientCount } = await db
    .selectFrom(payingClients.as("payingClients"))
    .select((eb) => [
      eb.fn
        .countAll<number>()
        .filterWhere("jobCount", ">=", MIN_REPEAT_JOB_COUNT)
        .as("repeatClientCount"),
      eb.fn.countAll<number>().as("clientCount"),
    ])
    .executeTakeFirstOrThrow();

  return createRatio(repeatClientCount, clientCount);
}
