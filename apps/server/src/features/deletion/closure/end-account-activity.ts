import { CLIENT_DELETION_ACTIONS } from "@doorstep/domain/deletion";
import type { Row } from "../../../platform/database/rows";
import type { Transaction } from "../../../platform/database/transaction";
import { getUser } from "../../accounts/users";
import { withdrawOpenRequest } from "../../offers/withdraw-request";
import { endRunningSeries } from "../../own-jobs/series";
import { lockTeam } from "../../teams/membership";
import { releaseMember } from "../../teams/release-member";
import { selectJobIdsOfClient } from "../client-records";
import { closeBusiness } from "./close-business";
import { endOpenJobs } from "./end-open-jobs";

async function endUserActivity(tx: Transaction, userId: string): Promise<void> {
  const { businessId } = await getUser(tx.db, userId);
  if (!businessId) return;

  // Accept, new jobs and invitations share this lock, so each commits before this point or starts after `tx`.
  const business = await tx.db
    .selectFrom("businesses")
    .selectAll()
    .where("id", "=", businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  // The user may have left the business while `tx` waited for the lock.
  const user = await getUser(tx.db, userId);
  if (user.businessId !== businessId) return endUserActivity(tx, userId);

  if (user.role === "owner") return closeBusiness(tx, business, userId);

  const team = await lockTeam(tx, businessId);
  if (team.some(({ id }) => id === userId))
    await releaseMember(tx, { businessId, memberId: userId, actorId: userId });
}

async function endClientActivity(
  tx: Transaction,
  clientId: string,
): Promise<void> {
  const openRequests = await tx.db
    .selectFrom("jobRequests")
    .select("id")
    .where("clientId", "=", clientId)
    .where("status", "=", "open")
    .orderBy("id")
    .execute();

  // A withdrawal waits for a concurrent Accept, whose job is then cancelled below.
  for (const { id } of openRequests) await withdrawOpenRequest(tx, id);

  await endRunningSeries(tx, (eb) => eb("contactClientId", "=", clientId));
  await endOpenJobs(
    tx,
    (eb) => eb("id", "in", selectJobIdsOfClient(tx.db, clientId)),
    { actionsByStatus: CLIENT_DELETION_ACTIONS, actorId: clientId },
  );
}

/** Ends everything in which other people wait for the account. A repeated call ends only what is new. */
export function endAccountActivity(
  tx: Transaction,
  { accountKind, userId }: Row<"deletionRequests">,
): Promise<void> {
  return accountKind === "user"
    ? endUserActivity(tx, userId)
    : endClientActivity(tx, userId);
}
