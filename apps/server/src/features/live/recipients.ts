import type { Change } from "@doorstep/contract/live";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import { MEMBER_IDS, selectThreads } from "../chat/threads";
import { JOB_MEMBER_IDS } from "../jobs/job-member-ids";

/** The accounts that are notified of a change to the record `id`. */
interface Audience {
  id: string;
  memberIds: string[];
}

type AudienceLoader = (db: Database, ids: string[]) => Promise<Audience[]>;

const AUDIENCE_LOADERS: Record<Change["topic"], AudienceLoader> = {
  account: (_db, ids) =>
    Promise.resolve(ids.map((id) => ({ id, memberIds: [id] }))),

  business: (db, ids) =>
    db
      .selectFrom("businesses")
      .select([
        "id",
        sql<
          string[]
        >`array(select id from users where business_id = businesses.id)`.as(
          "memberIds",
        ),
      ])
      .where("id", "=", matchAny(ids))
      .execute(),

  request: (db, ids) =>
    db
      .selectFrom("jobRequests")
      .select([
        "id",
        sql<string[]>`
          array(
            select users.id from offers
            join users on users.business_id = offers.business_id and users.role = 'owner'
            where offers.job_request_id = job_requests.id
          ) || client_id
        `.as("memberIds"),
      ])
      .where("id", "=", matchAny(ids))
      .execute(),

  offer: (db, ids) =>
    selectThreads(db)
      .select(["offers.id", MEMBER_IDS])
      .where("offers.id", "=", matchAny(ids))
      .execute(),

  job: (db, ids) =>
    db
      .selectFrom("jobs")
      .select(["id", JOB_MEMBER_IDS.as("memberIds")])
      .where("id", "=", matchAny(ids))
      .execute(),
};

/** Groups `changes` by the accounts that are authorized to receive them now, with one query per topic. */
export async function groupChangesByRecipient(
  db: Database,
  changes: readonly Change[],
): Promise<Map<string, Change[]>> {
  const changesByAccountId = new Map<string, Change[]>();

  for (const topic of new Set(changes.map((change) => change.topic))) {
    const ids = new Set(
      changes.filter((change) => change.topic === topic).map(({ id }) => id),
    );

    for (const { id, memberIds } of await AUDIENCE_LOADERS[topic](db, [
      ...ids,
    ])) {
      for (const accountId of memberIds) {
        const accountChanges = changesByAccountId.get(accountId) ?? [];
        accountChanges.push({ topic, id });
        changesByAccountId.set(accountId, accountChanges);
      }
    }
  }

  return changesByAccountId;
}
