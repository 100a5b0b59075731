import { ApiError } from "@doorstep/contract/api-error";
import type { Bill, LineItem } from "@doorstep/contract/payments";
import { calculateTotals, isBillEditable } from "@doorstep/domain/billing";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { randomUUID } from "node:crypto";
import type { Context } from "../../platform/context";
import type { Transaction } from "../../platform/database/transaction";
import { supersedeOutdatedApproval } from "./approvals";
import { changeBill } from "./change-bill";
import { listLineItems } from "./get-bill";

const MAX_LINE_ITEM_COUNT = 100;

/** Adds a line to a job that `tx` has just created. */
export async function insertLineItem(
  tx: Transaction,
  lineItem: Omit<LineItem, "id">,
): Promise<void> {
  await tx.db
    .insertInto("lineItems")
    .values({ ...lineItem, id: randomUUID() })
    .execute();
}

function changeLineItems(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  applyChange: (tx: Transaction) => Promise<unknown>,
): Promise<Bill> {
  return changeBill(context, actor, jobId, async (tx, job, payment) => {
    if (!isBillEditable(job.status, payment !== undefined))
      throw new ApiError("bill_frozen");

    await applyChange(tx);

    const lineItems = await listLineItems(tx.db, jobId);
    if (lineItems.length > MAX_LINE_ITEM_COUNT) {
      throw new ApiError("invalid_input", {
        message: `A bill can have up to ${MAX_LINE_ITEM_COUNT} lines.`,
      });
    }

    const { totalCents } = calculateTotals(lineItems, job.taxRatePpm);
    await supersedeOutdatedApproval(tx, jobId, totalCents);
    tx.announceChange({ topic: "job", id: jobId });
  });
}

/** Inserts or replaces the line with the sender's id, so that a retry adds it once. */
export function saveLineItem(
  context: Context,
  actor: ProfessionalActor,
  lineItem: LineItem,
): Promise<Bill> {
  return changeLineItems(context, actor, lineItem.jobId, (tx) =>
    tx.db
      .insertInto("lineItems")
      .values(lineItem)
      .onConflict((conflict) =>
        conflict.columns(["jobId", "id"]).doUpdateSet(lineItem),
      )
      .execute(),
  );
}

export function deleteLineItem(
  context: Context,
  actor: ProfessionalActor,
  jobId: string,
  lineItemId: string,
): Promise<Bill> {
  return changeLineItems(context, actor, jobId, (tx) =>
    tx.db
      .deleteFrom("lineItems")
      .where("jobId", "=", jobId)
      .where("id", "=", lineItemId)
      .execute(),
  );
}
