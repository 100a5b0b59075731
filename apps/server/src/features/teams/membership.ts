import { ApiError } from "@doorstep/contract/api-error";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { getUser } from "../accounts/users";

/** Throws `access_denied` for the owner, and for anyone outside the business. */
export async function assertIsMember(
  db: Database,
  businessId: string,
  userId: string,
): Promise<void> {
  const user = await getUser(db, userId);
  if (user.role !== "member" || user.businessId !== businessId)
    throw new ApiError("access_denied", {
      message: "That person isn't a member of your team.",
    });
}

/** Locks the owner and the members in id order. A member whom a concurrent transaction removes is left out. */
export function lockTeam(
  tx: Transaction,
  businessId: string,
): Promise<Row<"users">[]> {
  return tx.db
    .selectFrom("users")
    .selectAll()
    .where("businessId", "=", businessId)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}
