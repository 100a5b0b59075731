import type { Database } from "../../platform/database/connection";
import type { Row, RowUpdate } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

/** A job has at most one payment that is not withdrawn. */
export function findPayment(
  db: Database,
  jobId: string,
): Promise<Row<"payments"> | undefined> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("withdrawnAt", "is", null)
    .executeTakeFirst();
}

export function findPaymentOfAttempt(
  db: Database,
  attemptId: string,
): Promise<
  | (Row<"payments"> & { attemptStatus: Row<"paymentAttempts">["status"] })
  | undefined
> {
  return db
    .selectFrom("paymentAttempts")
    .innerJoin("payments", "payments.id", "paymentAttempts.paymentId")
    .selectAll("payments")
    .select("paymentAttempts.status as attemptStatus")
    .where("paymentAttempts.id", "=", attemptId)
    .executeTakeFirst();
}

/** The payment's job must be locked. */
export async function updatePayment(
  tx: Transaction,
  payment: Row<"payments">,
  changes: RowUpdate<"payments">,
): Promise<void> {
  await tx.db
    .updateTable("payments")
    .set(changes)
    .where("id", "=", payment.id)
    .execute();

  tx.announceChange({ topic: "job", id: payment.jobId });
}
