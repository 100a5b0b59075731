import type { ImportResult } from "@doorstep/contract/csv";
import type { PriceItemInput } from "@doorstep/contract/prices";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { findDuplicatePrices } from "@doorstep/domain/price-duplicates";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { splitIntoInsertChunks } from "../../platform/database/insert-chunks";
import { lockList } from "../../platform/database/list-lock";
import type { Row } from "../../platform/database/rows";
import { runTransaction } from "../../platform/database/transaction";

export function listAllPriceItems(
  db: Database,
  actor: ProfessionalActor,
): Promise<Row<"priceItems">[]> {
  return db
    .selectFrom("priceItems")
    .selectAll()
    .where("businessId", "=", actor.businessId)
    .orderBy("position")
    .execute();
}

/** Inserts the `items` that are not duplicates, all or none. Stored items never change. */
export function importPriceItems(
  context: Context,
  actor: ProfessionalActor,
  items: readonly PriceItemInput[],
): Promise<ImportResult> {
  const { businessId } = actor;

  return runTransaction(context, async (tx) => {
    await lockList(tx, "priceItems", businessId);

    const duplicates = findDuplicatePrices(
      await listAllPriceItems(tx.db, actor),
      items,
    );
    const newRows = items
      .filter((item) => !duplicates.has(item))
      .map((item) => ({ ...item, businessId }));

    for (const rows of splitIntoInsertChunks(newRows))
      await tx.db.insertInto("priceItems").values(rows).execute();
    tx.announceChange({ topic: "business", id: businessId });

    return { newCount: newRows.length, duplicateCount: duplicates.size };
  });
}
