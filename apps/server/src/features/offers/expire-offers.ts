import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { closeRequest } from "../requests/requests";
import { reportIfOffersExhausted } from "./offers";

function lockDueRequests(tx: Transaction): Promise<Row<"jobRequests">[]> {
  const dueRequestIds = tx.db
    .selectFrom("offers")
    .select("jobRequestId as id")
    .where("status", "=", sql.lit("pending"))
    .where("expiresAt", "<=", tx.now)
    .union(
      tx.db
        .selectFrom("jobRequests")
        .select("id")
        .where("status", "=", sql.lit("open"))
        .where("windowEnd", "<=", tx.now),
    );

  return tx.db
    .selectFrom("jobRequests")
    .selectAll()
    .where("id", "in", dueRequestIds)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

async function expireOffersOfRequest(
  tx: Transaction,
  request: Row<"jobRequests">,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable("offers")
    .set({ status: "expired" })
    .where("jobRequestId", "=", request.id)
    .where("status", "=", "pending")
    .where("expiresAt", "<=", tx.now)
    .executeTakeFirstOrThrow();

  const hasWindowPassed = request.windowEnd <= tx.now;
  if (request.status === "open" && (numUpdatedRows > 0n || hasWindowPassed))
    await reportIfOffersExhausted(tx, request.id);
  if (hasWindowPassed) await closeRequest(tx, request.id, "expired");
  tx.announceChange({ topic: "request", id: request.id });
}

/** Expires offers past their deadline, and open requests whose window has passed. */
export function expireDueOffers(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const requests = await lockDueRequests(tx);
    for (const request of requests) await expireOffersOfRequest(tx, request);

    return requests.length;
  });
}
