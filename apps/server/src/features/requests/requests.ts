import { matchAny } from "../../platform/database/expressions";
import type { NewRow, Row } from "../../platform/database/rows";
import type { RequestStatus } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";

/** Resolves to undefined when a request with the same id already exists. */
export function insertRequest(
  tx: Transaction,
  values: Omit<NewRow<"jobRequests">, "postedAt">,
): Promise<Row<"jobRequests"> | undefined> {
  return tx.db
    .insertInto("jobRequests")
    .values({ ...values, postedAt: tx.now })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Every writer of a request's offers takes this lock first, so that they queue on one row. */
export function lockRequest(
  tx: Transaction,
  requestId: string,
): Promise<Row<"jobRequests"> | undefined> {
  return tx.db
    .selectFrom("jobRequests")
    .selectAll()
    .where("id", "=", requestId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Locks the request and gives it `status`. Resolves to undefined when it is no longer open. */
export async function closeRequest(
  tx: Transaction,
  requestId: string,
  status: Exclude<RequestStatus, "open">,
): Promise<Row<"jobRequests"> | undefined> {
  const request = await tx.db
    .updateTable("jobRequests")
    .set(status === "booked" ? { status } : { status, cardToken: null })
    .where("id", "=", requestId)
    .where("status", "=", "open")
    .returningAll()
    .executeTakeFirst();
  if (request) tx.announceChange({ topic: "request", id: requestId });

  return request;
}

/** The requests must be locked. */
export async function clearCardTokens(
  tx: Transaction,
  requestIds: readonly string[],
): Promise<void> {
  await tx.db
    .updateTable("jobRequests")
    .set({ cardToken: null })
    .where("id", "=", matchAny(requestIds))
    .execute();
}
